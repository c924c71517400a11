import { buildChoreOffers } from '../choreOffers';
import type { Occurrence } from '../occurrences';
import type { Chore, LocalDate } from '../types';

const TODAY = '2027-01-04';

function buildOccurrences(choreId: string, dates: LocalDate[]): Occurrence[] {
  const chore = { id: choreId } as Chore;
  return dates.map((date) => ({ chore, date, status: 'scheduled', assignees: 'all', claims: [] }));
}

describe('buildChoreOffers', () => {
  it('merges a daily chore into one offer per period, with the nearest date first', () => {
    const occurrences = buildOccurrences('bed', ['2027-01-02', '2027-01-03', TODAY, '2027-01-05', '2027-01-06']);

    expect(buildChoreOffers(occurrences, TODAY)).toMatchObject([
      { period: 'overdue', dates: ['2027-01-03', '2027-01-02'] },
      { period: 'today', dates: [TODAY] },
      { period: 'upcoming', dates: ['2027-01-05', '2027-01-06'] },
    ]);
  });

  it('keeps the occurrence nearest to today in each period', () => {
    const occurrences = buildOccurrences('bed', ['2027-01-02', '2027-01-03', '2027-01-05', '2027-01-06']);

    const offers = buildChoreOffers(occurrences, TODAY);

    expect(offers.map((offer) => offer.occurrence.date)).toEqual(['2027-01-03', '2027-01-05']);
  });

  it('sorts the offers of different chores by date', () => {
    const occurrences = [...buildOccurrences('car', ['2027-01-09']), ...buildOccurrences('dog', ['2027-01-05'])];

    const offers = buildChoreOffers(occurrences, TODAY);

    expect(offers.map((offer) => offer.occurrence.chore.id)).toEqual(['dog', 'car']);
  });
});

import { isChoreExpired } from '../choreExpiry';

describe('isChoreExpired', () => {
  it.each([
    { recurrence: 'none', startDate: '2027-01-07', expected: false },
    { recurrence: 'none', startDate: '2027-01-06', expected: true },
    { recurrence: 'daily', startDate: '2027-01-06', expected: false },
  ] as const)(
    'returns $expected on 10 January for recurrence $recurrence from $startDate',
    ({ expected, ...schedule }) => {
      expect(isChoreExpired({ ...schedule, weekdays: [] }, '2027-01-10')).toBe(expected);
    },
  );
});

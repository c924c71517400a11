import { buildAccrualInput, buildMondayAllowance } from '@test/builders';

import { type AccrualInput, calculateAccrual } from '../accrual';

function accrueFromJanuary4(overrides: Partial<AccrualInput>) {
  return calculateAccrual(buildAccrualInput(overrides));
}

describe('interest', () => {
  it('posts exactly 0.69 on 365.00 at 69%, where floating point gives 0.68', () => {
    const { postings } = accrueFromJanuary4({ balanceCents: 36_500, annualRateBasisPoints: 6900, today: '2027-01-05' });

    expect(postings).toEqual([{ type: 'interest', amountCents: 69, occurredOn: '2027-01-04' }]);
  });

  it('carries a fraction of a cent without posting', () => {
    const result = accrueFromJanuary4({ balanceCents: 1000, annualRateBasisPoints: 500, today: '2027-01-11' });

    expect(result).toMatchObject({ postings: [], interestRemainderMicro: 958_902 });
  });

  it('posts a cent on the day that the fractions reach one', () => {
    const result = accrueFromJanuary4({ balanceCents: 1000, annualRateBasisPoints: 500, today: '2027-01-12' });

    expect(result.postings).toEqual([{ type: 'interest', amountCents: 1, occurredOn: '2027-01-11' }]);
    expect(result.interestRemainderMicro).toBe(95_888);
  });

  it('compounds 100.00 at 10% to 110.51 in 365 days', () => {
    const result = accrueFromJanuary4({ balanceCents: 10_000, annualRateBasisPoints: 1000, today: '2028-01-04' });

    expect(result).toMatchObject({ balanceCents: 11_051, interestRemainderMicro: 510_229 });
  });

  it('compounds 1,000.00 at 10% to 1,105.15 in 365 days', () => {
    const result = accrueFromJanuary4({ balanceCents: 100_000, annualRateBasisPoints: 1000, today: '2028-01-04' });

    expect(result.balanceCents).toBe(110_515);
  });

  it.each([
    { balanceCents: 0, annualRateBasisPoints: 1000 },
    { balanceCents: 100_000, annualRateBasisPoints: 0 },
  ])('posts nothing for %j', (account) => {
    expect(accrueFromJanuary4({ ...account, today: '2027-03-01' }).postings).toEqual([]);
  });
});

describe('allowance', () => {
  const account = { balanceCents: 2000, annualRateBasisPoints: 1000, ...buildMondayAllowance(500) };

  it('earns interest on the day that it is paid', () => {
    const { postings } = accrueFromJanuary4({
      annualRateBasisPoints: 3650,
      ...buildMondayAllowance(10_000),
      today: '2027-01-12',
    });

    expect(postings).toEqual([
      { type: 'allowance', amountCents: 10_000, occurredOn: '2027-01-11' },
      { type: 'interest', amountCents: 10, occurredOn: '2027-01-11' },
    ]);
  });

  it('is paid monthly on its day, including today', () => {
    const { postings } = accrueFromJanuary4({
      allowanceFreq: 'monthly',
      allowanceDay: 28,
      allowanceAmountCents: 1000,
      today: '2027-03-28',
    });

    expect(postings.map((posting) => posting.occurredOn)).toEqual(['2027-01-28', '2027-02-28', '2027-03-28']);
  });

  it('skips nothing when exactly 24 payments are due', () => {
    expect(accrueFromJanuary4({ ...account, today: '2027-06-21' })).toMatchObject({
      balanceCents: 14_362,
      skippedAllowanceCount: 0,
    });
  });

  it('pays the newest 24 of 40 due payments', () => {
    const result = accrueFromJanuary4({ ...account, today: '2027-10-11' });

    const allowances = result.postings.filter((posting) => posting.type === 'allowance');
    expect(allowances).toHaveLength(24);
    expect(allowances[0]?.occurredOn).toBe('2027-05-03');
    expect(result).toMatchObject({ balanceCents: 14_428, skippedAllowanceCount: 16 });
  });
});

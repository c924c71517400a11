import { getNextAllowanceDate } from '../allowance';

describe('getNextAllowanceDate', () => {
  it.each([
    ['weekly', 1, '2027-01-04', '2027-01-11'],
    ['weekly', 0, '2027-01-09', '2027-01-10'],
    ['monthly', 28, '2027-01-28', '2027-02-28'],
    ['monthly', 1, '2027-12-31', '2028-01-01'],
    ['none', 1, '2027-01-04', null],
  ] as const)('for frequency %s and day %i after %s returns %s', (allowanceFreq, allowanceDay, today, expectedDate) => {
    expect(getNextAllowanceDate({ allowanceFreq, allowanceDay }, today)).toBe(expectedDate);
  });

  it('omits settled days while the clock is behind', () => {
    expect(getNextAllowanceDate({ allowanceFreq: 'weekly', allowanceDay: 1 }, '2027-01-04', '2027-01-19')).toBe(
      '2027-01-25',
    );
  });
});

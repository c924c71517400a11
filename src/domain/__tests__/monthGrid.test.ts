import { buildMonthGrid } from '../monthGrid';

describe('buildMonthGrid', () => {
  it.each([
    { weekStart: 0, expectedIndex: 0 },
    { weekStart: 1, expectedIndex: 6 },
    { weekStart: 6, expectedIndex: 1 },
  ])('puts Sunday 1 August at index $expectedIndex when weekStart is $weekStart', ({ weekStart, expectedIndex }) => {
    expect(buildMonthGrid('2027-08', weekStart)[0]?.indexOf('2027-08-01')).toBe(expectedIndex);
  });

  it.each([
    { month: '2027-02', rowCount: 4 },
    { month: '2027-03', rowCount: 5 },
    { month: '2027-08', rowCount: 6 },
  ])('gives $month $rowCount rows when weeks start on Monday', ({ month, rowCount }) => {
    expect(buildMonthGrid(month, 1)).toHaveLength(rowCount);
  });

  it('pads the last row with null after a leap day', () => {
    expect(buildMonthGrid('2028-02', 1).at(-1)).toEqual(['2028-02-28', '2028-02-29', null, null, null, null, null]);
  });
});

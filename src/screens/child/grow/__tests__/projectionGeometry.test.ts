import fc from 'fast-check';

import { MAX_BALANCE_CENTS } from '@/domain/money';
import { HORIZON_MONTH_STOPS, projectBalanceCents, sampleProjection } from '@/domain/projection';
import { createNumberFormatters } from '@/i18n/numberFormatters';

import { createProjectionGeometry, findNearestPointIndex } from '../projectionGeometry';

const WIDTH = 300;
const HEIGHT = 136;
const ONE_MONTH = { balanceCents: 10_000, annualRateBasisPoints: 1000, horizonMonths: 1 };

const inputArbitrary = fc.record({
  balanceCents: fc.oneof(fc.nat(500), fc.nat(500_000), fc.integer({ min: 0, max: MAX_BALANCE_CENTS })),
  annualRateBasisPoints: fc.nat(10_000),
  horizonMonths: fc.constantFrom(...HORIZON_MONTH_STOPS),
});

it('keeps both lines between the lowest and the highest tick', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { ticksCents } = createProjectionGeometry(sampleProjection(input), WIDTH, HEIGHT);

      expect(Math.min(...ticksCents)).toBeLessThanOrEqual(input.balanceCents);
      expect(Math.max(...ticksCents)).toBeGreaterThanOrEqual(projectBalanceCents(input));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('gives every tick a different label', () => {
  const locale = { languageTag: 'en-US', decimalSeparator: '.', currencySymbol: '$', weekStart: 0 };
  const { formatCompactMoney } = createNumberFormatters(locale, '$');

  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const labels = createProjectionGeometry(sampleProjection(input), WIDTH, HEIGHT).ticksCents.map(
        formatCompactMoney,
      );

      expect(labels).toEqual([...new Set(labels)]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('separates the two lines after one month', () => {
  const { yScale } = createProjectionGeometry(sampleProjection(ONE_MONTH), WIDTH, HEIGHT);

  expect(yScale(10_000) - yScale(projectBalanceCents(ONE_MONTH))).toBeGreaterThan(HEIGHT / 5);
});

it.each([
  [-40, 0],
  [106, 10],
  [WIDTH + 40, 29],
])('maps a touch at x = %i to point %i', (x, expectedIndex) => {
  const geometry = createProjectionGeometry(sampleProjection(ONE_MONTH), WIDTH, HEIGHT);

  expect(findNearestPointIndex(geometry, 30, x)).toBe(expectedIndex);
});

import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_BALANCE_CENTS } from '@/domain/money';
import { HORIZON_MONTH_STOPS } from '@/domain/projection';
import type { NewChild } from '@/domain/schemas/child';
import { getControl, launchChildHome, waitUntilIdle } from '@test/appDriver';
import { addChild, buildMondayAllowance, createTestFamily } from '@test/builders';
import { adjustHorizon, getHorizonSlider } from '@test/horizonSlider';

/** Mia has 100.00 at 10% unless overridden. */
async function openGrowTab(overrides?: Partial<NewChild>) {
  const { platform, context } = await createTestFamily();
  addChild(context, { startingBalanceCents: 10_000, annualRateBasisPoints: 1000, ...overrides });
  await launchChildHome(platform, 'Grow');
  return platform;
}

/** The native slider is hidden from screen readers, so it has no role to query. */
function getNativeSlider() {
  return screen.UNSAFE_getByType(Slider);
}

async function dragToHorizon(horizonMonths: number) {
  fireEvent(getNativeSlider(), 'valueChange', HORIZON_MONTH_STOPS.indexOf(horizonMonths));
  await waitUntilIdle();
}

function includeAllowance() {
  fireEvent(getControl('switch', 'Include my allowance'), 'valueChange', true);
}

describe('projection', () => {
  it.each([
    ['the rate', 'Your money grows 10% a year'],
    ["the interest's share", '$10.52 of that is interest'],
    ['the doubling time', 'Doubles in 7 years'],
  ])('shows %s', async (_, expectedText) => {
    await openGrowTab();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('adds the allowance to both lines', async () => {
    await openGrowTab(buildMondayAllowance(100));

    includeAllowance();

    const expectedName = 'Growth chart: after 1 year, $165.16 with interest and $152.00 without';
    expect(getControl('img', /^Growth chart/)).toHaveAccessibleName(expectedName);
  });

  it('says when it stops at the maximum balance', async () => {
    await openGrowTab({ startingBalanceCents: 500_000, annualRateBasisPoints: 10_000 });

    await dragToHorizon(120);

    expect(screen.getByText('In 10 years: $99,999,999.99')).toBeOnTheScreen();
    expect(screen.getByText('The most your savings can hold!')).toBeOnTheScreen();
  });
});

describe('slider', () => {
  it('updates the projection during a drag', async () => {
    await openGrowTab();

    await dragToHorizon(1);

    expect(screen.getByText('In 1 month: $100.83')).toBeOnTheScreen();
  });

  it('sends no value to the native slider during a drag', async () => {
    await openGrowTab();

    await dragToHorizon(60);

    expect(getNativeSlider().props.value).toBe(HORIZON_MONTH_STOPS.indexOf(12));
  });

  it('runs no SQL during a drag', async () => {
    const { database } = await openGrowTab();
    const statementHook = jest.fn();
    database.setStatementHook(statementHook);

    await dragToHorizon(1);
    await dragToHorizon(120);

    expect(statementHook).not.toHaveBeenCalled();
  });

  it('stays at 10 years when a screen reader increments past the last stop', async () => {
    await openGrowTab();
    await dragToHorizon(120);

    adjustHorizon('increment');

    expect(getHorizonSlider()).toHaveAccessibilityValue({ text: '10 years' });
  });
});

describe('without interest', () => {
  const cases: [string, Partial<NewChild>, string][] = [
    ['a zero balance', { startingBalanceCents: 0 }, 'Plant your first coin'],
    ['a zero rate', { annualRateBasisPoints: 0 }, 'Every coin adds up'],
    ['the maximum balance', { startingBalanceCents: MAX_BALANCE_CENTS }, 'Your savings are full!'],
  ];

  it.each(cases)('has its own state for %s', async (_, overrides, expectedTitle) => {
    await openGrowTab(overrides);

    expect(getControl('heading', expectedTitle)).toBeOnTheScreen();
  });

  it.each(cases)('shows no doubling time for %s', async (_, overrides) => {
    await openGrowTab(overrides);

    expect(getControl('button', /How does interest work/)).toHaveTextContent(/Money can grow/);
  });

  it('projects the allowance alone at a zero rate', async () => {
    await openGrowTab({ annualRateBasisPoints: 0, ...buildMondayAllowance(100) });

    includeAllowance();

    expect(screen.getByText('In 1 year: $152.00')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { getControl, launchChildHome, pressButton, selectOption } from '@test/appDriver';
import { addChild, createTestFamily } from '@test/builders';

/** Mia's rate is 10%. */
async function openStep(stepNumber: number, startingBalanceCents = 20_000) {
  const { platform, context } = await createTestFamily();
  addChild(context, { startingBalanceCents, annualRateBasisPoints: 1000 });
  await launchChildHome(platform, 'Grow');
  await pressButton(/How does interest work/);
  for (let currentStep = 1; currentStep < stepNumber; currentStep += 1) {
    await pressButton('Next');
  }
}

it("shows a year of interest on the child's own balance", async () => {
  await openStep(1);

  expect(screen.getByText('In one year, you get $21.03 extra!')).toBeOnTheScreen();
});

it('shows the yearly interest rising', async () => {
  await openStep(2);

  expect(getControl('img', 'Year 1')).toHaveAccessibleName('Year 1, +$21.03');
  expect(getControl('img', 'Year 10')).toHaveAccessibleName('Year 10, +$51.72');
});

it('shows when the balance doubles', async () => {
  await openStep(3);

  expect(getControl('img', 'In 7 years, $400.00')).toBeOnTheScreen();
});

it('shows what the chosen amount would have become', async () => {
  await openStep(4);

  await selectOption('$10');

  expect(screen.getByText('Spend $10.00 today, or have $27.18 in 10 years. You choose!')).toBeOnTheScreen();
});

it('says when it uses an example', async () => {
  await openStep(1, 0);

  expect(screen.getByText("Let's pretend you have $100.00 that grows 10% a year.")).toBeOnTheScreen();
});

it('goes back one step', async () => {
  await openStep(3);

  await pressButton('Back');

  expect(getControl('progressbar', 'Step 2 of 4')).toBeOnTheScreen();
});

it.each([
  ['Close', 2],
  ['Got it!', 4],
])('returns to Grow through "%s" on step %i', async (buttonName, stepNumber) => {
  await openStep(stepNumber);

  await pressButton(buttonName);

  expect(screen.queryByText('How interest works')).not.toBeOnTheScreen();
  expect(getControl('tab', 'Grow')).toBeSelected();
});

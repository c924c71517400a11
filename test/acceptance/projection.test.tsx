import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, selectTab } from '../appDriver';
import { addChild, createTestFamily } from '../builders';
import { adjustHorizon } from '../horizonSlider';

it('check 9: projects 100.00 at 10% to 110.52 when the horizon is set to 1 year', async () => {
  const { platform, context } = await createTestFamily();
  addChild(context, { startingBalanceCents: 10_000, annualRateBasisPoints: 1000 });
  await launchApp(platform);
  await pressButton('Mia');
  await selectTab('Grow');

  adjustHorizon('increment');
  expect(screen.getByText('In 2 years: $122.14')).toBeOnTheScreen();
  adjustHorizon('decrement');

  expect(screen.getByText('In 1 year: $110.52')).toBeOnTheScreen();
});

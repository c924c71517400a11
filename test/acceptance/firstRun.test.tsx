import { screen } from '@testing-library/react-native';

import { createPin, fillField, launchApp, pressButton } from '../appDriver';
import { createTestPlatform } from '../fakes/platform';

it('check 1: shows the first child and her starting balance after first run', async () => {
  await launchApp(createTestPlatform());

  await fillField('Family name', 'The Riveras');
  await pressButton('Continue');
  await createPin();
  await fillField('Name', 'Mia');
  await fillField('Starting balance', '10.00');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: "Who's here?" })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mia, $10.00' })).toBeOnTheScreen();
});

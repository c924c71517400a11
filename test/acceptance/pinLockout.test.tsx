import { screen } from '@testing-library/react-native';

import { enterPin, enterWrongPins, getControl, launchApp, pressButton, queryControl } from '../appDriver';
import { createTestFamily, TEST_PIN } from '../builders';

it('check 7: locks the parent screens for 60 seconds after five wrong PINs', async () => {
  const { platform } = await createTestFamily();
  await launchApp(platform);
  await pressButton('Parent');

  await enterWrongPins(5);
  await enterPin(TEST_PIN);

  expect(getControl('heading', 'Too many tries')).toBeOnTheScreen();
  expect(screen.getByText('Try again in 60 seconds')).toBeOnTheScreen();
  expect(queryControl('button', 'Settings')).toBeNull();
});

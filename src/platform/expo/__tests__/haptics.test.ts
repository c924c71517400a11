import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createExpoHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it.each([
  { pattern: 'tap', expectedFunction: impactAsync, expectedArguments: ['light'] },
  { pattern: 'selection', expectedFunction: selectionAsync, expectedArguments: [] },
  { pattern: 'success', expectedFunction: notificationAsync, expectedArguments: ['success'] },
  { pattern: 'error', expectedFunction: notificationAsync, expectedArguments: ['error'] },
] as const)('plays the $pattern pattern', ({ pattern, expectedFunction, expectedArguments }) => {
  createExpoHaptics().playPattern(pattern);

  expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
});

it('handles the rejection from a device without haptics', () => {
  const rejection = Promise.reject(new Error('haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);

  createExpoHaptics().playPattern('tap');

  expect(catchSpy).toHaveBeenCalled();
});

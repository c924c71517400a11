import { fireEvent } from '@testing-library/react-native';

import { getControl } from './appDriver';

export function getHorizonSlider() {
  return getControl('adjustable', 'How long you save');
}

/** Moves the Grow tab's slider by one stop, as a screen reader does. */
export function adjustHorizon(actionName: 'increment' | 'decrement') {
  fireEvent(getHorizonSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
}

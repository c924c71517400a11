import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 480;

/** True on a phone in landscape, where the keyboard covers more than half of the window. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

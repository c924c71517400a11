import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Figure } from '../Figure';

function measureFontSize(text: string, containerWidth: number): number {
  render(<Figure>{text}</Figure>);
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width: containerWidth } } });
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

it('gives every number that fits the same size', () => {
  expect(measureFontSize('$12.50', 256)).toBe(measureFontSize('$0', 256));
});

it('shrinks a long number in proportion to its container', () => {
  expect(measureFontSize('$99,999,999.99', 128)).toBe(measureFontSize('$99,999,999.99', 256) / 2);
});

import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { Text } from '../Text';

it('gives a title the heading role', () => {
  render(<Text variant="title">Chores</Text>);

  expect(screen.getByRole('heading')).toHaveTextContent('Chores');
});

it('gives a figure no heading role', () => {
  render(
    <Text variant="title" tabular>
      $2.50
    </Text>,
  );

  expect(screen.queryByRole('heading')).toBeNull();
});

it('omits the line height when the font scale exceeds maxFontSizeMultiplier', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(2);

  render(<Text maxFontSizeMultiplier={1.3}>31</Text>);

  expect(screen.getByText('31')).toHaveStyle({ lineHeight: undefined });
});

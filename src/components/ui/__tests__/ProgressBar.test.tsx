import { render, screen } from '@testing-library/react-native';

import { ProgressBar } from '../ProgressBar';

it.each([
  [-0.5, 0],
  [0.714, 71],
  [1.5, 100],
])('reports a progress of %d as %d percent', (progress, expectedPercent) => {
  render(<ProgressBar label="Skateboard" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

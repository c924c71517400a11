import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';
import { advanceTimers, waitUntilIdle } from '@test/appDriver';

import { useCountUp } from '../useCountUp';

// Reanimated reads the system setting once, on import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

function renderCountUp(initialValue: number, { isMotionReduced = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  return renderHook(useCountUp, { initialProps: initialValue });
}

it('starts at its first value', () => {
  expect(renderCountUp(1000).result.current).toBe(1000);
});

it('passes through intermediate values', async () => {
  const { result, rerender } = renderCountUp(1000);

  rerender(2000);
  await advanceTimers(motion.countUpDurationMs / 2);

  expect(result.current).toBeGreaterThan(1000);
  expect(result.current).toBeLessThan(2000);
});

it('ends at a target that changed during the count', async () => {
  const { result, rerender } = renderCountUp(1000);
  rerender(2000);
  await advanceTimers(motion.countUpDurationMs / 2);

  rerender(500);
  await waitUntilIdle();

  expect(result.current).toBe(500);
});

it('changes at once under Reduce Motion', () => {
  const { result, rerender } = renderCountUp(1000, { isMotionReduced: true });

  rerender(2000);

  expect(result.current).toBe(2000);
});

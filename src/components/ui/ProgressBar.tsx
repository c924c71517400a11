import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** Spoken by screen readers. */
  label: string;
  /** Clamped to the range 0 to 1. */
  progress: number;
  tone?: 'primary' | 'success';
  className?: string;
}

export function ProgressBar({ label, progress, tone = 'primary', className }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={cx('h-2 overflow-hidden rounded-full bg-field', className)}
    >
      <View
        className={cx('h-full rounded-full', tone === 'success' ? 'bg-success' : 'bg-primary')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}

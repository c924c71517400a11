import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its value, as one row of a `ListCard`. */
export function ValueRow({ label, value, tone }: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-3.5"
    >
      <Text>{label}</Text>
      <Text weight="bold" tone={tone} tabular className="shrink">
        {value}
      </Text>
    </View>
  );
}

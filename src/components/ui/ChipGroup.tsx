import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CONTENT_MAX_WIDTH } from '@/theme/tokens';

import { Chip } from './Chip';

const MIN_EQUAL_LAYOUT_WIDTH = 320;

interface ChipOption<Value> {
  value: Value;
  label: string;
  emoji?: string;
}

interface ChipGroupProps<Value> {
  /** Spoken by screen readers. Wrap the group in a `Field` for a visible label. */
  label: string;
  options: readonly ChipOption<Value>[];
  selectedValues: readonly Value[];
  /** Receives the value of the pressed chip, whether or not it is already selected. */
  onSelect: (value: Value) => void;
  mode?: 'radio' | 'checkbox';
  /** `equal` also wraps under large text, where equal widths would split words. */
  layout?: 'equal' | 'wrap';
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  selectedValues,
  onSelect,
  mode = 'radio',
  layout = 'equal',
}: ChipGroupProps<Value>): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const hasEqualWidths =
    layout === 'equal' && Math.min(windowWidth, CONTENT_MAX_WIDTH) / fontScale >= MIN_EQUAL_LAYOUT_WIDTH;

  return (
    <View role={mode === 'radio' ? 'radiogroup' : 'group'} aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role={mode}
          selected={selectedValues.includes(value)}
          equalWidth={hasEqualWidths}
          onPress={() => onSelect(value)}
          {...chipProps}
        />
      ))}
    </View>
  );
}

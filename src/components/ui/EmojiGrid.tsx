import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Emoji } from './Emoji';
import { PressableScale } from './PressableScale';

interface EmojiGridProps {
  /** Spoken by screen readers. Wrap the grid in a `Field` for a visible label. */
  label: string;
  /** Laid out in six columns. */
  emojis: readonly string[];
  value: string;
  onChange: (emoji: string) => void;
}

export function EmojiGrid({ label, emojis, value, onChange }: EmojiGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {emojis.map((emoji) => (
        // Tailwind rounds w-1/6 up, which can wrap the sixth column.
        <PressableScale
          key={emoji}
          role="radio"
          aria-label={emoji}
          aria-checked={emoji === value}
          onPress={() => onChange(emoji)}
          className="w-[16.66%] p-1"
        >
          <View
            className={cx(
              'h-12 items-center justify-center rounded-tile',
              emoji === value ? 'border-2 border-primary-text bg-primary-tint' : 'border border-border bg-card',
            )}
          >
            <Emoji emoji={emoji} size={24} />
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

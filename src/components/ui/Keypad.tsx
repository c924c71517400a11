import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { COMPACT_WINDOW_HEIGHT } from '@/theme/tokens';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['decimal', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof KEY_ROWS)[number][number];

const SHORT_WINDOW_KEY_ROWS = [
  ['1', '2', '3', '4', '5', 'backspace'],
  ['6', '7', '8', '9', '0', 'decimal'],
] as const;

const KEY_LAYOUTS = {
  round: {
    regular: { keyStyle: { width: 76, height: 76 }, rowGap: 14, columnGap: 18 },
    compact: { keyStyle: { width: 56, height: 56 }, rowGap: 8, columnGap: 22 },
    short: { keyStyle: { width: 56, height: 56 }, rowGap: 8, columnGap: 12 },
  },
  wide: {
    regular: { keyStyle: { width: '31.5%', height: 54 }, rowGap: 8, columnGap: 0 },
    compact: { keyStyle: { width: '31.5%', height: 44 }, rowGap: 6, columnGap: 0 },
    short: { keyStyle: { width: '15.5%', height: 44 }, rowGap: 6, columnGap: 0 },
  },
} as const;

interface KeypadProps {
  variant: keyof typeof KEY_LAYOUTS;
  onKeyPress: (key: KeypadKey) => void;
  /** The character on the `decimal` key. Omit it to hide that key. */
  decimalSeparator?: string;
  disabled?: boolean;
}

export function Keypad({ variant, onKeyPress, decimalSeparator, disabled }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const rows = isShortWindow ? SHORT_WINDOW_KEY_ROWS : KEY_ROWS;
  const size = windowHeight < COMPACT_WINDOW_HEIGHT ? 'compact' : 'regular';
  const { keyStyle, rowGap, columnGap } = KEY_LAYOUTS[variant][isShortWindow ? 'short' : size];
  const keyLabels: Partial<Record<KeypadKey, string>> = {
    decimal: t('common.decimalPoint'),
    backspace: t('common.deleteDigit'),
  };

  function renderKey(key: KeypadKey): ReactElement {
    if (key === 'decimal' && !decimalSeparator) {
      return <View key={key} className="shrink" style={keyStyle} />;
    }

    return (
      <PressableScale
        key={key}
        aria-label={keyLabels[key] ?? key}
        disabled={disabled}
        onPress={() => onKeyPress(key)}
        className="shrink items-center justify-center rounded-full border border-border bg-card active:bg-field"
        style={keyStyle}
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={26} />
        ) : (
          <Text variant="title" weight="bold" tabular maxFontSizeMultiplier={1.3}>
            {key === 'decimal' ? decimalSeparator : key}
          </Text>
        )}
      </PressableScale>
    );
  }

  return (
    <View className="self-stretch" style={{ rowGap }}>
      {rows.map((row) => (
        <View
          key={row[0]}
          className={cx('flex-row', variant === 'round' ? 'justify-center' : 'justify-between')}
          style={{ columnGap }}
        >
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

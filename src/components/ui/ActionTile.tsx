import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { tintBackgroundClasses, tintBorderClasses, type Tint } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const MIN_TILE_WIDTH = 80;

interface ActionTileProps extends Omit<PressableScaleProps, 'children' | 'className' | 'style'> {
  icon: IconName;
  label: string;
  tint: Tint;
}

/** Place tiles in a `flex-row flex-wrap gap-2.5` row. They share it equally and wrap under large text. */
export function ActionTile({ icon, label, tint, ...pressableProps }: ActionTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <PressableScale
      aria-label={label}
      className={cx(
        'shrink grow items-center justify-center gap-1 rounded-button border px-1 py-3',
        tintBackgroundClasses[tint],
        tintBorderClasses[tint],
      )}
      style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
      {...pressableProps}
    >
      <Icon name={icon} size={24} tone={tint} />
      <Text variant="caption" weight="bold" tone={tint} className="text-center">
        {label}
      </Text>
    </PressableScale>
  );
}

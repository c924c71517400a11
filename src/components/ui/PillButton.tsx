import type { ReactElement } from 'react';

import { HEADER_MAX_FONT_SCALE } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface PillButtonProps extends Omit<PressableScaleProps, 'children' | 'className'> {
  icon: IconName;
  label: string;
}

/** A header action. Its font scale is capped to leave room for the title. */
export function PillButton({ icon, label, ...pressableProps }: PillButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      className="min-h-touch flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3.5"
      {...pressableProps}
    >
      <Icon name={icon} size={17} />
      <Text weight="bold" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {label}
      </Text>
    </PressableScale>
  );
}

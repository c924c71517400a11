import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** `trailing` and then `leading` wrap onto their own lines when they would leave the title less than this width. */
const MIN_TITLE_WIDTHS = { short: 88, long: 170 };
const MAX_SHORT_TITLE_LENGTH = 24;
const ROW_CLASSES = 'min-h-control flex-row flex-wrap content-center items-center gap-x-3 gap-y-1.5 px-3.5 py-3';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  leading?: ReactNode;
  /** May hold a control only when the row has neither `onPress` nor `aria-label`. */
  trailing?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  /** Makes screen readers treat the row as one element with this label. */
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  chevron = false,
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const minTitleWidth = MIN_TITLE_WIDTHS[title.length > MAX_SHORT_TITLE_LENGTH ? 'long' : 'short'];
  const titleStyle = { flexBasis: minTitleWidth * fontScale };

  const content = (
    <>
      {leading}
      <View
        className="shrink grow flex-row items-center gap-3"
        style={{ flexBasis: MIN_TITLE_WIDTHS.short * fontScale }}
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <View className="shrink grow" style={titleStyle}>
            <Text variant="strong" tone={titleTone} className="text-left">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing ? <View className="max-w-full flex-row flex-wrap items-center gap-2">{trailing}</View> : null}
        </View>
        {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
      </View>
    </>
  );

  if (onPress) {
    return (
      <PressableScale aria-label={ariaLabel} onPress={onPress} className={ROW_CLASSES}>
        {content}
      </PressableScale>
    );
  }

  return (
    <View
      accessible={Boolean(ariaLabel)}
      role={ariaLabel ? 'group' : undefined}
      aria-label={ariaLabel}
      className={ROW_CLASSES}
    >
      {content}
    </View>
  );
}

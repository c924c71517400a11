import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { HEADER_MAX_FONT_SCALE } from '@/theme/tokens';

import { useSheetDismiss } from './SheetDismissContext';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const dismissSheet = useSheetDismiss();

  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text variant="heading" numberOfLines={3} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="close" variant="field" label={t('common.close')} onPress={dismissSheet} />
    </View>
  );
}

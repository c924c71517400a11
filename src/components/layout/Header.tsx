import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { HEADER_MAX_FONT_SCALE } from '@/theme/tokens';

interface HeaderProps {
  title?: string;
  /** An `IconButton` at the right edge. */
  action?: ReactNode;
}

export function Header({ title, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2 px-gutter pb-3 pt-2">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        {title ? (
          <Text
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            className="text-center"
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-touch">{action}</View>
    </View>
  );
}

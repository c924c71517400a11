import { zodResolver } from '@hookform/resolvers/zod';
import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FamilyFields } from '@/components/features/FamilyFields';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Mascot } from '@/components/ui/Mascot';
import { Text } from '@/components/ui/Text';
import { newFamilySchema } from '@/domain/schemas/family';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/types';
import { COMPACT_WINDOW_HEIGHT } from '@/theme/tokens';

const DEFAULT_CURRENCY_SYMBOL = '$';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useRuntime();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newFamilySchema),
    defaultValues: {
      name: '',
      currencySymbol: newFamilySchema.shape.currencySymbol.catch(DEFAULT_CURRENCY_SYMBOL).parse(locale.currencySymbol),
      weekStart: locale.weekStart,
    },
  });
  const submitForm = handleSubmit((family) => navigation.navigate('CreatePin', { family }));

  return (
    <Screen
      footer={
        <>
          <Button label={t('common.continue')} onPress={() => void submitForm()} />
          <Button
            variant="text"
            label={t('backup.restore.title')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        </>
      }
    >
      <View className="grow justify-center gap-3">
        <View className={cx('items-center', isCompact ? 'gap-1 pt-1' : 'gap-2 py-3')}>
          <Mascot size={isCompact ? 72 : 152} circled />
          <Text variant={isCompact ? 'title' : 'largeTitle'} className="mt-2 text-center">
            {t('onboarding.title')}
          </Text>
          <Text tone="muted" className="max-w-72 text-center">
            {t('onboarding.tagline')}
          </Text>
        </View>
        <FamilyFields control={control} />
        <View className="flex-row items-center gap-2 px-1 pt-1">
          <Icon name="shield-checkmark" size={18} tone="muted" />
          <Text variant="caption" tone="muted" className="flex-1">
            {t('onboarding.privacy')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}

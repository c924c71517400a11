import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField } from '@/components/features/AmountField';
import { EmojiGrid } from '@/components/ui/EmojiGrid';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { type GoalFormValues, type GoalInput, MAX_GOAL_NAME_LENGTH } from '@/domain/schemas/goal';

// prettier-ignore
export const GOAL_EMOJIS = [
  '🎁', '🧸', '🎮', '🚲', '🛹', '⚽',
  '📚', '🎨', '🎧', '🎸', '📱', '👟',
  '🧩', '🏰', '🎟️', '🐹', '🍦', '✈️',
] as const;

export function GoalFields({ control }: { control: Control<GoalFormValues, unknown, GoalInput> }): ReactElement {
  const { t } = useTranslation();
  const { field: emoji } = useController({ control, name: 'emoji' });

  return (
    <>
      <View className="flex-row gap-4">
        <EmojiTile emoji={emoji.value} tint="primary" size={82} />
        <FormTextField
          control={control}
          name="name"
          label={t('goals.name')}
          placeholder={t('goals.namePlaceholder')}
          maxLength={MAX_GOAL_NAME_LENGTH}
          className="flex-1"
        />
      </View>
      <AmountField control={control} name="priceCents" label={t('goals.price')} />
      <Field label={t('goals.emoji')}>
        <EmojiGrid label={t('goals.emoji')} emojis={GOAL_EMOJIS} value={emoji.value} onChange={emoji.onChange} />
      </Field>
      <Notice tint="success" icon="leaf" message={t('goals.noMoneyMoves')} />
    </>
  );
}

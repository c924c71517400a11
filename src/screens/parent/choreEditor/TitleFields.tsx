import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmojiGrid } from '@/components/ui/EmojiGrid';
import { EmojiTile } from '@/components/ui/EmojiTile';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { PressableScale } from '@/components/ui/PressableScale';
import { MAX_CHORE_TITLE_LENGTH } from '@/domain/schemas/chore';

import { CHORE_EMOJIS } from './choreEmojis';
import type { ChoreFormControl } from './types';

export function TitleFields({ control }: { control: ChoreFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: emoji } = useController({ control, name: 'emoji' });
  const [isGridOpen, setIsGridOpen] = useState(false);

  function selectEmoji(newEmoji: string): void {
    emoji.onChange(newEmoji);
    setIsGridOpen(false);
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        <Field label={t('choreEditor.emoji')}>
          <PressableScale
            aria-label={`${t('choreEditor.emoji')}, ${emoji.value}`}
            aria-expanded={isGridOpen}
            onPress={() => setIsGridOpen(!isGridOpen)}
          >
            <EmojiTile emoji={emoji.value} tint="primary" size={54} />
          </PressableScale>
        </Field>
        <FormTextField
          control={control}
          name="title"
          label={t('choreEditor.title')}
          placeholder={t('choreEditor.titlePlaceholder')}
          maxLength={MAX_CHORE_TITLE_LENGTH}
          className="flex-1"
        />
      </View>
      {isGridOpen && (
        <EmojiGrid label={t('choreEditor.emoji')} emojis={CHORE_EMOJIS} value={emoji.value} onChange={selectEmoji} />
      )}
    </>
  );
}

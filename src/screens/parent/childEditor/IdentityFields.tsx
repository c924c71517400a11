import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { EmojiGrid } from '@/components/ui/EmojiGrid';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_CHILD_NAME_LENGTH } from '@/domain/schemas/child';

import { AVATARS } from './avatars';
import { ColorPicker } from './ColorPicker';
import type { ChildFormControl } from './types';

export function IdentityFields({ control }: { control: ChildFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field: avatar } = useController({ control, name: 'avatar' });
  const { field: color } = useController({ control, name: 'color' });

  return (
    <>
      <View className="flex-row gap-4">
        <Avatar emoji={avatar.value} color={color.value} size="large" />
        <FormTextField
          control={control}
          name="name"
          label={t('childEditor.name')}
          placeholder={t('childEditor.namePlaceholder')}
          maxLength={MAX_CHILD_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          className="flex-1"
        />
      </View>
      <Field label={t('childEditor.avatar')}>
        <EmojiGrid label={t('childEditor.avatar')} emojis={AVATARS} value={avatar.value} onChange={avatar.onChange} />
      </Field>
      <Field label={t('childEditor.color')}>
        <ColorPicker value={color.value} onChange={color.onChange} />
      </Field>
    </>
  );
}

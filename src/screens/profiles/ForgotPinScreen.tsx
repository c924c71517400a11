import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErasePreview } from '@/components/features/backup/ErasePreview';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { IconHeading } from '@/components/ui/IconHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { deferOperation } from '@/hooks/deferOperation';
import { useSubmitMutation } from '@/hooks/useServiceMutation';
import { eraseAllData } from '@/services/family';

const CONFIRMATION_WORD = 'RESET';

/** Offers no export, because exporting, resetting and restoring would bypass the PIN. */
export function ForgotPinScreen(): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState('');
  const erasure = useSubmitMutation(deferOperation(eraseAllData));

  return (
    <Screen
      header={<Header title={t('pin.forgot.link')} />}
      footer={
        <View className="gap-3">
          <TextField
            label={t('pin.forgot.confirmation', { word: CONFIRMATION_WORD })}
            value={confirmation}
            onChangeText={setConfirmation}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <SubmitButton
            variant="danger"
            label={t('pin.forgot.action')}
            disabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
            busy={erasure.isPending}
            error={erasure.errorMessage}
            onPress={() => erasure.mutate()}
          />
        </View>
      }
    >
      <View className="grow justify-center gap-3">
        <IconHeading icon="warning" tint="danger" title={t('pin.forgot.title')} message={t('pin.forgot.message')} />
        <ErasePreview />
      </View>
    </Screen>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/domain/pin';
import { useBackInterceptor } from '@/hooks/useBackInterceptor';

import { PinPad } from './PinPad';

/** Has the height of the button that it replaces, so the keypad stays in position. */
function RecoveryWarning(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="min-h-control items-center justify-center">
      <Text variant="caption" tone="muted" className="max-w-64 text-center">
        {t('pin.confirm.warning')}
      </Text>
    </View>
  );
}

interface PinCreationFormProps {
  header?: ReactNode;
  title: string;
  message: string;
  /** Translated text for a PIN that could not be stored. */
  error: string | undefined;
  isPending: boolean;
  onCreate: (pin: string) => void;
  /** Replaces going back from the first entry, for a screen that has earlier steps. */
  onBack?: () => void;
}

/** A whole screen that asks for a new PIN twice. Going back from the second entry returns to the first. */
export function PinCreationForm({
  header,
  title,
  message,
  error,
  isPending,
  onCreate,
  onBack,
}: PinCreationFormProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [mismatchCount, setMismatchCount] = useState(0);
  const [isMismatchShown, setIsMismatchShown] = useState(false);

  function startStep(newFirstPin: string | null): void {
    setFirstPin(newFirstPin);
    setPin('');
  }

  function changePin(newPin: string): void {
    if (firstPin === null || newPin.length < firstPin.length) {
      setPin(newPin.slice(0, MAX_PIN_LENGTH));
      setIsMismatchShown(false);
    } else if (newPin === firstPin) {
      setPin('');
      onCreate(newPin);
    } else {
      setMismatchCount(mismatchCount + 1);
      setIsMismatchShown(true);
      startStep(null);
    }
  }

  const openPreviousStep = firstPin === null ? onBack : (): void => startStep(null);
  useBackInterceptor(openPreviousStep !== undefined, () => openPreviousStep?.());

  const padProps = { pin, rejectionCount: mismatchCount, onChange: changePin };

  if (firstPin === null) {
    const isTooShort = pin.length < MIN_PIN_LENGTH;
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.continue')} disabled={isTooShort} onPress={() => startStep(pin)} />}
      >
        <PinPad
          {...padProps}
          title={title}
          message={message}
          error={isMismatchShown ? t('pin.mismatch') : undefined}
          dotCount={Math.max(pin.length, MIN_PIN_LENGTH)}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={isPending ? <Button label={t('common.saving')} busy /> : <RecoveryWarning />}>
      <PinPad
        {...padProps}
        pin={isPending ? firstPin : pin}
        title={t('pin.confirm.title')}
        message={t('pin.confirm.message')}
        error={error}
        dotCount={firstPin.length}
        isPending={isPending}
      />
    </Screen>
  );
}

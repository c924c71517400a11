import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@/domain/pin';

import { PinPad } from './PinPad';

interface PinCreationFormProps {
  header?: ReactNode;
  title: string;
  message: string;
  /** Translated text for a PIN that could not be stored. */
  error: string | undefined;
  isPending: boolean;
  onCreate: (pin: string) => void;
}

/** A whole screen that asks for a new PIN twice. */
export function PinCreationForm({
  header,
  title,
  message,
  error,
  isPending,
  onCreate,
}: PinCreationFormProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [mismatchCount, setMismatchCount] = useState(0);

  function startStep(newFirstPin: string | null): void {
    setFirstPin(newFirstPin);
    setPin('');
  }

  function changePin(newPin: string): void {
    if (firstPin === null || newPin.length < firstPin.length) {
      setPin(newPin.slice(0, MAX_PIN_LENGTH));
    } else if (newPin === firstPin) {
      setPin('');
      onCreate(newPin);
    } else {
      setMismatchCount(mismatchCount + 1);
      startStep(null);
    }
  }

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
          error={mismatchCount > 0 && pin === '' ? t('pin.mismatch') : undefined}
          dotCount={Math.max(pin.length, MIN_PIN_LENGTH)}
        />
      </Screen>
    );
  }

  const footerLabel = isPending ? t('common.saving') : t('pin.startOver');
  return (
    <Screen
      header={header}
      footer={<Button variant="text" label={footerLabel} busy={isPending} onPress={() => startStep(null)} />}
    >
      <PinPad
        {...padProps}
        pin={isPending ? firstPin : pin}
        title={t('pin.confirm.title')}
        message={t('pin.confirm.message')}
        error={error}
        dotCount={firstPin.length}
      />
    </Screen>
  );
}

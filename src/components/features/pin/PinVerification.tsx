import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconHeading } from '@/components/ui/IconHeading';
import { MIN_PIN_LENGTH } from '@/domain/pin';
import { usePinStatus } from '@/hooks/usePinStatus';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { verifyPin } from '@/services/pin';

import { PinPad } from './PinPad';

function UnreadablePinState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="grow items-center justify-center gap-4 py-6">
      <IconHeading icon="key" tint="danger" title={t('pin.unreadable.title')} message={t('pin.unreadable.message')} />
      <Button label={t('common.tryAgain')} icon="refresh" className="min-w-44" onPress={onRetry} />
    </View>
  );
}

interface PinVerificationProps {
  /** Says what the PIN unlocks. */
  message: string;
  onVerified: () => void;
}

/** Submits on the last digit. Every instance shares the stored attempt count and lockout. */
export function PinVerification({ message, onVerified }: PinVerificationProps): ReactElement {
  const { t } = useTranslation();
  const { data: status, isError, refetch } = usePinStatus();
  const [pin, setPin] = useState('');
  const [rejection, setRejection] = useState({ count: 0, remainingAttemptCount: 0 });

  const verification = useServiceMutation(
    (context, enteredPin: string) => verifyPin(context, enteredPin).finally(() => setPin('')),
    {
      errorDisplay: 'inline',
      onSuccess: ({ isAccepted, remainingAttemptCount }) => {
        if (isAccepted) {
          onVerified();
        } else {
          setRejection(({ count }) => ({ count: count + 1, remainingAttemptCount }));
        }
      },
    },
  );

  if (isError || status === null) {
    return <UnreadablePinState onRetry={() => void refetch()} />;
  }

  function changePin(newPin: string): void {
    if (!status || newPin.length > status.pinLength) {
      return;
    }
    setPin(newPin);
    if (newPin.length === status.pinLength) {
      verification.mutate(newPin);
    }
  }

  const lockoutSeconds = Math.ceil((status?.remainingLockoutMs ?? 0) / 1000);
  const isLocked = lockoutSeconds > 0;
  const rejectionMessage =
    rejection.remainingAttemptCount > 0 ? t('pin.wrong', { count: rejection.remainingAttemptCount }) : undefined;

  return (
    <PinPad
      title={isLocked ? t('pin.locked.title') : t('pin.enter')}
      message={isLocked ? t('pin.locked.message', { count: lockoutSeconds }) : message}
      error={verification.errorMessage ?? rejectionMessage}
      pin={pin}
      dotCount={status?.pinLength ?? MIN_PIN_LENGTH}
      rejectionCount={rejection.count}
      isLocked={isLocked}
      onChange={changePin}
    />
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';

import { BottomSheet } from '@/components/layout/BottomSheet';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { IconTile } from '@/components/ui/IconTile';
import { SubmitButton } from '@/components/ui/SubmitButton';

import { PinVerification } from './PinVerification';

interface DestructiveActionSheetProps {
  title: string;
  confirmLabel: string;
  pinMessage: string;
  error: string | undefined;
  isPending: boolean;
  onConfirm: () => void;
  /** Explains what will be lost. */
  children: ReactNode;
}

/** Asks for confirmation and then the PIN. They are two steps of one sheet, because overlapping modals freeze iOS. */
export function DestructiveActionSheet({
  title,
  confirmLabel,
  pinMessage,
  error,
  isPending,
  onConfirm,
  children,
}: DestructiveActionSheetProps): ReactElement {
  const [isPinStep, setIsPinStep] = useState(false);

  function handleVerified(): void {
    setIsPinStep(false);
    onConfirm();
  }

  return (
    <BottomSheet
      header={<SheetHeader title={title} leading={<IconTile icon="trash" tint="danger" shape="circle" />} />}
      footer={
        !isPinStep && (
          <SubmitButton
            variant="danger"
            label={confirmLabel}
            error={error}
            busy={isPending}
            onPress={() => setIsPinStep(true)}
          />
        )
      }
    >
      {isPinStep ? <PinVerification message={pinMessage} onVerified={handleVerified} /> : children}
    </BottomSheet>
  );
}

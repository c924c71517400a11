import { zodResolver } from '@hookform/resolvers/zod';
import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ChildAvatar } from '@/components/features/ChildAvatar';
import { FormSheet } from '@/components/features/forms/FormSheet';
import { SheetHeader } from '@/components/layout/SheetHeader';
import { Figure } from '@/components/ui/Figure';
import { FormTextField } from '@/components/ui/FormTextField';
import { Keypad, type KeypadKey } from '@/components/ui/Keypad';
import { Pill } from '@/components/ui/Pill';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { findBalanceError, getBalanceChangeCents } from '@/domain/ledger';
import { parseAmountCents } from '@/domain/money';
import { manualTransactionFormSchema, MAX_TRANSACTION_NOTE_LENGTH } from '@/domain/schemas/transaction';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { ScreenProps } from '@/navigation/types';
import { getChild } from '@/services/children';
import { recordManualTransaction } from '@/services/ledger';

import { applyAmountKey } from './applyAmountKey';

export function ManualTransactionSheet({ route }: ScreenProps<'ManualTransaction'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { haptics, locale } = useRuntime();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  const { childId, type } = route.params;
  const child = useServiceQuery(getChild, childId);

  const form = useForm({
    resolver: zodResolver(manualTransactionFormSchema),
    defaultValues: { type, amountCents: '', note: '' },
  });
  const { field: amountField } = useController({ control: form.control, name: 'amountCents' });
  const amountText = formatters.formatPartialMoney(amountField.value);
  const amountCents = parseAmountCents(amountField.value) ?? 0;
  const balanceError = findBalanceError(child.balanceCents, getBalanceChangeCents(type, amountCents));
  useAnnouncement(amountField.value && !balanceError ? amountText : undefined);

  function handleKeyPress(key: KeypadKey): void {
    haptics.playPattern('tap');
    amountField.onChange(applyAmountKey(amountField.value, key));
  }

  return (
    <FormSheet
      form={form}
      saveInput={(context, input) => recordManualTransaction(context, childId, input)}
      successMessage={t(`ledger.${type}.done`, { amount: formatters.formatMoney(amountCents), name: child.name })}
      submitButton={{ label: t(`ledger.${type}.action`), disabled: amountCents === 0 || balanceError !== null }}
      header={
        <SheetHeader
          leading={<ChildAvatar child={child} />}
          title={t(`ledger.${type}.action`)}
          subtitle={t(`ledger.${type}.subtitle`, { name: child.name })}
        />
      }
    >
      <View className="items-center">
        <View
          accessible
          role="group"
          aria-label={t('ledger.amountLabel', { amount: amountText })}
          className="self-stretch"
        >
          <Figure tone={amountField.value ? 'neutral' : 'muted'}>{amountText}</Figure>
        </View>
        {balanceError ? (
          <Pill role="alert" tint="danger" icon="alert-circle" label={getErrorMessage(balanceError, t, formatters)} />
        ) : (
          <Pill
            tint="neutral"
            label={t('ledger.currentBalance', { amount: formatters.formatMoney(child.balanceCents) })}
          />
        )}
      </View>
      {/* In a short window, the keypad comes first so that it is visible without scrolling. */}
      <View className={cx('gap-3', isShortWindow && 'flex-col-reverse')}>
        <FormTextField
          control={form.control}
          name="note"
          variant="sheet"
          label={t('ledger.note')}
          placeholder={t('ledger.notePlaceholder')}
          maxLength={MAX_TRANSACTION_NOTE_LENGTH}
        />
        {!isKeyboardVisible && (
          <Keypad variant="wide" decimalSeparator={locale.decimalSeparator} onKeyPress={handleKeyPress} />
        )}
      </View>
    </FormSheet>
  );
}

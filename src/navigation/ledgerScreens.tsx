import { InterestDaysSheet } from '@/screens/ledger/InterestDaysSheet';
import { StatementScreen } from '@/screens/ledger/StatementScreen';
import { TransactionDetailSheet } from '@/screens/ledger/TransactionDetailSheet';

import { SHEET_OPTIONS, Stack } from './Stack';

/** Parents and children both open these. They are read-only outside a parent session. */
export const ledgerScreens = (
  <>
    <Stack.Screen name="Statement" component={StatementScreen} />
    <Stack.Screen name="InterestDays" component={InterestDaysSheet} options={SHEET_OPTIONS} />
    <Stack.Screen name="TransactionDetail" component={TransactionDetailSheet} options={SHEET_OPTIONS} />
  </>
);

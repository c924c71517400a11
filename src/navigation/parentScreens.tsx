import { ChildDetailScreen } from '@/screens/parent/childDetail/ChildDetailScreen';
import { ManualTransactionSheet } from '@/screens/parent/childDetail/ManualTransactionSheet';
import { AddChildScreen } from '@/screens/parent/childEditor/AddChildScreen';
import { DeleteChildSheet } from '@/screens/parent/childEditor/DeleteChildSheet';
import { EditChildScreen } from '@/screens/parent/childEditor/EditChildScreen';
import { AddChoreScreen } from '@/screens/parent/choreEditor/AddChoreScreen';
import { EditChoreScreen } from '@/screens/parent/choreEditor/EditChoreScreen';
import { ChoreCalendarScreen } from '@/screens/parent/chores/ChoreCalendarScreen';
import { ChoreListScreen } from '@/screens/parent/chores/ChoreListScreen';
import { OccurrenceSheet } from '@/screens/parent/chores/OccurrenceSheet';
import { ParentDashboardScreen } from '@/screens/parent/dashboard/ParentDashboardScreen';
import { DeclinePurchaseSheet } from '@/screens/parent/review/DeclinePurchaseSheet';
import { RejectInvoiceSheet } from '@/screens/parent/review/RejectInvoiceSheet';
import { ReviewScreen } from '@/screens/parent/review/ReviewScreen';
import { ChangePinScreen } from '@/screens/parent/settings/ChangePinScreen';
import { EraseDataSheet } from '@/screens/parent/settings/EraseDataSheet';
import { ExportBackupSheet } from '@/screens/parent/settings/ExportBackupSheet';
import { FamilySettingsScreen } from '@/screens/parent/settings/FamilySettingsScreen';
import { ImportBackupScreen } from '@/screens/parent/settings/ImportBackupScreen';
import { SettingsScreen } from '@/screens/parent/settings/SettingsScreen';
import { WeekStartSheet } from '@/screens/parent/settings/WeekStartSheet';

import { SHEET_OPTIONS, Stack } from './Stack';

export const parentScreens = (
  <>
    <Stack.Screen name="ParentDashboard" component={ParentDashboardScreen} />
    <Stack.Screen name="AddChild" component={AddChildScreen} />
    <Stack.Screen name="EditChild" component={EditChildScreen} />
    <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
    <Stack.Screen name="ChoreCalendar" component={ChoreCalendarScreen} />
    <Stack.Screen name="ChoreList" component={ChoreListScreen} />
    <Stack.Screen name="AddChore" component={AddChoreScreen} />
    <Stack.Screen name="EditChore" component={EditChoreScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="FamilySettings" component={FamilySettingsScreen} />
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
    <Stack.Group screenOptions={SHEET_OPTIONS}>
      <Stack.Screen name="DeleteChild" component={DeleteChildSheet} />
      <Stack.Screen name="ManualTransaction" component={ManualTransactionSheet} />
      <Stack.Screen name="Occurrence" component={OccurrenceSheet} />
      <Stack.Screen name="RejectInvoice" component={RejectInvoiceSheet} />
      <Stack.Screen name="DeclinePurchase" component={DeclinePurchaseSheet} />
      <Stack.Screen name="WeekStart" component={WeekStartSheet} />
      <Stack.Screen name="ExportBackup" component={ExportBackupSheet} />
      <Stack.Screen name="EraseData" component={EraseDataSheet} />
    </Stack.Group>
  </>
);

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ChoreSuggestion } from '@/domain/choreSuggestions';
import type { NewFamily } from '@/domain/schemas/family';
import type { ManualTransaction } from '@/domain/schemas/transaction';
import type { LocalDate, OccurrenceKey, YearMonth } from '@/domain/types';
import type { EarningsSummary } from '@/services/earnings';

type OnboardingRoutes = {
  Welcome: undefined;
  CreatePin: { family: NewFamily };
  RestoreBackup: undefined;
};

/** Reachable without the PIN. */
type PublicRoutes = {
  ReplacePin: undefined;
  ProfilePicker: undefined;
  PinPrompt: { nextRoute: 'ParentDashboard' | 'AddChild' };
  ForgotPin: undefined;
  ChildHome: { childId: string };
  ClaimChore: { childId: string; choreId: string; dates: [LocalDate, ...LocalDate[]] };
  SendInvoice: { claimId: string };
  Unclaim: { claimId: string };
  EarningsSummary: { summary: EarningsSummary };
  AddGoal: { childId: string };
  EditGoal: { goalId: string };
  InterestExplainer: { childId: string };
  InterestDays: { childId: string; month: YearMonth };
  TransactionDetail: { transactionId: string };
  Statement: { childId: string; month: YearMonth };
};

/** Registered only during a parent session. */
type ParentRoutes = {
  ParentDashboard: undefined;
  AddChild: undefined;
  EditChild: { childId: string };
  DeleteChild: { childId: string };
  ChildDetail: { childId: string };
  ManualTransaction: { childId: string; type: ManualTransaction['type'] };
  ChoreCalendar: undefined;
  ChoreList: undefined;
  AddChore: { startDate: LocalDate; suggestion?: ChoreSuggestion };
  EditChore: { choreId: string };
  Occurrence: OccurrenceKey;
  Review: undefined;
  RejectInvoice: { claimId: string };
  DeclinePurchase: { goalId: string };
  Settings: undefined;
  FamilySettings: undefined;
  WeekStart: undefined;
  ChangePin: undefined;
  ExportBackup: undefined;
  ImportBackup: undefined;
  EraseData: undefined;
};

export type RouteParams = OnboardingRoutes & PublicRoutes & ParentRoutes;

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<RouteParams, RouteName>;

// Types useNavigation() for the whole app. React Navigation reads the routes from this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}

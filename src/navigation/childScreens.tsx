import { ChildHomeScreen } from '@/screens/child/ChildHomeScreen';
import { ClaimChoreSheet } from '@/screens/child/chores/ClaimChoreSheet';
import { EarningsSummarySheet } from '@/screens/child/EarningsSummarySheet';
import { InterestExplainerScreen } from '@/screens/child/explainer/InterestExplainerScreen';
import { AddGoalScreen } from '@/screens/child/goals/AddGoalScreen';
import { EditGoalScreen } from '@/screens/child/goals/EditGoalScreen';
import { SendInvoiceSheet } from '@/screens/child/work/SendInvoiceSheet';
import { UnclaimSheet } from '@/screens/child/work/UnclaimSheet';

import { SHEET_OPTIONS, Stack } from './Stack';

/** Registered only outside a parent session, so none of them can lead to a parent action. */
export const childScreens = (
  <>
    {/* iOS 26 starts a back swipe anywhere on the screen, which conflicts with the Grow slider. */}
    <Stack.Screen name="ChildHome" component={ChildHomeScreen} options={{ gestureEnabled: false }} />
    <Stack.Screen name="AddGoal" component={AddGoalScreen} />
    <Stack.Screen name="EditGoal" component={EditGoalScreen} />
    <Stack.Screen name="InterestExplainer" component={InterestExplainerScreen} />
    <Stack.Group screenOptions={SHEET_OPTIONS}>
      <Stack.Screen name="ClaimChore" component={ClaimChoreSheet} />
      <Stack.Screen name="SendInvoice" component={SendInvoiceSheet} />
      <Stack.Screen name="Unclaim" component={UnclaimSheet} />
      <Stack.Screen name="EarningsSummary" component={EarningsSummarySheet} />
    </Stack.Group>
  </>
);

import type { Platform } from '@/platform/types';
import { deleteChild } from '@/services/children';

import { startScenario } from './startScenario';
import { addChild, addChore } from '../../test/builders';

/** No chores or history. Mia has a small balance, Leo a zero balance and Zoe a zero rate. */
export async function seedFirstDay(platform: Platform): Promise<void> {
  const { context } = await startScenario(platform);
  addChild(context, { annualRateBasisPoints: 500, startingBalanceCents: 1000 });
  addChild(context, {
    name: 'Leo',
    avatar: '🐢',
    color: '#0D9488',
    annualRateBasisPoints: 1000,
    allowanceFreq: 'weekly',
    allowanceAmountCents: 300,
  });
  addChild(context, { name: 'Zoe', avatar: '🦄', color: '#8B5CF6', startingBalanceCents: 500 });
}

/** Every dashboard notice: skipped allowances, a clock that is behind, and a chore with no assignee. */
export async function seedNotices(platform: Platform): Promise<void> {
  const { context, setDaysAgo } = await startScenario(platform, 280);
  addChild(context, { annualRateBasisPoints: 1000, allowanceFreq: 'weekly', allowanceAmountCents: 500 });
  const deletedChildId = addChild(context, { name: 'Leo' });
  addChore(context, { recurrence: 'daily', assignmentMode: 'specific', assignees: [deletedChildId] });

  setDaysAgo(-10);
  deleteChild(context, deletedChildId);
}

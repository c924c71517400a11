import { addLocalDays } from '@/domain/dates';
import type { Platform } from '@/platform/types';
import { runAccrual } from '@/services/accrual';
import { confirmBackupSaved } from '@/services/backup';
import {
  approveInvoice,
  cancelClaim,
  claimChore,
  markOccurrenceDone,
  rejectInvoice,
  submitInvoice,
} from '@/services/claims';
import { getToday, type ServiceContext } from '@/services/context';
import { recordChildVisit } from '@/services/earnings';
import { createGoal } from '@/services/goals';
import { recordManualTransaction } from '@/services/ledger';
import { listClaimableOccurrences } from '@/services/occurrences';

import { startScenario } from './startScenario';
import { addChild, addChore } from '../../test/builders';

const HISTORY_DAY_COUNT = 120;

type ChildIds = Record<'mia' | 'leo' | 'zoe', string>;

function addChildren(context: ServiceContext): ChildIds {
  return {
    mia: addChild(context, {
      name: 'Mia',
      avatar: '🦊',
      color: '#E8458B',
      annualRateBasisPoints: 2000,
      allowanceFreq: 'weekly',
      allowanceAmountCents: 500,
      startingBalanceCents: 2000,
    }),
    leo: addChild(context, {
      name: 'Leo',
      avatar: '🐢',
      color: '#0D9488',
      annualRateBasisPoints: 2000,
      allowanceFreq: 'monthly',
      allowanceAmountCents: 800,
      startingBalanceCents: 1000,
    }),
    zoe: addChild(context, {
      name: 'Zoe',
      avatar: '🦄',
      color: '#8B5CF6',
      annualRateBasisPoints: 500,
      startingBalanceCents: 300,
    }),
  };
}

function addRepeatingChores(context: ServiceContext, { mia, leo, zoe }: ChildIds): void {
  addChore(context, {
    title: 'Load dishwasher',
    description: 'Scrape the plates first. Start it after dinner.',
    emoji: '🍽️',
    rewardCents: 150,
    recurrence: 'daily',
    assignmentMode: 'rotation',
    assignees: [mia, leo],
  });
  addChore(context, {
    title: 'Walk the dog',
    description: 'Once around the park.',
    emoji: '🐕',
    rewardCents: 250,
    recurrence: 'weekly',
    weekdays: [2, 4, 6],
    assignmentMode: 'specific',
    assignees: [mia],
  });
  addChore(context, {
    title: 'Tidy up toys',
    emoji: '🧸',
    rewardCents: 25,
    recurrence: 'weekly',
    weekdays: [1, 3, 6],
    assignmentMode: 'specific',
    assignees: [zoe],
  });
  addChore(context, { title: 'Water plants', emoji: '🌱', rewardCents: 100, recurrence: 'weekly', weekdays: [0] });
}

function simulateDay(context: ServiceContext, childIds: ChildIds, daysAgo: number): void {
  runAccrual(context);
  Object.values(childIds).forEach((childId, childIndex) => {
    const occurrence = listClaimableOccurrences(context, childId).find(({ date }) => date === getToday(context));
    if (occurrence && (daysAgo + 1) % 3 === childIndex) {
      markOccurrenceDone(context, childId, { choreId: occurrence.chore.id, occurrenceDate: occurrence.date });
    }
  });

  switch (daysAgo) {
    case 60:
      return recordManualTransaction(context, childIds.mia, {
        type: 'withdrawal',
        amountCents: 4500,
        note: 'Roller skates',
      });
    case 34:
      return confirmBackupSaved(context);
    case 15:
      return recordManualTransaction(context, childIds.mia, {
        type: 'deposit',
        amountCents: 2000,
        note: 'From Grandma',
      });
    case 7:
      return recordManualTransaction(context, childIds.mia, {
        type: 'withdrawal',
        amountCents: 600,
        note: 'Comic book',
      });
  }
}

function addClaimsInEveryState(context: ServiceContext, { mia, leo }: ChildIds): void {
  function claimNewChore(childId: string, title: string, emoji: string, rewardCents: number, daysAgo = 0): string {
    const startDate = addLocalDays(getToday(context), -daysAgo);
    const choreId = addChore(context, { title, emoji, rewardCents, startDate });
    return claimChore(context, childId, { choreId, occurrenceDate: startDate });
  }

  claimNewChore(mia, 'Take out recycling', '♻️', 100);
  submitInvoice(context, claimNewChore(mia, 'Rake leaves', '🍂', 400, 1), 'I filled three whole bags!');
  submitInvoice(context, claimNewChore(leo, 'Vacuum stairs', '🧹', 300), 'Did the corners too');
  submitInvoice(context, claimNewChore(leo, 'Feed the fish', '🐟', 150), '');
  cancelClaim(context, claimNewChore(leo, 'Wash the car', '🚗', 500), 'child');

  const rejectedClaimId = claimNewChore(mia, 'Tidy bedroom', '🛏️', 200, 1);
  submitInvoice(context, rejectedClaimId, '');
  rejectInvoice(context, rejectedClaimId, 'Beds not made');

  const approvedClaimId = claimNewChore(leo, 'Fold laundry', '🧺', 200);
  submitInvoice(context, approvedClaimId, '');
  approveInvoice(context, approvedClaimId);
}

/** Builds three children and four months of history through the real services. Leo has an unseen payment. */
export async function seedDemoFamily(platform: Platform): Promise<void> {
  const { context, setDaysAgo } = await startScenario(platform, HISTORY_DAY_COUNT);
  const childIds = addChildren(context);
  addRepeatingChores(context, childIds);
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo -= 1) {
    setDaysAgo(daysAgo);
    simulateDay(context, childIds, daysAgo);
  }

  setDaysAgo(0);
  Object.values(childIds).forEach((childId) => recordChildVisit(context, childId));
  addClaimsInEveryState(context, childIds);
  createGoal(context, childIds.mia, { name: 'Skateboard', emoji: '🛹', priceCents: 18_000 });
  createGoal(context, childIds.leo, { name: 'Soccer ball', emoji: '⚽', priceCents: 2500 });
}

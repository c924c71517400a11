import { MAX_OPEN_GOALS } from '@/domain/goals';
import { MAX_BALANCE_CENTS } from '@/domain/money';
import { MAX_CHORE_DESCRIPTION_LENGTH, MAX_CHORE_TITLE_LENGTH } from '@/domain/schemas/chore';
import { MAX_GOAL_NAME_LENGTH } from '@/domain/schemas/goal';
import { MAX_INVOICE_NOTE_LENGTH, MAX_REASON_LENGTH } from '@/domain/schemas/notes';
import { MAX_TRANSACTION_NOTE_LENGTH } from '@/domain/schemas/transaction';
import type { Platform } from '@/platform/types';
import { approveInvoice, claimChore, rejectInvoice, submitInvoice } from '@/services/claims';
import { getToday, type ServiceContext } from '@/services/context';
import { createGoal, declinePurchase, requestPurchase } from '@/services/goals';
import { recordManualTransaction } from '@/services/ledger';
import { childColors } from '@/theme/colors';

import { startScenario } from './startScenario';
import { addChild, addChore } from '../../test/builders';

const SIBLINGS = [
  { name: 'Wolfeschlegelsteinhausenberger', avatar: '🐢' },
  { name: '陈美玲', avatar: '🐼' },
  { name: 'Александра', avatar: '🦄' },
  { name: 'José María', avatar: '🦁' },
  { name: 'Oluwadamilola', avatar: '🐸' },
  { name: 'Bo', avatar: '🐙' },
  { name: 'Anne-Sophie', avatar: '🦉' },
];

function createLongText(length: number): string {
  return 'Reorganize the whole garage and label every single box. '.repeat(6).slice(0, length);
}

function addClaims(context: ServiceContext, childId: string, siblingIds: string[]): void {
  function claimNewChore(): string {
    const choreId = addChore(context, {
      title: createLongText(MAX_CHORE_TITLE_LENGTH),
      description: createLongText(MAX_CHORE_DESCRIPTION_LENGTH),
      rewardCents: 999_999,
      recurrence: 'daily',
      assignmentMode: 'specific',
      assignees: [childId, ...siblingIds],
      maxClaims: 10,
    });
    return claimChore(context, childId, { choreId, occurrenceDate: getToday(context) });
  }

  function invoiceNewChore(): string {
    const claimId = claimNewChore();
    submitInvoice(context, claimId, createLongText(MAX_INVOICE_NOTE_LENGTH));
    return claimId;
  }

  claimNewChore();
  invoiceNewChore();
  invoiceNewChore();
  rejectInvoice(context, invoiceNewChore(), createLongText(MAX_REASON_LENGTH));
  approveInvoice(context, invoiceNewChore());
}

function addGoals(context: ServiceContext, childId: string, priceCents: number): string[] {
  const goal = { name: createLongText(MAX_GOAL_NAME_LENGTH), emoji: '🏰', priceCents };
  return Array.from({ length: MAX_OPEN_GOALS }, () => createGoal(context, childId, goal));
}

/** Eight children, the longest texts and the largest amounts. The first child reaches the maximum balance. */
export async function seedExtremeFamily(platform: Platform): Promise<void> {
  const family = { name: 'The Featherstonehaugh-Okonkwos', currencySymbol: 'CHF' };
  const { context } = await startScenario(platform, 2, family);
  const childId = addChild(context, {
    name: 'Maximiliana Wilhelmina Theresa',
    annualRateBasisPoints: 10_000,
    allowanceFreq: 'weekly',
    allowanceAmountCents: 999_999,
    allowanceDay: 3,
  });
  const siblingIds = SIBLINGS.map((sibling, index) =>
    addChild(context, {
      ...sibling,
      color: childColors[index + 1]?.hex,
      annualRateBasisPoints: 1275,
      startingBalanceCents: 1_234_567_890,
    }),
  );

  const note = createLongText(MAX_TRANSACTION_NOTE_LENGTH);
  recordManualTransaction(context, childId, { type: 'deposit', amountCents: 9_960_000_000, note });
  addClaims(context, childId, siblingIds);

  siblingIds.forEach((siblingId) => addGoals(context, siblingId, MAX_BALANCE_CENTS));
  const goalIds = addGoals(context, childId, 8_888_888_888);
  goalIds.slice(0, 2).forEach((goalId) => requestPurchase(context, goalId));
  goalIds.slice(0, 1).forEach((goalId) => declinePurchase(context, goalId, createLongText(MAX_REASON_LENGTH)));
}

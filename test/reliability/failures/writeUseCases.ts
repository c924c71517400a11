import type { Backup } from '@/domain/backup';
import { confirmBackupSaved, importBackup, restoreFamily } from '@/services/backup';
import { deleteChild, dismissSkippedAllowances, updateChild } from '@/services/children';
import { restoreOccurrence, setChoreArchived, skipOccurrence, updateChore } from '@/services/chores';
import {
  approveInvoice,
  approveInvoices,
  cancelClaim,
  claimChore,
  markOccurrenceDone,
  rejectInvoice,
  submitInvoice,
} from '@/services/claims';
import { recordChildVisit } from '@/services/earnings';
import { createFamily, eraseAllData, updateFamilySettings } from '@/services/family';
import {
  approvePurchase,
  cancelPurchaseRequest,
  createGoal,
  declinePurchase,
  deleteGoal,
  requestPurchase,
  updateGoal,
} from '@/services/goals';
import { recordManualTransaction, voidTransaction } from '@/services/ledger';

import { addChild, addChore, TEST_PIN } from '../../builders';
import type { PopulatedFamily } from '../populatedFamily';

type UseCaseCall = (family: PopulatedFamily, backup: Backup) => unknown;

const GOAL = { name: 'Ball', emoji: '⚽', priceCents: 600 };

/** One valid call of each use case that writes to an existing family. */
export const WRITE_USE_CASES: Record<string, UseCaseCall> = {
  updateFamilySettings: ({ context }) => updateFamilySettings(context, { currencySymbol: '€' }),
  eraseAllData: ({ context }) => eraseAllData(context),
  confirmBackupSaved: ({ context }) => confirmBackupSaved(context),
  importBackup: ({ context }, backup) => importBackup(context, backup),

  createChild: ({ context }) => addChild(context, { name: 'Ava', startingBalanceCents: 1000 }),
  updateChild: ({ context, childId }) => updateChild(context, childId, { allowanceDay: 5 }),
  deleteChild: ({ context, childId }) => deleteChild(context, childId),
  dismissSkippedAllowances: ({ context, childId }) => dismissSkippedAllowances(context, childId),
  recordChildVisit: ({ context, childId }) => recordChildVisit(context, childId),

  recordManualTransaction: ({ context, childId }) =>
    recordManualTransaction(context, childId, { type: 'withdrawal', amountCents: 100, note: '' }),
  voidTransaction: ({ context, depositId }) => voidTransaction(context, depositId),

  createChore: ({ context }) => addChore(context),
  updateChore: ({ context, choreId }) => updateChore(context, choreId, { rewardCents: 100 }),
  setChoreArchived: ({ context, choreId }) => setChoreArchived(context, choreId, true),
  skipOccurrence: ({ context, openOccurrence }) => skipOccurrence(context, openOccurrence),
  restoreOccurrence: ({ context, skippedOccurrence }) => restoreOccurrence(context, skippedOccurrence),

  claimChore: ({ context, childId, openOccurrence }) => claimChore(context, childId, openOccurrence),
  submitInvoice: ({ context, claims }) => submitInvoice(context, claims.rejected.claimId, 'Fixed'),
  approveInvoice: ({ context, claims }) => approveInvoice(context, claims.invoiced.claimId),
  approveInvoices: ({ context, claims, siblingInvoiceId }) =>
    approveInvoices(context, [claims.invoiced.claimId, siblingInvoiceId]),
  rejectInvoice: ({ context, claims }) => rejectInvoice(context, claims.invoiced.claimId, ''),
  cancelClaim: ({ context, claims }) => cancelClaim(context, claims.claimed.claimId, 'parent'),
  markOccurrenceDone: ({ context, childId, openOccurrence }) => markOccurrenceDone(context, childId, openOccurrence),

  createGoal: ({ context, childId }) => createGoal(context, childId, GOAL),
  updateGoal: ({ context, requestedGoalId }) => updateGoal(context, requestedGoalId, GOAL),
  deleteGoal: ({ context, savingGoalId }) => deleteGoal(context, savingGoalId),
  requestPurchase: ({ context, savingGoalId }) => requestPurchase(context, savingGoalId),
  cancelPurchaseRequest: ({ context, requestedGoalId }) => cancelPurchaseRequest(context, requestedGoalId),
  approvePurchase: ({ context, requestedGoalId }) => approvePurchase(context, requestedGoalId),
  declinePurchase: ({ context, requestedGoalId }) => declinePurchase(context, requestedGoalId, ''),
};

/** One valid call of each use case that needs an empty database. */
export const FIRST_RUN_USE_CASES: Record<string, UseCaseCall> = {
  createFamily: ({ context }) =>
    createFamily(context, { name: 'The Okafors', currencySymbol: '£', weekStart: 1 }, TEST_PIN),
  restoreFamily: ({ context }, backup) => restoreFamily(context, backup, TEST_PIN),
};

import fc from 'fast-check';

import type { ClaimState } from '@/domain/types';
import {
  approveInvoice,
  approveInvoices,
  cancelClaim,
  claimChore,
  markOccurrenceDone,
  rejectInvoice,
  submitInvoice,
} from '@/services/claims';

import { selectOccurrence, toOccurrenceKey } from './chores';
import { defineCommand, NO_INPUT } from './defineCommand';
import { selectChildId, selectId, selectItem, type Selector, selectorArbitrary } from './targets';
import { isScheduled } from '../model/chores';
import * as rules from '../model/claims';
import type { ClaimKey, Model } from '../model/state';

function selectClaimId(model: Model, selector: Selector, eligibleStates: ClaimState[]): string | undefined {
  return selectId(model.claims, selector, (claim) => eligibleStates.includes(claim.state));
}

function selectClaimKey(model: Model, occurrenceSelector: Selector, childSelector: Selector): ClaimKey | undefined {
  const occurrence = selectOccurrence(model, occurrenceSelector, isScheduled);
  const childId = selectChildId(model, childSelector);
  return occurrence && childId ? { ...occurrence, childId } : undefined;
}

/** A chore that no longer repeats can keep several claims from other days. No rule says which is marked done. */
function excludeAmbiguousKey(model: Model, key: ClaimKey | undefined): ClaimKey | undefined {
  return key && rules.listReusableClaims(model, key).length <= 1 ? key : undefined;
}

export const CLAIM_COMMANDS = [
  defineCommand({
    name: 'claimChore',
    weight: 36,
    input: selectorArbitrary,
    selectTarget: selectClaimKey,
    callApp: ({ context }, key) => claimChore(context, key.childId, toOccurrenceKey(key)),
    updateModel: (model, key, _, { claimId }) => rules.claimChore(model, claimId, key),
  }),
  defineCommand({
    name: 'submitInvoice',
    weight: 24,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectClaimId(model, selector, ['claimed', 'rejected']),
    callApp: ({ context }, claimId) => submitInvoice(context, claimId, 'All done'),
    updateModel: rules.submitInvoice,
  }),
  defineCommand({
    name: 'approveInvoice',
    weight: 6,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectClaimId(model, selector, ['invoiced']),
    callApp: ({ context }, claimId) => approveInvoice(context, claimId),
    updateModel: (model, claimId) => rules.approveInvoices(model, [claimId]),
  }),
  defineCommand({
    name: 'approveInvoices',
    weight: 5,
    input: fc.array(selectorArbitrary, { minLength: 2, maxLength: 4 }),
    selectTarget: (model, _, selectors) => {
      const claimIds = selectors.flatMap((selector) => selectClaimId(model, selector, ['invoiced']) ?? []);
      return claimIds.length > 0 ? claimIds : undefined;
    },
    callApp: ({ context }, claimIds) => approveInvoices(context, claimIds),
    updateModel: rules.approveInvoices,
  }),
  defineCommand({
    name: 'rejectInvoice',
    weight: 10,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectClaimId(model, selector, ['invoiced']),
    callApp: ({ context }, claimId) => rejectInvoice(context, claimId, 'Beds not made'),
    updateModel: rules.rejectInvoice,
  }),
  defineCommand({
    name: 'cancelClaim',
    weight: 6,
    input: fc.constantFrom('child', 'parent'),
    selectTarget: (model, selector) => selectClaimId(model, selector, ['claimed', 'rejected']),
    callApp: ({ context }, claimId, actor) => cancelClaim(context, claimId, actor),
    updateModel: rules.cancelClaim,
  }),
  defineCommand({
    name: 'markOccurrenceDone',
    weight: 5,
    input: selectorArbitrary,
    selectTarget: (model, selector, childSelector) =>
      excludeAmbiguousKey(model, selectClaimKey(model, selector, childSelector)),
    callApp: ({ context }, key) => markOccurrenceDone(context, key.childId, toOccurrenceKey(key)),
    updateModel: (model, key, _, { claimId }) => rules.markOccurrenceDone(model, claimId, key),
  }),
  defineCommand({
    name: 'markClaimedOccurrenceDone',
    weight: 12,
    input: fc.constantFrom('claimed', 'invoiced', 'rejected'),
    selectTarget: (model, selector, eligibleState) => {
      const claim = selectItem(model.claims, selector, ({ state }) => state === eligibleState);
      return excludeAmbiguousKey(model, claim);
    },
    callApp: ({ context }, key) => markOccurrenceDone(context, key.childId, toOccurrenceKey(key)),
    updateModel: (model, key, _, { claimId }) => rules.markOccurrenceDone(model, claimId, key),
  }),
];

import fc from 'fast-check';

import { selectChildTransactions } from '@/db/transactions';
import { recordManualTransaction, voidTransaction } from '@/services/ledger';

import { amountCentsArbitrary } from './amounts';
import { defineCommand, NO_INPUT, type System } from './defineCommand';
import { MISSING_ID, selectChildId, selectItem, type Selector } from './targets';
import { MAX_BALANCE_CENTS } from '../model/accrual';
import * as rules from '../model/ledger';
import type { Model } from '../model/state';

function recordDeposit({ context }: System, childId: string, amountCents: number): void {
  recordManualTransaction(context, childId, { type: 'deposit', amountCents, note: 'Birthday' });
}

function recordWithdrawal({ context }: System, childId: string, amountCents: number): void {
  recordManualTransaction(context, childId, { type: 'withdrawal', amountCents, note: '' });
}

/** Selects a child and the signed change that would bring the balance to `newBalanceCents`. */
function selectBalanceChange(model: Model, selector: Selector, newBalanceCents: number) {
  const child = selectItem(model.children, selector);
  return child && { childId: child.id, changeCents: newBalanceCents - Number(child.balanceCents) };
}

function selectEntry(model: Model, selector: Selector) {
  if (selector.scope === 'missing') {
    return { childId: MISSING_ID, entryIndex: 0 };
  }
  const entries = model.children.flatMap((child) =>
    child.entries.map(({ type }, entryIndex) => ({ childId: child.id, entryIndex, type })),
  );
  return selectItem(entries, selector, ({ type }) => type === 'deposit' || type === 'withdrawal');
}

export const LEDGER_COMMANDS = [
  defineCommand({
    name: 'recordDeposit',
    weight: 10,
    input: amountCentsArbitrary,
    selectTarget: selectChildId,
    callApp: recordDeposit,
    updateModel: rules.recordDeposit,
  }),
  defineCommand({
    name: 'recordWithdrawal',
    weight: 6,
    input: amountCentsArbitrary,
    selectTarget: selectChildId,
    callApp: recordWithdrawal,
    updateModel: rules.recordWithdrawal,
  }),
  defineCommand({
    name: 'depositToMaximum',
    weight: 4,
    input: fc.constantFrom(-500, -50, -1, 0, 1).map((offsetCents) => Number(MAX_BALANCE_CENTS) + offsetCents),
    selectTarget: selectBalanceChange,
    callApp: (system, { childId, changeCents }) => recordDeposit(system, childId, changeCents),
    updateModel: (model, { childId, changeCents }) => rules.recordDeposit(model, childId, changeCents),
  }),
  defineCommand({
    name: 'withdrawToZero',
    weight: 2,
    input: fc.constantFrom(-1, 0, 1),
    selectTarget: selectBalanceChange,
    callApp: (system, { childId, changeCents }) => recordWithdrawal(system, childId, -changeCents),
    updateModel: (model, { childId, changeCents }) => rules.recordWithdrawal(model, childId, -changeCents),
  }),
  defineCommand({
    name: 'voidTransaction',
    weight: 8,
    input: NO_INPUT,
    selectTarget: selectEntry,
    callApp: ({ context }, { childId, entryIndex }) => {
      const transactions = selectChildTransactions(context.database, childId);
      voidTransaction(context, transactions.find(({ sequence }) => sequence === entryIndex + 1)?.id ?? MISSING_ID);
    },
    updateModel: (model, { childId, entryIndex }) => rules.voidEntry(model, childId, entryIndex),
  }),
];

import { MAX_BALANCE_CENTS, runAccrual } from './accrual';
import { assertRule, getRow, type Model, type ModelEntry } from './state';

export function assertValidAmount(amountCents: number): void {
  assertRule(amountCents > 0 && amountCents <= MAX_BALANCE_CENTS, 'invalid_input');
}

export function postEntry(model: Model, childId: string, entry: Omit<ModelEntry, 'day'>): void {
  const child = getRow(model.children, childId);
  child.balanceCents += entry.amountCents;
  assertRule(child.balanceCents >= 0n, 'insufficient_balance');
  assertRule(child.balanceCents <= MAX_BALANCE_CENTS, 'balance_limit');
  child.entries.push({ ...entry, day: model.today });
}

export function recordDeposit(model: Model, childId: string, amountCents: number): void {
  assertValidAmount(amountCents);
  runAccrual(model);
  postEntry(model, childId, { type: 'deposit', amountCents: BigInt(amountCents), isVoidable: true });
}

export function recordWithdrawal(model: Model, childId: string, amountCents: number): void {
  assertValidAmount(amountCents);
  runAccrual(model);
  postEntry(model, childId, { type: 'withdrawal', amountCents: -BigInt(amountCents), isVoidable: true });
}

export function voidEntry(model: Model, childId: string, entryIndex: number): void {
  runAccrual(model);
  const entry = getRow(model.children, childId).entries[entryIndex];
  assertRule(entry !== undefined, 'not_found');
  assertRule(entry.isVoidable, 'not_voidable');
  entry.isVoidable = false;
  postEntry(model, childId, { type: 'void', amountCents: -entry.amountCents, isVoidable: false });
}

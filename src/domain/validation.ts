import { groupByKey, sumValues } from './collections';
import { countDaysBetween } from './dates';
import type { FamilyTables, Transaction } from './types';

export interface Violation {
  invariant: string;
  message: string;
}

/** Returns one message for each row that breaks the invariant. */
type InvariantCheck = (tables: FamilyTables) => string[];

function indexById<Row extends { id: string }>(rows: Row[]): Map<string | null, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Rows for which `getKey` returns `null` are exempt. */
function findDuplicates<Row>(keyName: string, rows: Row[], getKey: (row: Row) => string | null): string[] {
  const seenKeys = new Set<string | null>();
  const messages: string[] = [];
  for (const key of rows.map(getKey)) {
    if (key !== null && seenKeys.has(key)) {
      messages.push(`${keyName} ${key} is not unique`);
    }
    seenKeys.add(key);
  }
  return messages;
}

function checkUniqueIds({ children, chores, claims, transactions, goals }: FamilyTables): string[] {
  return Object.entries({ children, chores, claims, transactions, goals }).flatMap(([tableName, rows]) =>
    findDuplicates<{ id: string }>(`${tableName}.id`, rows, (row) => row.id),
  );
}

function checkUniqueKeys({ transactions, claims, snapshots, skippedOccurrences, goals }: FamilyTables): string[] {
  return [
    findDuplicates('transaction sequence', transactions, (row) => `${row.childId}/${row.sequence}`),
    findDuplicates('transaction voidsId', transactions, (row) => row.voidsId),
    findDuplicates('accrual posting', transactions, (row) =>
      row.type === 'interest' || row.type === 'allowance' ? `${row.childId}/${row.type}/${row.occurredOn}` : null,
    ),
    findDuplicates('active claim', claims, (row) =>
      row.state === 'cancelled' ? null : `${row.choreId}/${row.occurrenceDate}/${row.childId}`,
    ),
    findDuplicates('snapshot', snapshots, (row) => `${row.childId}/${row.date}`),
    findDuplicates('skipped occurrence', skippedOccurrences, (row) => `${row.choreId}/${row.occurrenceDate}`),
    findDuplicates('goal transactionId', goals, (row) => row.transactionId),
  ].flat();
}

function findDanglingIds(keyName: string, ids: string[], parentRows: { id: string }[]): string[] {
  const parentsById = indexById(parentRows);
  return ids.filter((id) => !parentsById.has(id)).map((id) => `${keyName} ${id} does not exist`);
}

function checkReferences(tables: FamilyTables): string[] {
  const { children, chores, claims, transactions, snapshots, goals, skippedOccurrences } = tables;
  const childIds = [transactions, claims, snapshots, goals].flat().map((row) => row.childId);
  const assigneeIds = chores.flatMap((chore) => chore.assignees);
  const choreIds = [claims, skippedOccurrences].flat().map((row) => row.choreId);
  return [
    findDanglingIds('childId', childIds, children),
    findDanglingIds('assignee', assigneeIds, children),
    findDanglingIds('choreId', choreIds, chores),
  ].flat();
}

function checkBalances({ children, transactions }: FamilyTables): string[] {
  const ledgers = groupByKey(transactions, (transaction) => transaction.childId);
  return children.flatMap(({ id, balanceCents }) => {
    const sumCents = sumValues(ledgers.get(id) ?? [], (transaction) => transaction.amountCents);
    return sumCents === balanceCents ? [] : [`child ${id} has balanceCents ${balanceCents} but a sum of ${sumCents}`];
  });
}

/** Sequences are unique and start at 1, so none exceeds the row count unless a transaction is missing. */
function checkSequences({ children, transactions }: FamilyTables): string[] {
  const ledgers = groupByKey(transactions, (transaction) => transaction.childId);
  return children
    .filter(({ id, lastSeenSequence }) => {
      const ledger = ledgers.get(id) ?? [];
      return lastSeenSequence > ledger.length || ledger.some((transaction) => transaction.sequence > ledger.length);
    })
    .map(({ id }) => `child ${id} has a sequence above its transaction count`);
}

function hasValidSign({ type, amountCents }: Transaction): boolean {
  if (type === 'void') {
    return amountCents !== 0;
  }
  return type === 'withdrawal' ? amountCents < 0 : amountCents > 0;
}

function hasValidLinks({ type, claimId, voidsId }: Transaction): boolean {
  return (type === 'chore_payment') === (claimId !== null) && (type === 'void') === (voidsId !== null);
}

function checkTransactionFields({ transactions }: FamilyTables): string[] {
  return transactions
    .filter((transaction) => !hasValidSign(transaction) || !hasValidLinks(transaction))
    .map(({ id, type }) => `transaction ${id} has an amountCents, claimId or voidsId that type ${type} does not allow`);
}

function checkVoids({ transactions }: FamilyTables): string[] {
  const originalsById = indexById(transactions.filter(({ type }) => type === 'deposit' || type === 'withdrawal'));
  return transactions
    .filter(({ type, voidsId, childId, amountCents }) => {
      const original = originalsById.get(voidsId);
      return type === 'void' && (original?.childId !== childId || original.amountCents !== -amountCents);
    })
    .map(({ id, voidsId }) => `void ${id} does not reverse the deposit or withdrawal ${voidsId}`);
}

function checkClaimFields({ claims }: FamilyTables): string[] {
  return claims
    .filter(({ state, invoicedAmountCents, invoicedAt, transactionId }) => {
      const requiresInvoice = state !== 'claimed' && state !== 'cancelled';
      const hasInvoice = invoicedAmountCents !== null && invoicedAt !== null;
      return (requiresInvoice && !hasInvoice) || (state === 'approved') !== (transactionId !== null);
    })
    .map(({ id, state }) => `claim ${id} has invoice fields or a transactionId that state ${state} does not allow`);
}

function checkPayments({ claims, transactions }: FamilyTables): string[] {
  const approvedClaims = claims.filter((claim) => claim.state === 'approved');
  const payments = transactions.filter((transaction) => transaction.type === 'chore_payment');
  const claimsById = indexById(approvedClaims);
  const paymentsById = indexById(payments);

  const unpaidClaims = approvedClaims.filter(({ id, childId, invoicedAmountCents, transactionId }) => {
    const payment = paymentsById.get(transactionId);
    return payment?.claimId !== id || payment.childId !== childId || payment.amountCents !== invoicedAmountCents;
  });
  const unmatchedPayments = payments.filter(({ id, claimId }) => claimsById.get(claimId)?.transactionId !== id);
  return [
    unpaidClaims.map(({ id }) => `approved claim ${id} has no matching payment`),
    unmatchedPayments.map(({ id }) => `payment ${id} has no matching approved claim`),
  ].flat();
}

function checkPurchases({ goals, transactions }: FamilyTables): string[] {
  const withdrawalsById = indexById(transactions.filter((transaction) => transaction.type === 'withdrawal'));
  return goals
    .filter(({ state, transactionId, childId, priceCents }) => {
      if (state !== 'purchased') {
        return transactionId !== null;
      }
      const withdrawal = withdrawalsById.get(transactionId);
      return withdrawal?.childId !== childId || withdrawal.amountCents !== -priceCents;
    })
    .map(({ id, state, transactionId }) => `goal ${id} in state ${state} does not match withdrawal ${transactionId}`);
}

/** A row dated after its processed date would collide with the row that the next accrual writes for that day. */
function checkAccrualDates({ family, children, transactions, snapshots }: FamilyTables): string[] {
  const childrenById = indexById(children);
  const postdatedPostings = transactions.filter(({ type, childId, occurredOn }) => {
    if (type === 'allowance') {
      const child = childrenById.get(childId);
      return child !== undefined && occurredOn > child.lastAllowanceDate;
    }
    return type === 'interest' && occurredOn > family.lastAccrualDate;
  });
  const postdatedSnapshots = snapshots.filter(({ date }) => date > family.lastAccrualDate);
  return [
    postdatedPostings.map(({ id, type, occurredOn }) => `${type} ${id} has the unprocessed date ${occurredOn}`),
    postdatedSnapshots.map(({ childId, date }) => `snapshot of child ${childId} has the unprocessed date ${date}`),
  ].flat();
}

/** Accrual settles allowance through the day after `lastAccrualDate`. A later date would stop it without a warning. */
function checkAllowanceDates({ family, children }: FamilyTables): string[] {
  return children
    .filter(({ lastAllowanceDate }) => countDaysBetween(family.lastAccrualDate, lastAllowanceDate) > 1)
    .map(({ id, lastAllowanceDate }) => `child ${id} has the unprocessed lastAllowanceDate ${lastAllowanceDate}`);
}

const INVARIANT_CHECKS: Record<string, InvariantCheck> = {
  unique_ids: checkUniqueIds,
  unique_keys: checkUniqueKeys,
  references: checkReferences,
  balances: checkBalances,
  sequences: checkSequences,
  transaction_fields: checkTransactionFields,
  voids: checkVoids,
  claim_fields: checkClaimFields,
  payments: checkPayments,
  purchases: checkPurchases,
  accrual_dates: checkAccrualDates,
  allowance_dates: checkAllowanceDates,
};

/** Returns every violated invariant. A consistent ledger gives an empty list. */
export function validateLedger(tables: FamilyTables): Violation[] {
  return Object.entries(INVARIANT_CHECKS).flatMap(([invariant, checkInvariant]) =>
    checkInvariant(tables).map((message) => ({ invariant, message })),
  );
}

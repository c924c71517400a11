import type { FamilyTables } from '@/domain/types';

import { formatDay } from './calendar';
import type { Model } from './state';

// Both functions print one line for each row, so that a mismatch is reported as a line diff.

function formatRows(rows: (string | number | bigint)[][]): string {
  return rows.map((row) => row.join(' ')).join('\n');
}

export function formatModel({ lastAccrualDay, children, claims, goals }: Model): string {
  return formatRows([
    ['lastAccrualDate', formatDay(lastAccrualDay)],
    ...children.flatMap((child) => [
      ['child', child.id, child.balanceCents, child.interestRemainderMicro],
      ['allowance', formatDay(child.lastAllowanceDay), child.skippedAllowanceCount, child.skippedAllowanceCents],
      ...child.entries.map((entry) => ['transaction', formatDay(entry.day), entry.type, entry.amountCents]),
    ]),
    ...claims.map((claim) => ['claim', claim.id, formatDay(claim.day), claim.state, claim.invoicedAmountCents]),
    ...goals.map((goal) => ['goal', goal.id, goal.state, goal.priceCents]),
  ]);
}

export function formatTables({ family, children, transactions, claims, goals }: FamilyTables): string {
  return formatRows([
    ['lastAccrualDate', family.lastAccrualDate],
    ...children.flatMap((child) => [
      ['child', child.id, child.balanceCents, child.interestRemainderMicro],
      ['allowance', child.lastAllowanceDate, child.skippedAllowanceCount, child.skippedAllowanceCents],
      ...transactions
        .filter((entry) => entry.childId === child.id)
        .map((entry) => ['transaction', entry.occurredOn, entry.type, entry.amountCents]),
    ]),
    ...claims.map((claim) => ['claim', claim.id, claim.occurrenceDate, claim.state, claim.invoicedAmountCents ?? 0]),
    ...goals.map((goal) => ['goal', goal.id, goal.state, goal.priceCents]),
  ]);
}

import { selectInvoicedClaims } from '@/db/claims';
import { selectRequestedGoals } from '@/db/goals';
import { requireRow } from '@/db/sql';
import type { ClaimDetails } from '@/domain/claims';
import { sumValues } from '@/domain/collections';
import type { Child, Goal } from '@/domain/types';

import { listChildren } from './children';
import type { ServiceContext } from './context';

export type PendingInvoice = ClaimDetails & { child: Child };
export type PurchaseRequest = Goal & { child: Child };

/** Everything that awaits a parent's decision. */
export interface ReviewQueue {
  /** Oldest first. */
  invoices: PendingInvoice[];
  invoiceTotalCents: number;
  purchaseRequests: PurchaseRequest[];
  itemCount: number;
}

export function getReviewQueue(context: ServiceContext): ReviewQueue {
  const childrenById = new Map(listChildren(context).map((child) => [child.id, child]));

  function attachChild<Row extends { childId: string }>(row: Row): Row & { child: Child } {
    return { ...row, child: requireRow(childrenById.get(row.childId), `child ${row.childId}`) };
  }

  const invoices = selectInvoicedClaims(context.database).map(attachChild);
  const purchaseRequests = selectRequestedGoals(context.database).map(attachChild);
  return {
    invoices,
    invoiceTotalCents: sumValues(invoices, (invoice) => invoice.amountCents),
    purchaseRequests,
    itemCount: invoices.length + purchaseRequests.length,
  };
}

import Papa from 'papaparse';

import { formatPlainAmount } from './money';
import type { Transaction, TransactionType } from './types';

export interface LedgerCsvLabels {
  columns: Record<'date' | 'type' | 'description' | 'amount' | 'balance', string>;
  types: Record<TransactionType, string>;
}

const FORMULA_PATTERN = /^\s*[=+\-@]/;
const NUMBER_OR_DATE_PATTERN = /^[\s$€£¥₹(.]*\d[\d\s.,:/%)e+-]*$/i;

/** A leading apostrophe stops a spreadsheet from evaluating `text` or converting it to a number or date. */
function escapeSpreadsheetText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text) ? `'${text}` : text;
}

/** `transactions` is one child's whole ledger, oldest first. */
export function formatLedgerCsv(transactions: Transaction[], { columns, types }: LedgerCsvLabels): string {
  const rows = [[columns.date, columns.type, columns.description, columns.amount, columns.balance]];
  let balanceCents = 0;
  for (const { occurredOn, type, note, amountCents } of transactions) {
    balanceCents += amountCents;
    const description = escapeSpreadsheetText(note || types[type]);
    rows.push([occurredOn, types[type], description, formatPlainAmount(amountCents), formatPlainAmount(balanceCents)]);
  }
  // Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows);
}

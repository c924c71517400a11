import { z } from 'zod';

import { createTextSchema } from './fields';

export const MAX_INVOICE_NOTE_LENGTH = 120;
export const MAX_REASON_LENGTH = 120;

export const invoiceNoteSchema = createTextSchema(MAX_INVOICE_NOTE_LENGTH);

/** A parent's reason for rejecting an invoice or declining a purchase. */
export const reasonSchema = createTextSchema(MAX_REASON_LENGTH);

export const invoiceFormSchema = z.object({ note: invoiceNoteSchema });

export const reasonFormSchema = z.object({ reason: reasonSchema });

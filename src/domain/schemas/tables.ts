import { z } from 'zod';

import { MICRO_PER_CENT } from '../account';
import { MAX_BALANCE_CENTS } from '../money';
import { CLAIM_STATES, type FamilyTables, GOAL_STATES, TRANSACTION_TYPES } from '../types';
import { childProfileSchema } from './child';
import { choreFieldsSchema, rewardCentsSchema } from './chore';
import { familySettingsSchema } from './family';
import { amountCentsSchema, idSchema, localDateSchema, timestampSchema } from './fields';
import { goalInputSchema } from './goal';
import { invoiceNoteSchema, reasonSchema } from './notes';
import { transactionNoteSchema } from './transaction';

const familySchema = familySettingsSchema.extend({
  id: idSchema,
  lastAccrualDate: localDateSchema,
  lastExportDate: localDateSchema.nullable(),
  createdAt: timestampSchema,
});

const childSchema = childProfileSchema.safeExtend({
  id: idSchema,
  lastAllowanceDate: localDateSchema,
  skippedAllowanceCount: z.int32().nonnegative(),
  skippedAllowanceCents: z.int().nonnegative(),
  balanceCents: amountCentsSchema,
  interestRemainderMicro: z.int().nonnegative().lt(MICRO_PER_CENT),
  lastSeenSequence: z.int().nonnegative(),
  createdAt: timestampSchema,
});

const choreSchema = choreFieldsSchema.safeExtend({ id: idSchema, archived: z.boolean(), createdAt: timestampSchema });

const occurrenceKeySchema = z.object({ choreId: idSchema, occurrenceDate: localDateSchema });

const claimSchema = occurrenceKeySchema.extend({
  id: idSchema,
  childId: idSchema,
  state: z.enum(CLAIM_STATES),
  invoiceNote: invoiceNoteSchema,
  rejectReason: reasonSchema,
  invoicedAmountCents: rewardCentsSchema.nullable(),
  invoicedAt: timestampSchema.nullable(),
  decidedAt: timestampSchema.nullable(),
  transactionId: idSchema.nullable(),
});

const transactionSchema = z.object({
  id: idSchema,
  childId: idSchema,
  sequence: z.int().positive(),
  type: z.enum(TRANSACTION_TYPES),
  amountCents: z.int().min(-MAX_BALANCE_CENTS).max(MAX_BALANCE_CENTS),
  note: transactionNoteSchema,
  claimId: idSchema.nullable(),
  voidsId: idSchema.nullable(),
  occurredOn: localDateSchema,
  createdAt: timestampSchema,
});

const snapshotSchema = z.object({ childId: idSchema, date: localDateSchema, balanceCents: amountCentsSchema });

const goalSchema = goalInputSchema.extend({
  id: idSchema,
  childId: idSchema,
  state: z.enum(GOAL_STATES),
  declineReason: reasonSchema,
  transactionId: idSchema.nullable(),
  createdAt: timestampSchema,
});

/** Checks each row alone. `validateLedger` checks how rows relate. */
export const familyTablesSchema: z.ZodType<FamilyTables> = z.object({
  family: familySchema,
  children: z.array(childSchema),
  chores: z.array(choreSchema),
  skippedOccurrences: z.array(occurrenceKeySchema),
  claims: z.array(claimSchema),
  transactions: z.array(transactionSchema),
  snapshots: z.array(snapshotSchema),
  goals: z.array(goalSchema),
});

/** A calendar day in the device's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;
/** A calendar month, as `YYYY-MM`. */
export type YearMonth = string;
/** An instant in ISO 8601 format, in UTC. */
export type Timestamp = string;

/** Both ends are inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Family {
  id: string;
  name: string;
  currencySymbol: string;
  /** 0 (Sunday) to 6. */
  weekStart: number;
  appearance: Appearance;
  /** The last day whose interest has been processed. */
  lastAccrualDate: LocalDate;
  lastExportDate: LocalDate | null;
  createdAt: Timestamp;
}

export const ALLOWANCE_FREQUENCIES = ['none', 'weekly', 'monthly'] as const;
export type AllowanceFrequency = (typeof ALLOWANCE_FREQUENCIES)[number];

export interface AllowanceSchedule {
  allowanceFreq: AllowanceFrequency;
  allowanceAmountCents: number;
  /** A weekday from 0 (Sunday) to 6 when weekly, and a day of the month from 1 to 28 when monthly. */
  allowanceDay: number;
}

export interface Child extends AllowanceSchedule {
  id: string;
  name: string;
  avatar: string;
  color: string;
  annualRateBasisPoints: number;
  /** The day through which the allowance is settled. */
  lastAllowanceDate: LocalDate;
  /** Payments dropped by the catch-up limit since the parent last dismissed the notice. */
  skippedAllowanceCount: number;
  skippedAllowanceCents: number;
  /** Cache of the sum of the child's transactions. */
  balanceCents: number;
  /** Interest earned but not yet posted, in millionths of a cent. */
  interestRemainderMicro: number;
  /** The `sequence` of the newest transaction when the child last opened the profile. */
  lastSeenSequence: number;
  createdAt: Timestamp;
}

export interface ChildSummary extends Child {
  pendingInvoiceCount: number;
  /** The interest dated yesterday, which is credited today. */
  todayInterestCents: number;
}

export const TRANSACTION_TYPES = ['deposit', 'withdrawal', 'allowance', 'chore_payment', 'interest', 'void'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export interface Transaction {
  id: string;
  childId: string;
  /** Posting order within the child's ledger, from 1. Unlike `createdAt`, it is unaffected by clock changes. */
  sequence: number;
  type: TransactionType;
  /** Negative when money leaves the balance. */
  amountCents: number;
  note: string;
  claimId: string | null;
  voidsId: string | null;
  occurredOn: LocalDate;
  createdAt: Timestamp;
}

export interface DailySnapshot {
  childId: string;
  date: LocalDate;
  /** The closing balance, including the interest for `date`. */
  balanceCents: number;
}

export const RECURRENCES = ['none', 'daily', 'weekly', 'biweekly', 'monthly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

export interface ChoreSchedule {
  startDate: LocalDate;
  recurrence: Recurrence;
  /** Weekdays from 0 (Sunday) to 6. Only `weekly` and `biweekly` read them. */
  weekdays: number[];
}

export const ASSIGNMENT_MODES = ['all', 'specific', 'rotation'] as const;
export type AssignmentMode = (typeof ASSIGNMENT_MODES)[number];

export interface Chore extends ChoreSchedule {
  id: string;
  title: string;
  description: string;
  emoji: string;
  rewardCents: number;
  assignmentMode: AssignmentMode;
  /** Child ids, in turn order for `rotation`. Empty for `all`. */
  assignees: string[];
  maxClaims: number;
  archived: boolean;
  createdAt: Timestamp;
}

/** Identifies one day of a chore. */
export interface OccurrenceKey {
  choreId: string;
  occurrenceDate: LocalDate;
}

export const CLAIM_STATES = ['claimed', 'invoiced', 'approved', 'rejected', 'cancelled'] as const;
export type ClaimState = (typeof CLAIM_STATES)[number];

export interface Claim extends OccurrenceKey {
  id: string;
  childId: string;
  state: ClaimState;
  invoiceNote: string;
  rejectReason: string;
  /** The reward when the latest invoice was sent. */
  invoicedAmountCents: number | null;
  invoicedAt: Timestamp | null;
  decidedAt: Timestamp | null;
  transactionId: string | null;
}

export const GOAL_STATES = ['saving', 'requested', 'declined', 'purchased'] as const;
export type GoalState = (typeof GOAL_STATES)[number];

export interface Goal {
  id: string;
  childId: string;
  name: string;
  emoji: string;
  priceCents: number;
  state: GoalState;
  declineReason: string;
  /** The withdrawal that paid for a purchased goal. */
  transactionId: string | null;
  createdAt: Timestamp;
}

/** Every stored row of a family. */
export interface FamilyTables {
  family: Family;
  children: Child[];
  chores: Chore[];
  skippedOccurrences: OccurrenceKey[];
  claims: Claim[];
  transactions: Transaction[];
  snapshots: DailySnapshot[];
  goals: Goal[];
}

// This directory restates the product rules without the app's logic, so it imports only types from src.

import type { ErrorCode } from '@/domain/errors';
import type {
  AllowanceFrequency,
  AssignmentMode,
  ClaimState,
  GoalState,
  Recurrence,
  TransactionType,
} from '@/domain/types';

import type { EpochDay } from './calendar';

export interface ModelEntry {
  type: TransactionType;
  amountCents: bigint;
  day: EpochDay;
  isVoidable: boolean;
}

export interface ChildTerms {
  annualRateBasisPoints: number;
  allowanceFreq: AllowanceFrequency;
  allowanceAmountCents: number;
  allowanceDay: number;
}

export interface ModelChild extends ChildTerms {
  id: string;
  balanceCents: bigint;
  interestRemainderMicro: bigint;
  lastAllowanceDay: EpochDay;
  skippedAllowanceCount: number;
  skippedAllowanceCents: bigint;
  /** In posting order. */
  entries: ModelEntry[];
}

export interface ChoreTerms {
  rewardCents: number;
  assignmentMode: AssignmentMode;
  assignees: string[];
  startDay: EpochDay;
  recurrence: Recurrence;
  weekdays: number[];
  maxClaims: number;
}

export interface ModelChore extends ChoreTerms {
  id: string;
  archived: boolean;
  skippedDays: Set<EpochDay>;
}

export interface ClaimKey {
  childId: string;
  choreId: string;
  day: EpochDay;
}

export interface ModelClaim extends ClaimKey {
  id: string;
  state: ClaimState;
  /** 0 until the first invoice. */
  invoicedAmountCents: number;
}

export interface ModelGoal {
  id: string;
  childId: string;
  priceCents: number;
  state: GoalState;
}

export interface Model {
  today: EpochDay;
  lastAccrualDay: EpochDay;
  children: ModelChild[];
  chores: ModelChore[];
  claims: ModelClaim[];
  goals: ModelGoal[];
  /** The model at the time of the latest export. */
  exportedModel: Model | null;
}

export function createModel(today: EpochDay): Model {
  return { today, lastAccrualDay: today - 1, children: [], chores: [], claims: [], goals: [], exportedModel: null };
}

/** The model's prediction that the app refuses a call with `code`. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(`refused with code ${code}`);
    this.code = code;
  }
}

export function assertRule(isSatisfied: boolean, code: ErrorCode): asserts isSatisfied {
  if (!isSatisfied) {
    throw new Refusal(code);
  }
}

export function getRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  assertRule(row !== undefined, 'not_found');
  return row;
}

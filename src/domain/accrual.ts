import { type Account, creditAccount, creditDailyInterest } from './account';
import { listAllowanceOffsets } from './allowance';
import { addLocalDays, countDaysBetween, getEarlierDate, listDates } from './dates';
import type { AllowanceSchedule, LocalDate } from './types';

export const MAX_CATCH_UP_PAYMENTS = 24;

export interface AccrualInput extends Account, AllowanceSchedule {
  annualRateBasisPoints: number;
  lastAllowanceDate: LocalDate;
  lastAccrualDate: LocalDate;
  today: LocalDate;
}

interface AccrualPosting {
  type: 'allowance' | 'interest';
  amountCents: number;
  occurredOn: LocalDate;
}

interface AccrualResult extends Account {
  postings: AccrualPosting[];
  closingBalances: { date: LocalDate; balanceCents: number }[];
  skippedAllowanceCount: number;
}

/** Returns the latest day on which accrual ran. Its allowance is settled; its interest is not. */
export function getLastProcessedDate(lastAccrualDate: LocalDate): LocalDate {
  return addLocalDays(lastAccrualDate, 1);
}

/** A day's interest is processed only after that day ends, so a correct clock is always past `lastAccrualDate`. */
export function isClockBehind(lastAccrualDate: LocalDate, today: LocalDate): boolean {
  return today <= lastAccrualDate;
}

/**
 * Processes each pending day in order: its allowance, then interest on its closing balance. Today gets only its
 * allowance. A single pass makes the result independent of how often it runs.
 */
export function calculateAccrual(input: AccrualInput): AccrualResult {
  const { lastAccrualDate, lastAllowanceDate, today } = input;
  const account: Account = { balanceCents: input.balanceCents, interestRemainderMicro: input.interestRemainderMicro };
  if (isClockBehind(lastAccrualDate, today)) {
    return { ...account, postings: [], closingBalances: [], skippedAllowanceCount: 0 };
  }

  const dueOffsets = listAllowanceOffsets(input, lastAllowanceDate, countDaysBetween(lastAllowanceDate, today));
  const paidOffsets = dueOffsets.slice(-MAX_CATCH_UP_PAYMENTS);
  const allowanceDates = new Set(paidOffsets.map((offset) => addLocalDays(lastAllowanceDate, offset)));

  const postings: AccrualPosting[] = [];
  const closingBalances: AccrualResult['closingBalances'] = [];
  const fromDate = addLocalDays(getEarlierDate(lastAccrualDate, lastAllowanceDate), 1);
  for (const date of listDates({ fromDate, toDate: today })) {
    if (allowanceDates.has(date)) {
      const amountCents = creditAccount(account, input.allowanceAmountCents);
      postings.push({ type: 'allowance', amountCents, occurredOn: date });
    }
    if (date > lastAccrualDate && date < today) {
      const amountCents = creditDailyInterest(account, input.annualRateBasisPoints);
      postings.push({ type: 'interest', amountCents, occurredOn: date });
      closingBalances.push({ date, balanceCents: account.balanceCents });
    }
  }

  return {
    ...account,
    postings: postings.filter((posting) => posting.amountCents > 0),
    closingBalances,
    skippedAllowanceCount: dueOffsets.length - paidOffsets.length,
  };
}

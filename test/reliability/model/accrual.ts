import { type EpochDay, getDayOfMonth, getWeekday, listDays } from './calendar';
import type { Model, ModelChild } from './state';

export const MAX_BALANCE_CENTS = 9_999_999_999n;
const MAX_CATCH_UP_PAYMENTS = 24;
const MICRO_PER_CENT = 1_000_000n;

export function isAllowanceDue({ allowanceFreq, allowanceDay }: ModelChild, day: EpochDay): boolean {
  return (
    (allowanceFreq === 'weekly' && getWeekday(day) === allowanceDay) ||
    (allowanceFreq === 'monthly' && getDayOfMonth(day) === allowanceDay)
  );
}

function creditUpToMaximum(child: ModelChild, type: 'allowance' | 'interest', dueCents: bigint, day: EpochDay): void {
  const capacityCents = MAX_BALANCE_CENTS - child.balanceCents;
  const amountCents = dueCents < capacityCents ? dueCents : capacityCents;
  if (amountCents > 0n) {
    child.balanceCents += amountCents;
    child.entries.push({ type, amountCents, day, isVoidable: false });
  }
}

function creditInterest(child: ModelChild, day: EpochDay): void {
  const earnedMicro = (child.balanceCents * MICRO_PER_CENT * BigInt(child.annualRateBasisPoints)) / (10_000n * 365n);
  const totalMicro = child.interestRemainderMicro + earnedMicro;
  child.interestRemainderMicro = totalMicro % MICRO_PER_CENT;
  creditUpToMaximum(child, 'interest', totalMicro / MICRO_PER_CENT, day);
}

function accrueChild({ today, lastAccrualDay }: Model, child: ModelChild): void {
  const allowanceCents = BigInt(child.allowanceAmountCents);
  const dueDays = listDays(child.lastAllowanceDay + 1, today).filter((day) => isAllowanceDue(child, day));
  while (dueDays.length > MAX_CATCH_UP_PAYMENTS) {
    dueDays.shift();
    child.skippedAllowanceCount += 1;
    child.skippedAllowanceCents += allowanceCents;
  }

  for (const day of listDays(Math.min(lastAccrualDay, child.lastAllowanceDay) + 1, today)) {
    if (dueDays.includes(day)) {
      creditUpToMaximum(child, 'allowance', allowanceCents, day);
    }
    if (day > lastAccrualDay && day < today) {
      creditInterest(child, day);
    }
  }
  child.lastAllowanceDay = Math.max(child.lastAllowanceDay, today);
}

export function runAccrual(model: Model): void {
  if (model.today <= model.lastAccrualDay) {
    return;
  }
  model.children.forEach((child) => accrueChild(model, child));
  model.lastAccrualDay = model.today - 1;
}

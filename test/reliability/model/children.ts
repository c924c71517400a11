import { runAccrual } from './accrual';
import { recordDeposit } from './ledger';
import { assertRule, type ChildTerms, getRow, type Model } from './state';

const MAX_RATE_BASIS_POINTS = 10_000;

function assertValidTerms(terms: ChildTerms): void {
  assertRule(terms.annualRateBasisPoints <= MAX_RATE_BASIS_POINTS, 'invalid_input');
  assertRule(terms.allowanceFreq === 'none' || terms.allowanceAmountCents > 0, 'invalid_input');
}

export function createChild(model: Model, id: string, terms: ChildTerms, startingBalanceCents: number): void {
  assertValidTerms(terms);
  runAccrual(model);
  model.children.push({
    ...terms,
    id,
    balanceCents: 0n,
    interestRemainderMicro: 0n,
    lastAllowanceDay: Math.max(model.today, model.lastAccrualDay + 1),
    skippedAllowanceCount: 0,
    skippedAllowanceCents: 0n,
    entries: [],
  });
  if (startingBalanceCents !== 0) {
    recordDeposit(model, id, startingBalanceCents);
  }
}

export function updateChild(model: Model, childId: string, terms: ChildTerms): void {
  runAccrual(model);
  const child = getRow(model.children, childId);
  assertValidTerms(terms);
  const isScheduleChanged =
    terms.allowanceFreq !== child.allowanceFreq ||
    terms.allowanceDay !== child.allowanceDay ||
    terms.allowanceAmountCents !== child.allowanceAmountCents;
  if (isScheduleChanged) {
    child.lastAllowanceDay = Math.max(child.lastAllowanceDay, model.today);
  }
  Object.assign(child, terms);
}

export function deleteChild(model: Model, childId: string): void {
  runAccrual(model);
  model.children = model.children.filter((child) => child.id !== childId);
  model.claims = model.claims.filter((claim) => claim.childId !== childId);
  model.goals = model.goals.filter((goal) => goal.childId !== childId);
  for (const chore of model.chores) {
    chore.assignees = chore.assignees.filter((assignee) => assignee !== childId);
  }
}

export function dismissSkippedAllowances(model: Model, childId: string): void {
  const child = getRow(model.children, childId);
  child.skippedAllowanceCount = 0;
  child.skippedAllowanceCents = 0n;
}

export function recordChildVisit(model: Model, childId: string): void {
  runAccrual(model);
  getRow(model.children, childId);
}

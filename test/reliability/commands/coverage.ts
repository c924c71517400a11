import { MAX_BALANCE_CENTS } from '../model/accrual';
import type { Model } from '../model/state';

function hasReachedMaximum({ children }: Model, entryType: string): boolean {
  return children.some((child) => child.balanceCents === MAX_BALANCE_CENTS && child.entries.at(-1)?.type === entryType);
}

/** States that only a particular sequence of commands reaches. */
export const STATE_PREDICATES: Record<string, (model: Model) => boolean> = {
  'allowance skipped by the catch-up limit': (model) => model.children.some((child) => child.skippedAllowanceCount > 0),
  'maximum balance by deposit': (model) => hasReachedMaximum(model, 'deposit'),
  'maximum balance by interest': (model) => hasReachedMaximum(model, 'interest'),
  'maximum balance by allowance': (model) => hasReachedMaximum(model, 'allowance'),
  'clock behind': (model) => model.today <= model.lastAccrualDay,
  'accrual pending': (model) => model.today > model.lastAccrualDay + 1,
  'unassigned chore': (model) =>
    model.chores.some((chore) => chore.assignmentMode !== 'all' && chore.assignees.length === 0),
};

/** Counts the executed steps by label: `step`, an accepted command's name, a refusal code or a state. */
export type Coverage = Map<string, number>;

export function recordStep(coverage: Coverage, outcomeLabel: string, model: Model): void {
  const stateLabels = Object.entries(STATE_PREDICATES)
    .filter(([, isReached]) => isReached(model))
    .map(([label]) => label);
  for (const label of ['step', outcomeLabel, ...stateLabels]) {
    coverage.set(label, (coverage.get(label) ?? 0) + 1);
  }
}

import fc from 'fast-check';

import { restoreOccurrence, setChoreArchived, skipOccurrence, updateChore } from '@/services/chores';

import { defineCommand, NO_INPUT } from './defineCommand';
import { selectChoreId, selectItem, type Selector } from './targets';
import { addChore } from '../../builders';
import { type EpochDay, formatDay, listDays } from '../model/calendar';
import * as rules from '../model/chores';
import { type ChoreTerms, getRow, type Model, type ModelChore } from '../model/state';

/** Chore terms relative to the day and the children at the time that the command runs. */
interface RelativeTerms extends Omit<ChoreTerms, 'startDay' | 'assignees'> {
  startDayOffset: number;
  assigneeIndexes: number[];
}

const rewardCentsArbitrary = fc.oneof(
  { weight: 9, arbitrary: fc.integer({ min: 1, max: 2000 }) },
  { weight: 1, arbitrary: fc.constantFrom(0, rules.MAX_REWARD_CENTS, rules.MAX_REWARD_CENTS + 1) },
);

const termsArbitrary = fc.record<RelativeTerms>({
  rewardCents: rewardCentsArbitrary,
  assignmentMode: fc.constantFrom('all', 'specific', 'rotation'),
  assigneeIndexes: fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
  startDayOffset: fc.oneof(fc.integer({ min: -4, max: 8 }), fc.integer({ min: -65, max: 0 })),
  recurrence: fc.constantFrom('none', 'daily', 'weekly', 'biweekly', 'monthly'),
  weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  maxClaims: fc.integer({ min: 1, max: 2 }),
});

function resolveTerms(model: Model, { startDayOffset, assigneeIndexes, ...terms }: RelativeTerms): ChoreTerms {
  const assignees = assigneeIndexes.flatMap((index) => model.children[index]?.id ?? []);
  return { ...terms, assignees, startDay: model.today + startDayOffset };
}

function toChoreInput({ startDay, ...terms }: ChoreTerms) {
  return { ...terms, startDate: formatDay(startDay) };
}

export function toOccurrenceKey({ choreId, day }: { choreId: string; day: EpochDay }) {
  return { choreId, occurrenceDate: formatDay(day) };
}

/** Selects a chore and a day within the claim window or one day outside it. */
export function selectOccurrence(
  model: Model,
  selector: Selector,
  isEligible: (chore: ModelChore, day: EpochDay) => boolean,
) {
  const days = listDays(model.today - 4, model.today + 8);
  const occurrences = model.chores.flatMap((chore) => days.map((day) => ({ choreId: chore.id, day })));
  return selectItem(occurrences, selector, ({ choreId, day }) => isEligible(getRow(model.chores, choreId), day));
}

export const CHORE_COMMANDS = [
  defineCommand({
    name: 'createChore',
    weight: 12,
    input: termsArbitrary,
    selectTarget: (model, _, terms) => resolveTerms(model, terms),
    callApp: ({ context }, terms) => addChore(context, toChoreInput(terms)),
    updateModel: (model, terms, _, { choreId }) => rules.createChore(model, choreId, terms),
  }),
  defineCommand({
    name: 'updateChore',
    weight: 4,
    input: termsArbitrary,
    selectTarget: (model, selector, terms) => {
      const choreId = selectChoreId(model, selector);
      return choreId === undefined ? undefined : { choreId, terms: resolveTerms(model, terms) };
    },
    callApp: ({ context }, { choreId, terms }) => updateChore(context, choreId, toChoreInput(terms)),
    updateModel: (model, { choreId, terms }) => rules.updateChore(model, choreId, terms),
  }),
  defineCommand({
    name: 'updateInvoicedReward',
    weight: 8,
    input: fc.record({ rewardCents: rewardCentsArbitrary }),
    selectTarget: (model, selector) =>
      selectItem(model.claims, selector, ({ state }) => state === 'invoiced' || state === 'rejected')?.choreId,
    callApp: ({ context }, choreId, changes) => updateChore(context, choreId, changes),
    updateModel: (model, choreId, changes) => rules.updateChore(model, choreId, changes),
  }),
  defineCommand({
    name: 'moveClaimedChore',
    weight: 3,
    input: fc.integer({ min: -3, max: 7 }),
    selectTarget: (model, selector, dayOffset) => {
      const claim = selectItem(model.claims, selector);
      return claim && { choreId: claim.choreId, startDay: model.today + dayOffset };
    },
    callApp: ({ context }, { choreId, startDay }) =>
      updateChore(context, choreId, { recurrence: 'none', startDate: formatDay(startDay) }),
    updateModel: (model, { choreId, startDay }) => rules.updateChore(model, choreId, { recurrence: 'none', startDay }),
  }),
  defineCommand({
    name: 'setChoreArchived',
    weight: 3,
    input: fc.boolean(),
    selectTarget: selectChoreId,
    callApp: ({ context }, choreId, archived) => setChoreArchived(context, choreId, archived),
    updateModel: (model, choreId, archived) => {
      getRow(model.chores, choreId).archived = archived;
    },
  }),
  defineCommand({
    name: 'skipOccurrence',
    weight: 4,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectOccurrence(model, selector, rules.isScheduled),
    callApp: ({ context }, occurrence) => skipOccurrence(context, toOccurrenceKey(occurrence)),
    updateModel: (model, { choreId, day }) => rules.skipOccurrence(model, choreId, day),
  }),
  defineCommand({
    name: 'restoreOccurrence',
    weight: 2,
    input: NO_INPUT,
    selectTarget: (model, selector) => selectOccurrence(model, selector, (chore, day) => chore.skippedDays.has(day)),
    callApp: ({ context }, occurrence) => restoreOccurrence(context, toOccurrenceKey(occurrence)),
    updateModel: (model, { choreId, day }) => rules.restoreOccurrence(model, choreId, day),
  }),
];

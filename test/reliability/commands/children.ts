import fc from 'fast-check';

import { deleteChild, dismissSkippedAllowances, updateChild } from '@/services/children';
import { recordChildVisit } from '@/services/earnings';

import { amountCentsArbitrary } from './amounts';
import { defineCommand, NO_INPUT } from './defineCommand';
import { selectChildId } from './targets';
import { addChild } from '../../builders';
import * as rules from '../model/children';
import type { ChildTerms } from '../model/state';

/** A low limit makes several commands target the same child. */
const MAX_CHILD_COUNT = 3;

const rateArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.nat(10_000) },
  { weight: 2, arbitrary: fc.constant(0) },
  { weight: 1, arbitrary: fc.constantFrom(10_000, 10_001) },
);

const allowanceArbitrary = fc.oneof(
  fc.constant({ allowanceFreq: 'none', allowanceAmountCents: 0, allowanceDay: 1 }),
  fc.record({ allowanceFreq: fc.constant('weekly'), allowanceAmountCents: fc.nat(3000), allowanceDay: fc.nat(6) }),
  fc.record({
    allowanceFreq: fc.constant('monthly'),
    allowanceAmountCents: fc.nat(3000),
    allowanceDay: fc.integer({ min: 1, max: 28 }),
  }),
);

const termsArbitrary = fc
  .tuple(rateArbitrary, allowanceArbitrary)
  .map(([annualRateBasisPoints, allowance]): ChildTerms => ({ annualRateBasisPoints, ...allowance }));

export const CHILD_COMMANDS = [
  defineCommand({
    name: 'createChild',
    weight: 16,
    input: fc.record({ terms: termsArbitrary, startingBalanceCents: fc.oneof(fc.constant(0), amountCentsArbitrary) }),
    selectTarget: (model) => (model.children.length < MAX_CHILD_COUNT ? null : undefined),
    callApp: ({ context }, _, { terms, startingBalanceCents }) => addChild(context, { ...terms, startingBalanceCents }),
    updateModel: (model, _, { terms, startingBalanceCents }, { childId }) =>
      rules.createChild(model, childId, terms, startingBalanceCents),
  }),
  defineCommand({
    name: 'updateChild',
    weight: 6,
    input: termsArbitrary,
    selectTarget: selectChildId,
    callApp: ({ context }, childId, terms) => updateChild(context, childId, terms),
    updateModel: rules.updateChild,
  }),
  defineCommand({
    name: 'deleteChild',
    weight: 3,
    input: NO_INPUT,
    selectTarget: selectChildId,
    callApp: ({ context }, childId) => deleteChild(context, childId),
    updateModel: rules.deleteChild,
  }),
  defineCommand({
    name: 'dismissSkippedAllowances',
    weight: 2,
    input: NO_INPUT,
    selectTarget: selectChildId,
    callApp: ({ context }, childId) => dismissSkippedAllowances(context, childId),
    updateModel: rules.dismissSkippedAllowances,
  }),
  defineCommand({
    name: 'recordChildVisit',
    weight: 2,
    input: NO_INPUT,
    selectTarget: selectChildId,
    callApp: ({ context }, childId) => recordChildVisit(context, childId),
    updateModel: rules.recordChildVisit,
  }),
];

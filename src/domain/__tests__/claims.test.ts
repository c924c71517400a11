import { type Actor, canTransitionClaim } from '../claims';
import { CLAIM_STATES, type ClaimState } from '../types';

it.each<[Actor, ClaimState, ClaimState[]]>([
  ['child', 'claimed', ['invoiced', 'cancelled']],
  ['child', 'invoiced', []],
  ['child', 'rejected', ['invoiced']],
  ['child', 'approved', []],
  ['child', 'cancelled', []],
  ['parent', 'claimed', ['invoiced', 'cancelled']],
  ['parent', 'invoiced', ['approved', 'rejected']],
  ['parent', 'rejected', ['invoiced', 'cancelled']],
  ['parent', 'approved', []],
  ['parent', 'cancelled', []],
])('lets a %s change state %s to exactly %j', (actor, fromState, expectedStates) => {
  expect(CLAIM_STATES.filter((toState) => canTransitionClaim(fromState, toState, actor))).toEqual(expectedStates);
});

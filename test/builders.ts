import type { NewChild } from '@/domain/schemas/child';
import type { ChoreInput } from '@/domain/schemas/chore';
import { createChild } from '@/services/children';
import { createChore } from '@/services/chores';
import { claimChore, submitInvoice } from '@/services/claims';
import { createServiceContext, getToday, type ServiceContext } from '@/services/context';
import { createFamily } from '@/services/family';

import { createTestPlatform, type TestPlatformOptions } from './fakes/platform';

export const TEST_PIN = '2580';

/** Completes first run through the real services. The clock starts at noon on Monday 4 January 2027. */
export async function createTestFamily(options?: TestPlatformOptions) {
  const platform = createTestPlatform(options);
  const context = createServiceContext(platform);
  await createFamily(context, { name: 'The Riveras', currencySymbol: '$', weekStart: 0 }, TEST_PIN);
  return { platform, context, clock: platform.clock };
}

/** Adds Mia, with no balance, interest or allowance unless overridden. Returns the child's id. */
export function addChild(context: ServiceContext, overrides: Partial<NewChild> = {}) {
  return createChild(context, {
    name: 'Mia',
    avatar: '🦊',
    color: '#E8458B',
    annualRateBasisPoints: 0,
    allowanceFreq: 'none',
    allowanceAmountCents: 0,
    allowanceDay: 1,
    startingBalanceCents: 0,
    ...overrides,
  });
}

/** Adds a 2.50 chore for today that any child can claim once, unless overridden. Returns the chore's id. */
export function addChore(context: ServiceContext, overrides: Partial<ChoreInput> = {}) {
  return createChore(context, {
    title: 'Walk the dog',
    description: '',
    emoji: '🐕',
    rewardCents: 250,
    assignmentMode: 'all',
    assignees: [],
    startDate: getToday(context),
    recurrence: 'none',
    weekdays: [],
    maxClaims: 1,
    ...overrides,
  });
}

/** Adds a chore and claims today's occurrence. */
export function addClaim(context: ServiceContext, childId: string, choreOverrides?: Partial<ChoreInput>) {
  const choreId = addChore(context, choreOverrides);
  const claimId = claimChore(context, childId, { choreId, occurrenceDate: getToday(context) });
  return { choreId, claimId };
}

/** Adds a chore, claims today's occurrence and sends its invoice. */
export function addInvoice(context: ServiceContext, childId: string, choreOverrides?: Partial<ChoreInput>) {
  const { choreId, claimId } = addClaim(context, childId, choreOverrides);
  submitInvoice(context, claimId, '');
  return { choreId, claimId };
}

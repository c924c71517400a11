import fc from 'fast-check';

import type { ErrorCode } from '@/domain/errors';
import { createServiceContext } from '@/services/context';
import { createFamily } from '@/services/family';

import { TEST_FAMILY, TEST_PIN } from '../builders';
import { createTestPlatform } from '../fakes/platform';
import { CHILD_COMMANDS } from './commands/children';
import { CHORE_COMMANDS } from './commands/chores';
import { CLAIM_COMMANDS } from './commands/claims';
import { type Coverage, STATE_PREDICATES } from './commands/coverage';
import { DEVICE_COMMANDS } from './commands/device';
import { FAMILY_COMMANDS } from './commands/family';
import { GOAL_COMMANDS } from './commands/goals';
import { LEDGER_COMMANDS } from './commands/ledger';
import { formatDay, parseDay } from './model/calendar';
import { createModel } from './model/state';
import { getRunParameters, PROPERTY_TIMEOUT_MS } from './runParameters';

const COMMANDS = [
  CHILD_COMMANDS,
  LEDGER_COMMANDS,
  CHORE_COMMANDS,
  CLAIM_COMMANDS,
  GOAL_COMMANDS,
  DEVICE_COMMANDS,
  FAMILY_COMMANDS,
].flat();

const REFUSAL_CODES: ErrorCode[] = [
  'invalid_input',
  'not_found',
  'family_exists',
  'insufficient_balance',
  'balance_limit',
  'not_voidable',
  'invalid_transition',
  'not_scheduled',
  'not_assigned',
  'outside_claim_window',
  'already_claimed',
  'claim_limit',
  'goal_limit',
];

const commandArbitrary = fc.oneof(...COMMANDS.map(({ weight, arbitrary }) => ({ weight, arbitrary })));
const sequenceArbitrary = fc.noBias(fc.commands([commandArbitrary], { maxCommands: 400, size: 'max' }));
const firstDayArbitrary = fc.noBias(fc.integer({ min: parseDay('2027-01-01'), max: parseDay('2028-12-31') }));

describe('random sequences of use cases, clock changes, restarts and backups', () => {
  const coverage: Coverage = new Map();

  it(
    'keep the ledger valid and equal to the model after every step',
    async () => {
      const property = fc.asyncProperty(firstDayArbitrary, sequenceArbitrary, async (firstDay, sequence) => {
        const platform = createTestPlatform({ now: new Date(`${formatDay(firstDay)}T12:00:00`) });
        const context = createServiceContext(platform);
        await createFamily(context, TEST_FAMILY, TEST_PIN);

        await fc.asyncModelRun(
          () => ({ model: createModel(firstDay), real: { platform, context, coverage } }),
          sequence,
        );
      });

      await fc.assert(property, getRunParameters(25));

      if (process.env.RELIABILITY_RUNS) {
        console.info('Executed steps by label:', Object.fromEntries(coverage));
      }
      // The property would also hold if most commands were skipped, so every outcome must have occurred.
      const expectedLabels = [...COMMANDS.map(({ name }) => name), ...REFUSAL_CODES, ...Object.keys(STATE_PREDICATES)];
      expect(expectedLabels.filter((label) => !coverage.has(label))).toEqual([]);
    },
    PROPERTY_TIMEOUT_MS,
  );
});

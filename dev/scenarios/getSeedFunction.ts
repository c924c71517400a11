import type { Platform } from '@/platform/types';

import { seedDemoFamily } from './demoFamily';
import { seedExtremeFamily } from './extremeFamily';
import { seedFirstDay, seedNotices } from './smallFamilies';
import { startScenario } from './startScenario';

type SeedFunction = (platform: Platform) => Promise<unknown>;

const DEFAULT_SCENARIO_NAME = 'family';

/** `?demo=<name>` runs the named function on an empty database. */
const SEED_FUNCTIONS = new Map<string, SeedFunction>([
  [DEFAULT_SCENARIO_NAME, seedDemoFamily],
  ['no-children', startScenario],
  ['first-day', seedFirstDay],
  ['notices', seedNotices],
  ['extreme', seedExtremeFamily],
]);

/** An empty `scenarioName`, as in `?demo`, selects the default scenario. */
export function getSeedFunction(scenarioName: string): SeedFunction {
  const seedFunction = SEED_FUNCTIONS.get(scenarioName || DEFAULT_SCENARIO_NAME);
  if (!seedFunction) {
    throw new Error(
      `Unknown scenarioName "${scenarioName}"; expected one of: ${[...SEED_FUNCTIONS.keys()].join(', ')}`,
    );
  }
  return seedFunction;
}

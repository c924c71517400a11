import { subDays } from 'date-fns/subDays';

import type { NewFamily } from '@/domain/schemas/family';
import type { Platform } from '@/platform/types';
import { createServiceContext, type ServiceContext } from '@/services/context';
import { createFamily } from '@/services/family';

import { DEMO_PIN } from '../demoPin';

interface Scenario {
  context: ServiceContext;
  /** Sets the clock of `context` relative to the platform's clock. */
  setDaysAgo: (dayCount: number) => void;
}

/** Completes first run `initialDaysAgo` days before the platform's current time. */
export async function startScenario(
  platform: Platform,
  initialDaysAgo = 0,
  overrides: Partial<NewFamily> = {},
): Promise<Scenario> {
  let daysAgo = initialDaysAgo;
  const clock = { getNow: (): Date => subDays(platform.clock.getNow(), daysAgo) };
  const context = createServiceContext({ ...platform, clock });
  await createFamily(context, { name: 'The Riveras', currencySymbol: '$', weekStart: 0, ...overrides }, DEMO_PIN);

  return {
    context,
    setDaysAgo: (dayCount) => {
      daysAgo = dayCount;
    },
  };
}

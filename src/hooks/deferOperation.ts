import type { ServiceContext } from '@/services/context';

import type { ServiceOperation } from './useServiceMutation';

const RENDER_DELAY_MS = 50;

/** Delays an `operation` that can block the JavaScript thread for seconds, so that its busy state is drawn first. */
export function deferOperation<Args extends unknown[], Result>(
  operation: ServiceOperation<Args, Result>,
): (context: ServiceContext, ...args: Args) => Promise<Result> {
  return async (context, ...args) => {
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    return operation(context, ...args);
  };
}

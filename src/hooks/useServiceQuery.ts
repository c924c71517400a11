import { useQuery } from '@tanstack/react-query';

import type { ServiceContext } from '@/services/context';

import { useRuntime } from './useRuntime';

const functionIds = new Map<unknown, number>();

/** Release builds minify function names, so a name cannot serve as a query key. */
function getFunctionId(read: unknown): number {
  const id = functionIds.get(read) ?? functionIds.size;
  functionIds.set(read, id);
  return id;
}

/**
 * Returns the result of the service function `read`, and reads again after every write. The first read runs during
 * the render, so a screen never shows a loading state.
 */
export function useServiceQuery<Args extends unknown[], Result>(
  read: (context: ServiceContext, ...args: Args) => Result,
  ...args: Args
): Result {
  const { serviceContext } = useRuntime();
  const readResult = (): Result => read(serviceContext, ...args);
  const query = useQuery({ queryKey: [getFunctionId(read), ...args], queryFn: readResult, initialData: readResult });
  return query.data as Result;
}

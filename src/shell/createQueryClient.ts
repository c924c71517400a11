import { MutationCache, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/domain/errors';

/**
 * Short, because a mutation's arguments can be a PIN or a whole backup. Not 0, because React Query polls at this
 * interval for as long as a mutation outlives its screen.
 */
const MUTATION_GC_TIME_MS = 1000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // A refused write also invalidates, because it often means that the screen was stale.
    mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // A screen that opens reads the database, so it never starts from a cached result.
        gcTime: 0,
        // A screen whose row was just deleted keeps its last result while it closes.
        throwOnError: (error) => !hasErrorCode(error, 'not_found'),
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
  return queryClient;
}

import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { PinStatus } from '@/domain/pin';
import type { ServiceContext } from '@/services/context';
import { getPinStatus } from '@/services/pin';

import { useRuntime } from './useRuntime';

const COUNTDOWN_INTERVAL_MS = 500;

function getQueryOptions(context: ServiceContext): UseQueryOptions<PinStatus | null> {
  return { queryKey: ['pinStatus'], queryFn: () => getPinStatus(context), throwOnError: false };
}

/** `data` is `null` when the secure store holds no secret. An unreadable store sets `isError`. */
export function usePinStatus(): UseQueryResult<PinStatus | null> {
  const { serviceContext } = useRuntime();
  return useQuery({
    ...getQueryOptions(serviceContext),
    refetchOnMount: 'always',
    refetchInterval: (query) => (query.state.data?.remainingLockoutMs ? COUNTDOWN_INTERVAL_MS : false),
  });
}

/** Returns `undefined` until the secure store has been read. An unreadable secret does not count as missing. */
export function useIsPinMissing(): boolean | undefined {
  const { serviceContext } = useRuntime();
  const { data: status, isFetched } = useQuery(getQueryOptions(serviceContext));
  return isFetched ? status === null : undefined;
}

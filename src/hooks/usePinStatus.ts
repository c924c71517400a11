import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PinStatus } from '@/domain/pin';
import { getPinStatus } from '@/services/pin';

import { useRuntime } from './useRuntime';

const COUNTDOWN_INTERVAL_MS = 500;

/** `data` is `null` when the secure store holds no secret. An unreadable store sets `isError`. */
export function usePinStatus(): UseQueryResult<PinStatus | null> {
  const { serviceContext } = useRuntime();
  return useQuery({
    queryKey: ['pinStatus'],
    queryFn: () => getPinStatus(serviceContext),
    throwOnError: false,
    refetchInterval: (query) => (query.state.data?.remainingLockoutMs ? COUNTDOWN_INTERVAL_MS : false),
  });
}

/** Returns `undefined` until the secure store has been read. An unreadable secret does not count as missing. */
export function useIsPinMissing(): boolean | undefined {
  const { serviceContext } = useRuntime();
  const query = useQuery({
    queryKey: ['isPinMissing'],
    queryFn: async () => (await getPinStatus(serviceContext)) === null,
    throwOnError: false,
  });
  return query.isFetched ? query.data === true : undefined;
}

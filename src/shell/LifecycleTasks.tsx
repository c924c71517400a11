import { useEffect } from 'react';

import type { LocalDate } from '@/domain/types';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useRuntime } from '@/hooks/useRuntime';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useToday } from '@/hooks/useToday';
import { runAccrual } from '@/services/accrual';
import { getToday } from '@/services/context';

import { useClockCheck } from './useClockCheck';

/** Runs accrual on launch, on return to the foreground, at midnight, and when an import changes `lastAccrualDate`. */
function useAccrualSchedule(lastAccrualDate: LocalDate | undefined): void {
  const { serviceContext } = useRuntime();
  const displayedDate = useToday();
  const { mutate: startAccrual } = useServiceMutation(runAccrual);

  useEffect(() => startAccrual(), [startAccrual, displayedDate, lastAccrualDate]);
  useAppStateListener('active', startAccrual);
  useClockCheck(() => {
    if (getToday(serviceContext) !== displayedDate) {
      startAccrual();
    }
  });
}

/** A share target can read its file long after the sheet closes, so cached files are deleted on the next launch. */
function useCacheCleanup(): void {
  const { files } = useRuntime().serviceContext;
  useEffect(() => files.deleteCachedFiles(), [files]);
}

export function LifecycleTasks({ lastAccrualDate }: { lastAccrualDate: LocalDate | undefined }): null {
  useAccrualSchedule(lastAccrualDate);
  useCacheCleanup();
  return null;
}

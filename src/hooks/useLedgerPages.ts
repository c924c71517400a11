import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { YearMonth } from '@/domain/types';
import { getLedgerPage, type LedgerPage } from '@/services/ledger';

import { useRuntime } from './useRuntime';

interface LedgerPages {
  /** The loaded months that have transactions, newest first. */
  pages: LedgerPage[];
  loadOlderMonth: () => void;
}

export function useLedgerPages(childId: string): LedgerPages {
  const { serviceContext } = useRuntime();
  const { data, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['ledger', childId],
    queryFn: ({ pageParam }) => getLedgerPage(serviceContext, childId, pageParam),
    initialPageParam: null as YearMonth | null,
    getNextPageParam: (page) => page.olderMonth,
    initialData: () => ({ pages: [getLedgerPage(serviceContext, childId, null)], pageParams: [null] }),
  });
  const [oldestRequestedMonth, setOldestRequestedMonth] = useState(data.pages[0]?.month);
  const olderMonth = data.pages.at(-1)?.olderMonth;

  // Also runs after a write that starts a new month: a refetch keeps the page count, so it drops the oldest page.
  useEffect(() => {
    if (!isFetching && olderMonth && oldestRequestedMonth && olderMonth >= oldestRequestedMonth) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, isFetching, olderMonth, oldestRequestedMonth]);

  return {
    pages: data.pages.filter((page) => page.items.length > 0),
    loadOlderMonth: () => setOldestRequestedMonth(olderMonth ?? oldestRequestedMonth),
  };
}

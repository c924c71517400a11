import { useInfiniteQuery } from '@tanstack/react-query';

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
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['ledger', childId],
    queryFn: ({ pageParam }) => getLedgerPage(serviceContext, childId, pageParam),
    initialPageParam: null as YearMonth | null,
    getNextPageParam: (page) => page.olderMonth,
    initialData: () => ({ pages: [getLedgerPage(serviceContext, childId, null)], pageParams: [null] }),
  });

  return {
    pages: data.pages.filter((page) => page.items.length > 0),
    loadOlderMonth: () => {
      if (hasNextPage) {
        // Cancelling the refetch that follows a write would keep the pages from before that write.
        void fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { LocalDate } from '@/domain/types';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useToday } from '@/hooks/useToday';
import { recordChildVisit } from '@/services/earnings';

/** Opens the summary of what came in since the last visit. A new day on a profile left open counts as a visit. */
export function useEarningsSummary(childId: string): void {
  const navigation = useNavigation();
  const today = useToday();
  const visitDateRef = useRef<LocalDate | null>(null);

  const { mutate: recordVisit } = useServiceMutation(recordChildVisit, {
    onSuccess: (summary) => {
      // A mutation outlives its screen, and the sheet must not open over another one.
      if (summary && navigation.isFocused()) {
        navigation.navigate('EarningsSummary', { summary });
      }
    },
  });

  useFocusEffect(
    useCallback(() => {
      if (visitDateRef.current !== today) {
        visitDateRef.current = today;
        recordVisit(childId);
      }
    }, [childId, recordVisit, today]),
  );
}

import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/getErrorMessage';
import type { ServiceContext } from '@/services/context';

import { useFormatters } from './useFormatters';
import { useRuntime } from './useRuntime';
import { useShowToast } from './useShowToast';

export type ServiceOperation<Args extends unknown[], Result> = (
  context: ServiceContext,
  ...args: Args
) => Result | Promise<Result>;

export interface MutationOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** With `inline`, the caller shows `errorMessage`. A sheet must, because a toast renders beneath it. */
  errorDisplay?: 'toast' | 'inline';
  /** Ignores every call after the first success. */
  once?: boolean;
}

export interface ServiceMutation<Args extends unknown[]> {
  /** Does nothing while an earlier call is running. */
  mutate: (...args: Args) => void;
  isPending: boolean;
  errorMessage: string | undefined;
}

export function useServiceMutation<Args extends unknown[], Result>(
  operation: ServiceOperation<Args, Result>,
  { onSuccess, errorDisplay = 'toast', once = false }: MutationOptions<NoInfer<Result>> = {},
): ServiceMutation<Args> {
  const { t } = useTranslation();
  const { serviceContext } = useRuntime();
  const formatters = useFormatters();
  const showToast = useShowToast();
  // A ref, because a second tap can arrive before the next render.
  const isBlockedRef = useRef(false);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (args: Args) => operation(serviceContext, ...args),
    onSuccess: (result) => {
      isBlockedRef.current = once;
      onSuccess?.(result);
    },
    onError: (failure) => {
      isBlockedRef.current = false;
      if (errorDisplay === 'toast') {
        showToast(getErrorMessage(failure, t, formatters), 'danger');
      }
    },
  });

  const mutateUnlessBlocked = useCallback(
    (...args: Args) => {
      if (!isBlockedRef.current) {
        isBlockedRef.current = true;
        mutate(args);
      }
    },
    [mutate],
  );

  return {
    mutate: mutateUnlessBlocked,
    isPending,
    errorMessage: error ? getErrorMessage(error, t, formatters) : undefined,
  };
}

/** For a form, sheet or dialog that closes on success: a double tap writes once, and a failure is shown inline. */
export function useSubmitMutation<Args extends unknown[]>(
  operation: ServiceOperation<Args, unknown>,
  onSuccess?: () => void,
): ServiceMutation<Args> {
  return useServiceMutation(operation, { onSuccess, errorDisplay: 'inline', once: true });
}

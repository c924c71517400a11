import { deferOperation } from './deferOperation';
import { useParentSession } from './useParentSession';
import {
  type MutationOptions,
  type ServiceMutation,
  type ServiceOperation,
  useServiceMutation,
} from './useServiceMutation';

/** For an `operation` that opens the share sheet or the file picker, neither of which ends the parent session. */
export function useFileMutation<Args extends unknown[], Result>(
  operation: ServiceOperation<Args, Result>,
  options?: MutationOptions<NoInfer<Result>>,
): ServiceMutation<Args> {
  const { runWithSystemSheet } = useParentSession();
  const deferredOperation = deferOperation(operation);
  return useServiceMutation<Args, Result>(
    (context, ...args) => runWithSystemSheet(() => deferredOperation(context, ...args)),
    options,
  );
}

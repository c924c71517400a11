import { waitUntilIdle } from './appDriver';

/** Keeps the next call of an asynchronous platform method pending until the returned function is called. */
export function suspendNextCall<MethodName extends string>(
  target: Record<NoInfer<MethodName>, (...args: never[]) => Promise<unknown>>,
  methodName: MethodName,
) {
  const originalMethod = target[methodName];
  let resolveSuspension: () => void;
  const suspension = new Promise<void>((resolve) => {
    resolveSuspension = resolve;
  });

  target[methodName] = async (...args) => {
    target[methodName] = originalMethod;
    await suspension;
    return originalMethod(...args);
  };

  return async function resumeCall() {
    resolveSuspension();
    await waitUntilIdle();
  };
}

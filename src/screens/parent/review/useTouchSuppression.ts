import { useCallback, useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** `isSuppressed` stays true for the length of a double tap after `suppressTouches` is called. */
export function useTouchSuppression(): { isSuppressed: boolean; suppressTouches: () => void } {
  const [isSuppressed, setIsSuppressed] = useState(false);
  const suppressTouches = useCallback(() => setIsSuppressed(true), []);

  useEffect(() => {
    if (!isSuppressed) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsSuppressed(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isSuppressed]);

  return { isSuppressed, suppressTouches };
}

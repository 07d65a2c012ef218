import { startTransition, useEffect, useState } from 'react';

const LONGEST_WAIT_MILLISECONDS = 200;

type Cause = object | string;

/**
 * True once the phone has had nothing to do since `cause` last changed, and never for null.
 * What is drawn as a result gives way to taps and keystrokes.
 */
export function useIsIdleSince(cause: Cause | null): boolean {
  const [settled, setSettled] = useState<Cause>();
  useEffect(() => {
    if (cause === null) return;
    const request = requestIdleCallback(() => startTransition(() => setSettled(cause)), {
      timeout: LONGEST_WAIT_MILLISECONDS,
    });
    return () => cancelIdleCallback(request);
  }, [cause]);
  return settled === cause;
}

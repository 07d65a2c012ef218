import { startTransition, useEffect, useState } from 'react';
import { whenIdle } from './whenIdle';

type Cause = object | string;

/**
 * True once the phone has had nothing to do since `cause` last changed, and never for null.
 * What is drawn as a result gives way to taps and keystrokes.
 */
export function useIsIdleSince(cause: Cause | null): boolean {
  const [settled, setSettled] = useState<Cause>();
  useEffect(() => {
    if (cause === null) return;
    return whenIdle(() => startTransition(() => setSettled(cause)));
  }, [cause]);
  return settled === cause;
}

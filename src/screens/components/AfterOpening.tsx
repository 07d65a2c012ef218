import type { ReactNode } from 'react';
import { useIsIdleSince } from '../hooks/useIsIdleSince';

/** Lets a long screen open before its lower part is drawn. */
export function AfterOpening({ children }: { children: ReactNode }) {
  return useIsIdleSince('opening') && children;
}

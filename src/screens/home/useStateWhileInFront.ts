import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppState } from '../../store/hooks';
import type { AppState } from '../../store/state';

/** The slice waits while Home is covered, so that a save elsewhere never sorts or draws it. */
export function useStateWhileInFront<Slice extends object>(
  select: (state: AppState) => Slice,
): Slice {
  const isInFront = useIsFocused();
  const [held, setHeld] = useState<Slice>();
  const slice = useAppState(state => (isInFront || !held ? select(state) : held));
  if (slice !== held) setHeld(slice);
  return slice;
}

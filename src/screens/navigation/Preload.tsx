import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppState } from '../../store/hooks';
import { whenIdle } from '../hooks/whenIdle';
import { useMayPreload } from './Arrival';
import type { Destination, StackNavigation } from './routes';

/**
 * Draws the likeliest next screen out of sight, so that the tap has only to show it.
 * Any change to the store throws that screen away, since a form reads its first values only once.
 */
export function Preload({ destination }: { destination: Destination }) {
  const navigation = useNavigation<StackNavigation>();
  const isInFront = useIsFocused();
  const mayPreload = useMayPreload();
  const appState = useAppState(state => state);

  useEffect(() => {
    if (!isInFront || !mayPreload) return;
    const callOff = whenIdle(() => navigation.preload(...destination));
    return () => {
      callOff();
      dropPreloaded(navigation);
    };
  }, [navigation, isInFront, mayPreload, destination, appState]);

  return null;
}

function dropPreloaded(navigation: StackNavigation) {
  const state = navigation.getState();
  if (state.preloadedRoutes.length === 0) return;
  const without = { ...state, preloadedRoutes: [] };
  navigation.dispatch(CommonActions.reset(without));
}

import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Returns a way to do something at once if it is allowed, or else on coming back from buying. */
export function usePaywall(isAllowed: boolean) {
  const navigation = useNavigation();
  const waiting = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      const action = waiting.current;
      waiting.current = null;
      if (isAllowed) action?.();
    }, [isAllowed]),
  );

  return (action: () => void) => {
    if (isAllowed) return action();
    waiting.current = action;
    navigation.navigate('Paywall');
  };
}

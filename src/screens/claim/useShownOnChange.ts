import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { useScrollToTop } from '../components/Scroller';

/** Returns a ref for a view to scroll to when the value has changed, once its screen is in front. */
export function useShownOnChange(value: string) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const lastShown = useRef(value);
  const isInFront = useIsFocused();
  const scrollToTop = useScrollToTop();

  useEffect(() => {
    if (!isInFront || lastShown.current === value) return;
    lastShown.current = value;
    scrollToTop(view.current);
  }, [isInFront, scrollToTop, value]);

  return view;
}

import { createContext, useContext, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';

type ViewRef = ComponentRef<typeof View>;

const ScrollToTopContext = createContext<(view: ViewRef | null) => void>(() => {});

/** Brings a view to the top of the page, which leaves room for what is under it above the keyboard. */
export function useScrollToTop() {
  return useContext(ScrollToTopContext);
}

export function Scroller({ children }: { children: ReactNode }) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const page = useRef<ViewRef>(null);

  function scrollToTop(view: ViewRef | null) {
    if (!page.current) return;
    view?.measureLayout(page.current, (_left, top) => scroller.current?.scrollTo({ y: top }));
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={page} collapsable={false} style={styles.page}>
        <ScrollToTopContext value={scrollToTop}>{children}</ScrollToTopContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.m, padding: space.l, paddingTop: space.s },
});

import { createContext, useContext, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';

type Measurable = Pick<ComponentRef<typeof View>, 'measureLayout'>;

type Page = {
  scrollToTop(view: Measurable | null): void;
  keepInView(view: Measurable | null): void;
};

const PageContext = createContext<Page>({ scrollToTop() {}, keepInView() {} });

/** Brings a view to the top of the page, which leaves room for what is under it above the keyboard. */
export function useScrollToTop() {
  return useContext(PageContext).scrollToTop;
}

/** Names the view that must stay visible when the keyboard shortens the page. Null lets it go. */
export function useKeepInView() {
  return useContext(PageContext).keepInView;
}

export function Scroller({ children }: { children: ReactNode }) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const page = useRef<ComponentRef<typeof View>>(null);
  const keptInView = useRef<Measurable>(null);
  const scrolledTo = useRef(0);

  function scrollToTop(view: Measurable | null) {
    if (!page.current) return;
    view?.measureLayout(page.current, (_left, top) => scroller.current?.scrollTo({ y: top }));
  }

  function keepInView(view: Measurable | null) {
    keptInView.current = view;
  }

  function revealWithin(visibleHeight: number) {
    if (!page.current) return;
    keptInView.current?.measureLayout(page.current, (_left, top, _width, height) => {
      const y = top + height + space.l - visibleHeight;
      if (y > scrolledTo.current) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => revealWithin(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (scrolledTo.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      style={styles.fill}
    >
      <View ref={page} collapsable={false} style={styles.page}>
        <PageContext value={{ scrollToTop, keepInView }}>{children}</PageContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { gap: space.m, padding: space.l, paddingTop: space.s },
});

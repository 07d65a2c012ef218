import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { stylesFrom } from '../theme/stylesFrom';

type Props = { children: ReactNode; gap?: keyof typeof space };

/** `fill` takes the free space. As a number, it is this stack's share of it. */
export function Stack({ children, gap, fill }: Props & { fill?: true | number }) {
  const share = typeof fill === 'number' ? { flex: fill } : fill && styles.fill;
  return <View style={[styles.stack, share, gap && gaps[gap]]}>{children}</View>;
}

export function Inline({ children, gap = 'm', top }: Props & { top?: boolean }) {
  return <View style={[styles.inline, top && styles.top, gaps[gap]]}>{children}</View>;
}

/** Puts its children at either end, and on separate lines when long words or large text need it. */
export function Spread({ children }: { children: ReactNode }) {
  return <View style={[styles.inline, styles.spread]}>{children}</View>;
}

export function Card({ children, gap = 'm' }: Props) {
  const paint = usePaint();
  return <View style={[styles.card, gaps[gap], paint.ground.card]}>{children}</View>;
}

const gaps = stylesFrom(space, gap => ({ gap }));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { maxWidth: '100%' },
  inline: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  top: { alignItems: 'flex-start' },
  spread: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
    rowGap: space.xs,
  },
  card: { padding: space.l, borderRadius: radius.card },
});

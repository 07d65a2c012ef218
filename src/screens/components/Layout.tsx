import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { radius, space } from '../theme/metrics';

type Props = { children: ReactNode; gap?: keyof typeof space };

/** `fill` takes the free space. As a number, it is this stack's share of it. */
export function Stack({ children, gap, fill }: Props & { fill?: true | number }) {
  const flex = fill === true ? 1 : fill;
  return <View style={[styles.stack, { flex, gap: gap && space[gap] }]}>{children}</View>;
}

export function Inline({ children, gap = 'm', top }: Props & { top?: boolean }) {
  return <View style={[styles.inline, top && styles.top, { gap: space[gap] }]}>{children}</View>;
}

/** Puts its children at either end, and on separate lines when long words or large text need it. */
export function Spread({ children }: { children: ReactNode }) {
  return <View style={[styles.inline, styles.spread]}>{children}</View>;
}

export function Card({ children, gap = 'm' }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.card, { gap: space[gap], backgroundColor: colors.card }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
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

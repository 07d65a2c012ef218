import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors, type ColorName } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';

const NOTCH = 16;

/** `lit` picks out the one thing that matters now. */
export const TICKET_INKS = {
  plain: { ground: 'card', main: 'text', muted: 'muted', lit: 'primary', tear: 'line' },
  hero: { ground: 'hero', main: 'onHero', muted: 'onHeroMuted', lit: 'accent', tear: 'outline' },
  gold: {
    ground: 'accent',
    main: 'onAccent',
    muted: 'onAccent',
    lit: 'onAccent',
    tear: 'onAccent',
  },
  spent: { ground: 'mutedGround', main: 'muted', muted: 'muted', lit: 'muted', tear: 'outline' },
} satisfies Record<string, Record<string, ColorName>>;
export type TicketLook = keyof typeof TICKET_INKS;

type Props = { look: TicketLook; top: ReactNode; children: ReactNode };

/** A card with a tear line. Its children go on the stub. */
export function Slip({ look, top, children }: Props) {
  const colors = useColors();
  const paint = usePaint();
  const ink = TICKET_INKS[look];
  const notch = [styles.notch, paint.ground.background];

  return (
    <View style={[styles.slip, paint.ground[ink.ground]]}>
      <View style={styles.top}>{top}</View>
      <View aria-hidden style={styles.tear}>
        <View style={notch} />
        <Svg height={2} style={styles.perforation}>
          <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors[ink.tear]} strokeDasharray="3 3" />
        </Svg>
        <View style={notch} />
      </View>
      <View style={styles.stub}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slip: { borderRadius: radius.card, overflow: 'hidden' },
  top: { gap: space.s, padding: space.l, paddingBottom: space.xs },
  tear: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill },
  perforation: { flex: 1 },
  stub: { padding: space.l, paddingTop: space.xs },
});

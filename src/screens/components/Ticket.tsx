import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useWords } from '../../store/hooks';
import type { Place } from '../../utils/i18n/place';
import { useColors, type ColorName } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Icon } from './Icon';
import { Text } from './Text';

const NOTCH = 16;

const INKS = {
  plain: { ground: 'card', main: 'text', muted: 'muted', tear: 'line' },
  hero: { ground: 'hero', main: 'onHero', muted: 'onHeroMuted', tear: 'outline' },
} satisfies Record<string, Record<string, ColorName>>;

type Props = {
  places: { from: Place; to: Place };
  caption?: string;
  look?: keyof typeof INKS;
  /** What goes on the stub, below the tear line. */
  children: ReactNode;
};

/** A boarding pass. */
export function Ticket({ places: { from, to }, caption, look = 'plain', children }: Props) {
  const words = useWords();
  const colors = useColors();
  const paint = usePaint();
  const ink = INKS[look];
  const notch = [styles.notch, paint.ground.background];

  return (
    <View style={[styles.ticket, paint.ground[ink.ground]]}>
      <View style={styles.top}>
        <View>
          <View style={styles.ends}>
            <Text variant="code" color={ink.main} style={styles.code}>
              {from.iata}
            </Text>
            <FlightPath plane={ink.main} path={ink.muted} />
            <Text variant="code" color={ink.main} style={styles.code}>
              {to.iata}
            </Text>
          </View>
          <View style={styles.ends}>
            <Text variant="caption" color={ink.muted}>
              {words.city(from)}
            </Text>
            <Text variant="caption" color={ink.muted} style={styles.right}>
              {words.city(to)}
            </Text>
          </View>
        </View>
        {caption && (
          <Text variant="caption" color={ink.muted}>
            {caption}
          </Text>
        )}
      </View>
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

export function FlightPath({ plane, path }: { plane: ColorName; path: ColorName }) {
  const color = useColors()[path];
  return (
    <View aria-hidden style={styles.path}>
      <Svg width="100%" height={32} viewBox="0 0 128 32">
        <Path
          d="M4 28 Q64 -8 124 28"
          fill="none"
          stroke={color}
          strokeWidth={1.25}
          strokeDasharray="2 4"
        />
        <Circle cx={4} cy={28} r={3} fill={color} />
        <Circle cx={124} cy={28} r={3} fill={color} />
      </Svg>
      <View style={styles.plane}>
        <Icon name="airplane" color={plane} size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { borderRadius: radius.card, overflow: 'hidden' },
  top: { gap: space.s, padding: space.l, paddingBottom: space.xs },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.m },
  code: { flexShrink: 0 },
  right: { textAlign: 'right' },
  path: { width: 128, flexShrink: 1, alignItems: 'center' },
  plane: { position: 'absolute', transform: [{ rotate: '45deg' }] },
  tear: { flexDirection: 'row', alignItems: 'center', gap: space.s, marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill },
  perforation: { flex: 1 },
  stub: { padding: space.l, paddingTop: space.xs },
});

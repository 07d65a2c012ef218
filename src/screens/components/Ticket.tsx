import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useWords } from '../../store/hooks';
import type { Place } from '../../utils/i18n/place';
import { useColors, type ColorName } from '../theme/colors';
import { space } from '../theme/metrics';
import { Icon } from './Icon';
import { Slip, TICKET_INKS, type TicketLook } from './Slip';
import { Text } from './Text';

type Props = {
  places: { from: Place; to: Place };
  caption?: string;
  look?: TicketLook;
  /** What goes on the stub, below the tear line. */
  children: ReactNode;
};

/** A boarding pass. */
export function Ticket({ places: { from, to }, caption, look = 'plain', children }: Props) {
  const words = useWords();
  const ink = TICKET_INKS[look];

  const route = (
    <>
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
    </>
  );
  return (
    <Slip look={look} top={route}>
      {children}
    </Slip>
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
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: space.m },
  code: { flexShrink: 0 },
  right: { textAlign: 'right' },
  path: { width: 128, flexShrink: 1, alignItems: 'center' },
  plane: { position: 'absolute', transform: [{ rotate: '45deg' }] },
});

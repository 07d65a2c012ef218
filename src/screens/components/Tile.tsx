import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { present } from '../../utils/present';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; value?: string; onPress(): void };

/** A place that the passenger goes to often. It belongs in `Tiles`. */
export function Tile({ icon, label, value, onPress }: Props) {
  const paint = usePaint();
  return (
    <Touchable
      aria-label={present([label, value]).join(', ')}
      onPress={onPress}
      style={[styles.tile, paint.ground.card]}
    >
      <Icon name={icon} size={22} />
      <Stack>
        <Text variant="smallStrong" centred>
          {label}
        </Text>
        {value ? (
          <Text variant="caption" color="muted" centred>
            {value}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}

/** Three to a line, or fewer where long words or large text need the room. */
export function Tiles({ children }: { children: ReactNode }) {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    alignItems: 'center',
    gap: space.xs,
    minWidth: '31%',
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    paddingVertical: space.m,
    borderRadius: radius.card,
  },
});

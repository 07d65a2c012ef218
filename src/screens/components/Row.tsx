import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { present } from '../../utils/present';
import type { ColorName } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';
import { Icon, type IconName } from './Icon';
import { Spread, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  detail?: string;
  value?: string;
  color?: ColorName;
  trailingIcon?: IconName;
  onPress(): void;
};

export function Row({ icon, label, detail, value, color, trailingIcon, onPress }: Props) {
  return (
    <Touchable
      aria-label={present([label, value, detail]).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color={color} size={22} />
      <Stack fill>
        <Spread>
          <Text color={color}>{label}</Text>
          {value ? (
            <Text variant="small" color="muted">
              {value}
            </Text>
          ) : null}
        </Spread>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Icon name={trailingIcon ?? 'chevron-right'} color="muted" size={20} />
    </Touchable>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  const paint = usePaint();
  return <View style={[styles.group, paint.ground.card]}>{children}</View>;
}

/** A label with its value, which nothing taps. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Spread>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="smallStrong">{value}</Text>
    </Spread>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.s },
  group: { paddingHorizontal: space.l, paddingVertical: space.xs, borderRadius: radius.card },
});

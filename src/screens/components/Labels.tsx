import { StyleSheet } from 'react-native';
import { Stack } from './Layout';
import { Text } from './Text';

type Props = { label: string; detail?: string; variant?: 'body' | 'strong'; fill?: true };

/** A label, with any detail in small print beneath it. `fill` takes the free space of a row. */
export function Labels({ label, detail, variant, fill }: Props) {
  if (!detail) {
    return (
      <Text variant={variant} style={fill && styles.fill}>
        {label}
      </Text>
    );
  }
  return (
    <Stack fill={fill}>
      <Text variant={variant}>{label}</Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

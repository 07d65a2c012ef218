import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Heading } from './Text';

/** A quiet heading over the lesser parts of a screen. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Heading variant="captionStrong" color="muted" style={styles.title}>
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, marginTop: space.s },
  title: { paddingHorizontal: space.xs },
});

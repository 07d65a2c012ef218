import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { space } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

type Props = { icon: IconName; title: string; body: string; children?: ReactNode };

/** Says why there is nothing to show. Its children are what to do about it. */
export function EmptyState({ icon, title, body, children }: Props) {
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      <View style={styles.icon}>
        <Icon name={icon} color="muted" size={48} />
      </View>
      <Heading variant="heading" centred>
        {title}
      </Heading>
      <Text color="muted" centred>
        {body}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: space.m, paddingVertical: space.xxl },
  icon: { alignItems: 'center' },
});

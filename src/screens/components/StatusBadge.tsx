import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Status } from '../../utils/claims/events';
import { useColors, type Tone } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { Text } from './Text';

const TONES: Record<Status, Tone> = {
  DRAFT: 'muted',
  SENT: 'info',
  CHASE_DUE: 'warning',
  ESCALATED: 'info',
  REFERRED: 'info',
  REJECTED: 'danger',
  PAID: 'good',
  CLOSED: 'muted',
};

export function StatusBadge({ status }: { status: Status }) {
  const { t } = useWords();
  const colors = useColors();
  const tone = TONES[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Ground`] }]}>
      <Text variant="captionStrong" color={tone}>
        {t(`claim.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});

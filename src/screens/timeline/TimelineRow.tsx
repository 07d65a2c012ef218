import { StyleSheet, View } from 'react-native';
import { present } from '../../utils/present';
import { Icon, type IconName } from '../components/Icon';
import { Inline, Spread, Stack } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { Tone } from '../theme/colors';
import { space, TOUCH_TARGET } from '../theme/metrics';

const MARKS = {
  done: { name: 'check-circle', color: 'good' },
  setback: { name: 'close-circle', color: 'danger' },
  due: { name: 'record-circle-outline', color: 'warning' },
  ahead: { name: 'circle-outline', color: 'muted' },
  stalled: { name: 'pause-circle-outline', color: 'muted' },
  ended: { name: 'stop-circle-outline', color: 'muted' },
  aside: { name: 'minus-circle-outline', color: 'muted' },
} satisfies Record<string, { name: IconName; color: Tone }>;
export type Mark = keyof typeof MARKS;

type Props = { mark: Mark; text: string; when: string; note?: string; onPress?(): void };

export function TimelineRow({ mark, text, when, note, onPress }: Props) {
  const content = (
    <Inline top>
      <Icon {...MARKS[mark]} size={20} />
      <Stack fill>
        <Spread>
          <Text
            variant={mark === 'due' ? 'smallStrong' : 'small'}
            color={mark === 'aside' ? 'muted' : 'text'}
          >
            {text}
          </Text>
          <Text variant="caption" color="muted">
            {when}
          </Text>
        </Spread>
        {note ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </Stack>
      <View style={styles.chevron}>
        {onPress && <Icon name="chevron-right" color="muted" size={20} />}
      </View>
    </Inline>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={present([text, when, note]).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingVertical: space.s },
  chevron: { width: 20 },
});

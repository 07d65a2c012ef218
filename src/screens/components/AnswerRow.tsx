import { StyleSheet } from 'react-native';
import { useWords } from '../../store/hooks';
import { space } from '../theme/metrics';
import { Spread } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; answer: string; onChange(): void };

/** A question that has been answered, with the way back to it. */
export function AnswerRow({ label, answer, onChange }: Props) {
  const change = useWords().t('check.change');
  return (
    <Touchable aria-label={`${label}, ${answer}, ${change}`} onPress={onChange} style={styles.row}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Spread>
        <Text variant="smallStrong">{answer}</Text>
        <Text variant="smallStrong" color="info">
          {change}
        </Text>
      </Spread>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s },
});

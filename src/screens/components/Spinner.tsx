import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import { useColors } from '../theme/colors';

/** Turns in the middle of its parent, and lets taps through to what is beneath. */
export function Spinner() {
  const { t } = useWords();
  const { muted } = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <ActivityIndicator aria-hidden size="large" color={muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});

import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Version } from '../../utils/claims/letterKinds';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { Sending } from '../hooks/useSending';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';

export function SendBar({ sending, version }: { sending: Sending; version: Version }) {
  const { t } = useWords();
  return (
    <View style={styles.bar}>
      <Tool icon="content-copy" label={t('sending.copy')} onPress={() => sending.copy(version)} />
      <Tool
        icon="email-outline"
        label={t('sending.email')}
        onPress={() => sending.email(version)}
      />
      <Tool
        icon="export-variant"
        label={t('sending.share')}
        onPress={() => sending.shareText(version)}
      />
      <Tool
        icon="file-pdf-box"
        label={t('sending.pdf')}
        onPress={() => sending.sharePdf(version)}
      />
    </View>
  );
}

function Tool({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  const paint = usePaint();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tool, paint.ground.card]}>
      <Icon name={icon} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '20%',
    paddingHorizontal: space.xs,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
});

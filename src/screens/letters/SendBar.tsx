import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { LetterKind } from '../../utils/claims/events';
import type { Letter } from '../../utils/documents/document';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { space } from '../theme/metrics';

type Props = { claim: Claim; kind: LetterKind; letter: Letter; task: Task };

export function SendBar({ claim, kind, letter, task }: Props) {
  const { t } = useWords();
  const sending = useSending(claim, task);
  return (
    <View style={styles.bar}>
      <Tool
        icon="content-copy"
        label={t('sending.copy')}
        onPress={() => sending.copy(kind, letter)}
      />
      <Tool
        icon="email-outline"
        label={t('sending.email')}
        onPress={() => sending.email(kind, letter)}
      />
      <Tool
        icon="export-variant"
        label={t('sending.share')}
        onPress={() => sending.shareText(kind, letter)}
      />
      <Tool
        icon="file-pdf-box"
        label={t('sending.pdf')}
        onPress={() => sending.sharePdf(kind, letter)}
      />
    </View>
  );
}

function Tool({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  tool: { flexGrow: 1, alignItems: 'center' },
});

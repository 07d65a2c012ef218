import { useWords } from '../../store/hooks';
import { Text } from './Text';

export function LegalNotice() {
  const { t } = useWords();
  return (
    <Text variant="caption" color="muted" centred>
      {t('common.legalNotice')}
    </Text>
  );
}

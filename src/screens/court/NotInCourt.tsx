import { useWords } from '../../store/hooks';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

/** For a screen that a payment, an edit or a removed step has left with nothing to show. */
export function NotInCourt() {
  const { t } = useWords();
  return (
    <Screen title={t('court.title')}>
      <EmptyState icon="gavel" title={t('court.nothing.title')} body={t('court.nothing.body')} />
    </Screen>
  );
}

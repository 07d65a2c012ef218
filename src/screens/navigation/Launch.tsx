import { StatusBar } from 'react-native';
import { useActions, useAppState, useWords } from '../../store/hooks';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { SafeFrame } from '../components/Screen';
import { Scroller } from '../components/Scroller';
import { Spinner } from '../components/Spinner';
import { useIsDark } from '../theme/colors';
import { Navigation } from './Navigation';

/** No screen opens until the saved records are read, so an unreadable phone never looks empty. */
export function Launch() {
  const phase = useAppState(state => state.phase);
  const isDark = useIsDark();
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {phase === 'LOADING' && <Loading />}
      {phase === 'READ_FAILED' && <ReadFailed />}
      {phase === 'READY' && <Navigation />}
    </>
  );
}

function Loading() {
  return (
    <SafeFrame>
      <Spinner />
    </SafeFrame>
  );
}

function ReadFailed() {
  const { t } = useWords();
  const { load } = useActions();
  return (
    <SafeFrame>
      <Scroller>
        <EmptyState
          icon="database-alert-outline"
          title={t('faults.readFailed.title')}
          body={t('faults.readFailed.body')}
        >
          <Button label={t('common.tryAgain')} onPress={load} />
        </EmptyState>
      </Scroller>
    </SafeFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServices, useWords } from '../../store/hooks';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SafeFrame } from '../components/Screen';
import { Scroller } from '../components/Scroller';

/** A screen that throws takes only itself down, and leaves a way back. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const { errors } = useServices();
  return (
    <ErrorBoundary
      onError={error => errors.report('SCREEN', error)}
      fallback={retry => <Crashed onRetry={retry} />}
    >
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ onRetry }: { onRetry(): void }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <SafeFrame>
      <Scroller>
        <EmptyState
          icon="alert-circle-outline"
          title={t('faults.crashed.title')}
          body={t('faults.crashed.body')}
        >
          {navigation.canGoBack() ? (
            <Button label={t('common.back')} onPress={navigation.goBack} />
          ) : (
            <Button label={t('backup.title')} onPress={() => navigation.navigate('Backup')} />
          )}
          <Button label={t('common.tryAgain')} look="secondary" onPress={onRetry} />
        </EmptyState>
      </Scroller>
    </SafeFrame>
  );
}

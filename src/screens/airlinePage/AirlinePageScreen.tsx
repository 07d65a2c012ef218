import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices, useWords } from '../../store/hooks';
import { Button, IconButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Scroller } from '../components/Scroller';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { useColors } from '../theme/colors';
import { CopyBar } from './CopyBar';

export function AirlinePageScreen({ claim, route }: ClaimScreenProps<'AirlinePage'>) {
  const { t } = useWords();
  const { WebPage, links } = useServices();
  const { muted } = useColors();
  const task = useTask();
  const [phase, setPhase] = useState<'LOADING' | 'LOADED' | 'FAILED'>('LOADING');
  const { link } = claim.contact;
  const [url, setUrl] = useState(link?.url);
  if (!link || !url) return <Gone />;

  const otherUrl = url === link.url ? link.alternateUrl : link.url;
  const openInBrowser = () => task.runOnline(() => links.openInBrowser(url));

  const load = (address: string) =>
    task.runOnline(async () => {
      setUrl(address);
      setPhase('LOADING');
    });

  return (
    <Screen
      scrolls={false}
      title={claim.verdict.airline.name}
      action={
        <IconButton
          icon="open-in-new"
          label={t('airlinePage.openInBrowser')}
          onPress={openInBrowser}
        />
      }
      message={task.message}
      footer={<CopyBar claim={claim} kind={route.params.kind} task={task} />}
    >
      {phase === 'FAILED' ? (
        <Scroller>
          <EmptyState
            icon="web-off"
            title={t('airlinePage.failed.title')}
            body={t('airlinePage.failed.body')}
          >
            <Button label={t('common.tryAgain')} onPress={() => load(url)} />
            {otherUrl && (
              <Button
                label={t('airlinePage.tryOther')}
                look="secondary"
                onPress={() => load(otherUrl)}
              />
            )}
          </EmptyState>
        </Scroller>
      ) : (
        <WebPage
          url={url}
          onLoaded={() => setPhase(current => (current === 'FAILED' ? current : 'LOADED'))}
          onFailed={() => setPhase('FAILED')}
        />
      )}
      {phase === 'LOADING' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={muted}
          style={styles.spinner}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', top: '45%', alignSelf: 'center' },
});

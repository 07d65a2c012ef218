import { useState } from 'react';
import type { PageHistory } from '../../api/WebPage';
import { useServices, useWords } from '../../store/hooks';
import { AskBeforeLeaving } from '../components/AskBeforeLeaving';
import { Button, IconButton, LinkButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { Scroller } from '../components/Scroller';
import { Spinner } from '../components/Spinner';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import { CopyBar } from './CopyBar';
import { PreviousPageButton } from './PreviousPageButton';
import { useHasTyped } from './useHasTyped';

export function AirlinePageScreen({ claim, route }: ClaimScreenProps<'AirlinePage'>) {
  const { t } = useWords();
  const { WebPage, links } = useServices();
  const task = useTask();
  const hasTyped = useHasTyped();
  const [history, setHistory] = useState<PageHistory | null>(null);
  const [phase, setPhase] = useState<'LOADING' | 'LOADED' | 'FAILED'>('LOADING');
  const { link } = claim.contact;
  const [url, setUrl] = useState(link?.url);
  if (!link || !url) return <Gone />;

  const otherUrl = url === link.url ? link.alternateUrl : link.url;
  const openInBrowser = (address: string) => task.runOnline(() => links.openInBrowser(address));
  const explainFailedLink = () =>
    task.run(async () => ({ tone: 'warning', text: t('airlinePage.linkFailed') }));

  const load = (address: string) =>
    task.runOnline(async () => {
      setUrl(address);
      setPhase('LOADING');
      setHistory(null);
    });

  function fail() {
    setPhase('FAILED');
    setHistory(null);
  }

  return (
    <Screen
      scrolls={false}
      title={claim.airline.name}
      action={
        <>
          {history && <PreviousPageButton history={history} />}
          <IconButton
            icon="open-in-new"
            label={t('airlinePage.openInBrowser')}
            onPress={() => openInBrowser(url)}
          />
        </>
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
          key={url}
          url={url}
          onLoaded={() => setPhase(current => (current === 'FAILED' ? current : 'LOADED'))}
          onFailed={fail}
          onLinkFailed={explainFailedLink}
          onNewWindow={openInBrowser}
          onHistory={setHistory}
        />
      )}
      {phase === 'LOADING' && <Spinner />}
      {phase === 'LOADED' && otherUrl && !hasTyped && (
        <LinkButton centred label={t('airlinePage.wrongPage')} onPress={() => load(otherUrl)} />
      )}
      <AskBeforeLeaving when={hasTyped && phase !== 'FAILED'} wording="airlinePage" />
    </Screen>
  );
}

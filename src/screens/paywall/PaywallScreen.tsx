import { useEffect, useEffectEvent, useState } from 'react';
import { useAppState, useServices, useWords } from '../../store/hooks';
import { isUnlocked } from '../../store/state';
import { Button, LinkButton } from '../components/Button';
import { Hero } from '../components/Hero';
import { Card, Stack } from '../components/Layout';
import { Notice, Point } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Heading, Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePurchase } from '../hooks/usePurchase';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  return useAppState(isUnlocked) ? <Unlocked onContinue={navigation.goBack} /> : <Offer />;
}

function Unlocked({ onContinue }: { onContinue(): void }) {
  const { t } = useWords();
  useAnnouncement(t('paywall.unlocked.title'));
  return (
    <Screen
      title={t('paywall.title')}
      footer={<Button look="accent" label={t('paywall.unlocked.action')} onPress={onContinue} />}
    >
      <Hero>
        <Heading variant="title" color="accent">
          {t('paywall.unlocked.title')}
        </Heading>
        <Text color="onHero">{t('paywall.unlocked.body')}</Text>
      </Hero>
      <Benefits />
    </Screen>
  );
}

function Offer() {
  const { t } = useWords();
  const task = useTask();
  const { buy, restore } = usePurchase(task);
  const { price, askAgain } = usePrice();

  return (
    <Screen
      title={t('paywall.title')}
      message={task.message}
      footer={
        <>
          <Button
            look="accent"
            label={price ? t('paywall.buyFor', { price }) : t('paywall.buy')}
            busy={task.busy}
            onPress={buy}
          />
          <LinkButton centred label={t('paywall.restore')} onPress={restore} />
        </>
      }
    >
      <Hero>
        <Heading variant="heading" color="onHero">
          {t('paywall.headline')}
        </Heading>
        <Stack>
          {price && (
            <Text variant="display" color="accent">
              {price}
            </Text>
          )}
          <Text color="onHero">{t('paywall.once')}</Text>
        </Stack>
      </Hero>
      {price === null && (
        <Notice tone="info" text={t('paywall.noPrice')}>
          <LinkButton label={t('common.tryAgain')} onPress={askAgain} />
        </Notice>
      )}
      <Benefits />
      <Text variant="caption" color="muted" centred>
        {t('paywall.stillFree')}
      </Text>
    </Screen>
  );
}

function Benefits() {
  const { t } = useWords();
  return (
    <Card>
      <Point tone="good" text={t('paywall.benefits.claims')} />
      <Point tone="good" text={t('paywall.benefits.letters')} />
      <Point tone="good" text={t('paywall.benefits.reminders')} />
      <Point tone="good" text={t('paywall.benefits.noShare')} />
    </Card>
  );
}

/** Undefined until the store answers, and null when it cannot. */
function usePrice() {
  const { purchases } = useServices();
  const [price, setPrice] = useState<string | null>();
  function ask() {
    purchases.getPrice().then(setPrice);
  }
  const askOnOpening = useEffectEvent(ask);
  useEffect(() => askOnOpening(), []);
  return { price, askAgain: ask };
}

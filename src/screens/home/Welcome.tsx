import { useWords } from '../../store/hooks';
import { RULE_SETS } from '../../utils/flight/rules/ruleSets';
import { fullSum } from '../../utils/flight/rules/sums';
import { Button } from '../components/Button';
import { Hero } from '../components/Hero';
import { Card, Stack } from '../components/Layout';
import { LegalNotice } from '../components/LegalNotice';
import { Point } from '../components/Notice';
import { Heading, Text } from '../components/Text';
import { GuideLink } from '../guide/GuideLink';

export function Welcome({ onCheck }: { onCheck(): void }) {
  const words = useWords();
  const { t } = words;
  const euros = words.money(fullSum('B3', RULE_SETS.EU_2004));
  const pounds = words.money(fullSum('B3', RULE_SETS.UK_2023));
  return (
    <>
      <Hero>
        <Heading variant="heading" color="onHero">
          {t('home.welcome.title')}
        </Heading>
        <Stack>
          <Text color="onHeroMuted">{t('home.welcome.most')}</Text>
          <Text variant="display" color="accent">
            {euros}
          </Text>
          <Text color="onHero">{t('home.welcome.each', { pounds })}</Text>
        </Stack>
        <Button label={t('home.check')} look="accent" onPress={onCheck} />
      </Hero>
      <Card>
        <Point tone="good" text={t('home.welcome.quick')} />
        <Point tone="good" text={t('home.welcome.bags')} />
        <Point tone="good" text={t('home.welcome.letters')} />
        <Point tone="good" text={t('home.welcome.private')} />
      </Card>
      <GuideLink />
      <LegalNotice />
    </>
  );
}

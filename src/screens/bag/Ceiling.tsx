import { useWords } from '../../store/hooks';
import { currencyOf, type MontrealMatter } from '../../utils/baggage/matters';
import { approximateCap, RATE_DAY } from '../../utils/baggage/rules/limits';
import { Card } from '../components/Layout';
import { Point } from '../components/Notice';
import { Heading, Text } from '../components/Text';

/** Nothing where the Convention is not confirmed. */
export function Ceiling({ matter }: { matter: MontrealMatter }) {
  const words = useWords();
  const { t } = words;
  const { facts, limits } = matter;
  if (limits.cover === 'UNCONFIRMED') return null;

  const sum = words.money(approximateCap(limits.capSdr, currencyOf(matter)));
  return (
    <Card gap="s">
      <Heading variant="heading">{t('bag.cap.upTo', { sum, count: facts.passengers })}</Heading>
      <Text variant="small">{t('bag.cap.ceiling')}</Text>
      {matter.kind === 'BAGGAGE' && matter.facts.mobilityAid && (
        <Point tone="warning" text={t('bag.cap.mobilityAid')} />
      )}
      <Text variant="caption" color="muted">
        {t('bag.cap.rate', { sdr: words.number(limits.capSdr), date: words.day(RATE_DAY) })}
      </Text>
    </Card>
  );
}

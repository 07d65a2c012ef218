import { useWords } from '../../store/hooks';
import { describeDelay } from '../../utils/flight/describeDelay';
import { rootCauseOf } from '../../utils/flight/rules/facts';
import type { Finding } from '../../utils/flight/rules/verdict';
import type { Words } from '../../utils/i18n/words';
import { citeAuthority } from '../../utils/law/cite';
import { STRENGTHS, type Strength } from '../../utils/law/strength';
import { Card, Spread } from '../components/Layout';
import { Meter } from '../components/Meter';
import { Point } from '../components/Notice';
import { Heading, Text } from '../components/Text';
import type { Tone } from '../theme/colors';
import type { EligibleProps } from './SumTicket';

const TONES: Record<Strength, Tone> = { STRONG: 'good', MODERATE: 'warning', WEAK: 'danger' };

export function StrengthCard(props: EligibleProps) {
  const words = useWords();
  const { t } = words;
  const { strength, reasons } = props.verdict;
  const hasLikelyExcuse = reasons.some(({ code, rating }) => code === 'CAUSE' && rating === 'WEAK');

  return (
    <Card>
      <Spread>
        <Heading>{t(`result.strength.${strength}`)}</Heading>
        <Meter
          filled={STRENGTHS.indexOf(strength) + 1}
          outOf={STRENGTHS.length}
          color={TONES[strength]}
        />
      </Spread>
      {reasons.map(finding => {
        const source = citeAuthority(words, finding);
        return (
          <Point
            key={finding.code}
            tone={TONES[finding.rating]}
            text={explain(finding, props, words)}
          >
            {source && (
              <Text variant="caption" color="muted">
                {source}
              </Text>
            )}
          </Point>
        );
      })}
      {hasLikelyExcuse && <Point tone="info" text={t('result.stillWorthAsking')} />}
    </Card>
  );
}

function explain({ code }: Finding, { facts, verdict }: EligibleProps, words: Words): string {
  const { t } = words;
  const { disruption } = facts;
  switch (code) {
    case 'CAUSE':
      return t(`grounds.${rootCauseOf(facts)}.advice`);
    case 'LONG_DELAY':
      return t('result.findings.LONG_DELAY', {
        delay:
          disruption.type === 'DELAY' ? describeDelay(words, disruption.delayMinutes) : undefined,
      });
    case 'SHORT_NOTICE':
      return disruption.type === 'CANCEL' && disruption.form
        ? t(`result.countsAsCancelled.${disruption.form}`)
        : t('result.findings.SHORT_NOTICE');
    case 'ANSWERS_FOR_PARTNER':
      return t('result.findings.ANSWERS_FOR_PARTNER', { airline: verdict.airline.name });
    case 'DEADLINE_PASSED':
      return t(`result.findings.DEADLINE_PASSED.${verdict.regime}`, {
        countries: words.list(verdict.stillOpenIn.map(country => words.country(country))),
      });
    default:
      return t(`result.findings.${code}`);
  }
}

import { useWords } from '../../store/hooks';
import { explainFinding } from '../../utils/flight/advice/explainFinding';
import { hasLikelyExcuse } from '../../utils/flight/rules/verdict';
import { citeAuthority } from '../../utils/law/cite';
import { STRENGTHS, type Strength } from '../../utils/law/strength';
import { Card, Spread } from '../components/Layout';
import { Meter } from '../components/Meter';
import { Point } from '../components/Notice';
import { Heading, Text } from '../components/Text';
import type { Tone } from '../theme/colors';
import type { EligibleProps } from './SumTicket';

const TONES: Record<Strength, Tone> = { STRONG: 'good', MODERATE: 'warning', WEAK: 'danger' };

export function StrengthCard({ facts, verdict }: EligibleProps) {
  const words = useWords();
  const { t } = words;
  const { strength, reasons } = verdict;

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
            text={explainFinding(finding, facts, verdict, words)}
          >
            {source && (
              <Text variant="caption" color="muted">
                {source}
              </Text>
            )}
          </Point>
        );
      })}
      {hasLikelyExcuse(verdict) && <Point tone="info" text={t('result.stillWorthAsking')} />}
    </Card>
  );
}

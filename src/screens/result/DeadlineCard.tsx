import type { ReactNode } from 'react';
import { useToday, useWords } from '../../store/hooks';
import { leadingDeadline } from '../../utils/claims/deadlines';
import { explainDeadline } from '../../utils/claims/describe';
import { amendmentToBeat, flightDeadlines } from '../../utils/flight/flightDeadlines';
import type { Deadline } from '../../utils/terms/terms';
import { Icon } from '../components/Icon';
import { Card, Inline, Spread } from '../components/Layout';
import { Point } from '../components/Notice';
import { Text } from '../components/Text';
import type { EligibleProps } from './SumTicket';

/** Leads with the earliest day that can still be met, and explains each where there are several. */
export function DeadlineCard({
  deadlines,
  children,
}: {
  deadlines: Deadline[];
  children?: ReactNode;
}) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const lead = leadingDeadline(deadlines, today);
  if (!lead) return null;

  return (
    <Card>
      <Spread>
        <Inline gap="s">
          <Icon name="calendar-clock" size={22} />
          <Text>{t(lead.day < today ? 'result.deadline.passed' : 'result.deadline.claimBy')}</Text>
        </Inline>
        <Text variant="strong">{words.day(lead.day)}</Text>
      </Spread>
      {deadlines.length > 1 &&
        deadlines.map(deadline => (
          <Point
            key={deadline.kind}
            tone={deadline.day <= lead.day ? 'warning' : 'info'}
            text={explainDeadline(words, deadline, today)}
          />
        ))}
      {deadlines.length === 1 && lead.isCautious && (
        <Text variant="small" color="muted">
          {t('deadlines.cautious')}
        </Text>
      )}
      {children}
    </Card>
  );
}

export function FlightDeadlineCard({ facts, verdict }: EligibleProps) {
  const words = useWords();
  const amendedOn = amendmentToBeat(verdict, useToday());
  return (
    <DeadlineCard deadlines={flightDeadlines(facts, verdict)}>
      {amendedOn && (
        <Point
          tone="warning"
          text={words.t('result.deadline.amendment', { date: words.day(amendedOn) })}
        />
      )}
    </DeadlineCard>
  );
}

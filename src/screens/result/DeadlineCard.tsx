import { useToday, useWords } from '../../store/hooks';
import { daysBetween } from '../../utils/calendar/days';
import { RULE_SETS } from '../../utils/flight/rules/ruleSets';
import type { EligibleVerdict } from '../../utils/flight/rules/verdict';
import { Icon } from '../components/Icon';
import { Card, Inline, Spread } from '../components/Layout';
import { Point } from '../components/Notice';
import { Text } from '../components/Text';

/** The amendment has no clause for older flights, so as it nears we urge people to claim first. */
const AMENDMENT_WARNING_DAYS = 180;

export function DeadlineCard({ verdict }: { verdict: EligibleVerdict }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { deadline, courtDeadline, notifyAirlineBy } = verdict;

  const amendedOn = RULE_SETS.EU_2027.appliesFrom;
  const daysToAmendment = daysBetween(today, amendedOn);
  const isAmendmentNear =
    verdict.ruleSet === 'EU_2004' &&
    deadline > amendedOn &&
    daysToAmendment > 0 &&
    daysToAmendment <= AMENDMENT_WARNING_DAYS;

  return (
    <Card>
      <Spread>
        <Inline gap="s">
          <Icon name="calendar-clock" size={22} />
          <Text>{t(deadline < today ? 'result.deadline.passed' : 'result.deadline.claimBy')}</Text>
        </Inline>
        <Text variant="strong">{words.day(deadline)}</Text>
      </Spread>
      {deadline < courtDeadline && (
        <Point
          tone="info"
          text={t('result.deadline.nineMonths', { date: words.day(courtDeadline) })}
        />
      )}
      {deadline > courtDeadline && (
        <Point
          tone="warning"
          text={t('result.deadline.courtSooner', { date: words.day(courtDeadline) })}
        />
      )}
      {notifyAirlineBy && (
        <Point
          tone="warning"
          text={t('result.deadline.notify', { date: words.day(notifyAirlineBy) })}
        />
      )}
      {isAmendmentNear && (
        <Point
          tone="warning"
          text={t('result.deadline.amendment', { date: words.day(amendedOn) })}
        />
      )}
    </Card>
  );
}

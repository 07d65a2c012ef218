import { useWords } from '../../store/hooks';
import { whatIsStillDue } from '../../utils/flight/advice/explainFailure';
import { explainCloseCall, explainReplacements } from '../../utils/flight/advice/explainTimes';
import { withWait } from '../../utils/flight/rules/care';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { isCovered, type Verdict } from '../../utils/flight/rules/verdict';
import { Text } from '../components/Text';
import { GuideLink } from '../guide/GuideLink';
import { AdviceCard } from './AdviceCard';
import { BandCard } from './BandCard';
import { CareCard } from './CareCard';
import { FlightDeadlineCard } from './DeadlineCard';
import { NothingDue } from './NothingDue';
import { OtherLawCard } from './OtherLawCard';
import { StrengthCard } from './StrengthCard';
import { SumTicket } from './SumTicket';

type Props = { facts: FlightFacts; verdict: Verdict; onChange(facts: FlightFacts): void };

export function VerdictView({ facts, verdict, onChange }: Props) {
  const words = useWords();
  const { t } = words;
  const whateverTheSum = isCovered(verdict) && (
    <>
      <AdviceCard
        icon="airplane-search"
        title={t('result.ahead.title')}
        advice={explainReplacements(facts, verdict, words)}
      />
      <AdviceCard
        icon="timer-alert-outline"
        title={t('result.closeCall.title')}
        advice={explainCloseCall(facts, verdict, words)}
      />
      <CareCard
        facts={facts}
        verdict={verdict}
        onWait={waitMinutes => onChange(withWait(facts, waitMinutes))}
      />
    </>
  );
  return (
    <>
      {verdict.eligible ? (
        <>
          <SumTicket facts={facts} verdict={verdict} />
          <StrengthCard facts={facts} verdict={verdict} />
          {whateverTheSum}
          <BandCard facts={facts} verdict={verdict} />
          <FlightDeadlineCard verdict={verdict} />
          {verdict.otherLaw && (
            <OtherLawCard
              other={verdict.otherLaw}
              onSwitch={chosenLaw => onChange({ ...facts, chosenLaw })}
            />
          )}
        </>
      ) : (
        <>
          <NothingDue facts={facts} verdict={verdict} />
          {whateverTheSum}
          <AdviceCard
            icon="lightbulb-outline"
            title={t('result.stillDue.title')}
            advice={whatIsStillDue(facts, verdict, words)}
          />
          <GuideLink />
        </>
      )}
      <Text variant="caption" color="muted" centred>
        {t('common.legalNotice')}
      </Text>
    </>
  );
}

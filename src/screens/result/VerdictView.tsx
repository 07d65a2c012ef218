import { useToday, useWords } from '../../store/hooks';
import { canClaimFurtherLoss, canClaimLossAlone } from '../../utils/baggage/rules/furtherLoss';
import { furtherLossOn } from '../../utils/baggage/withFurtherLoss';
import { summaryOf } from '../../utils/check/summary';
import { whatIsStillDue } from '../../utils/flight/advice/explainFailure';
import { explainCloseCall, explainReplacements } from '../../utils/flight/advice/explainTimes';
import type { ResultAnswers } from '../../utils/flight/recheck';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { isCovered, type Verdict } from '../../utils/flight/rules/verdict';
import { AfterOpening } from '../components/AfterOpening';
import { LegalNotice } from '../components/LegalNotice';
import { Notice } from '../components/Notice';
import { FurtherLossCard } from '../furtherLoss/FurtherLossCard';
import { GuideLink } from '../guide/GuideLink';
import { AdviceCard } from './AdviceCard';
import { AnswersCard } from './AnswersCard';
import { BandCard } from './BandCard';
import { CareCard } from './CareCard';
import { FlightDeadlineCard } from './DeadlineCard';
import { NothingDue } from './NothingDue';
import { OtherLawCard } from './OtherLawCard';
import { StrengthCard } from './StrengthCard';
import { SumTicket } from './SumTicket';

type Props = {
  facts: FlightFacts;
  flightNumber: string;
  verdict: Verdict;
  onAnswer(answers: ResultAnswers): void;
};

export function VerdictView(props: Props) {
  const { facts, verdict } = props;
  return (
    <>
      {verdict.eligible ? (
        <>
          <SumTicket facts={facts} verdict={verdict} />
          <StrengthCard facts={facts} verdict={verdict} />
        </>
      ) : (
        <NothingDue facts={facts} verdict={verdict} />
      )}
      <AfterOpening>
        <Particulars {...props} />
      </AfterOpening>
    </>
  );
}

function Particulars({ facts, flightNumber, verdict, onAnswer }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const offersLoss = canClaimFurtherLoss(facts, today) || canClaimLossAlone(facts, verdict, today);
  const furtherLoss = offersLoss && (
    <FurtherLossCard matter={furtherLossOn(facts)} joinsFixedSum={verdict.eligible} />
  );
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
      <CareCard facts={facts} verdict={verdict} onWait={waitMinutes => onAnswer({ waitMinutes })} />
    </>
  );
  return (
    <>
      {verdict.eligible ? (
        <>
          {whateverTheSum}
          <BandCard facts={facts} verdict={verdict} />
          <FlightDeadlineCard facts={facts} verdict={verdict} />
          {verdict.otherLaw && (
            <OtherLawCard
              other={verdict.otherLaw}
              onSwitch={chosenLaw => onAnswer({ chosenLaw })}
            />
          )}
          {furtherLoss}
        </>
      ) : (
        <>
          {whateverTheSum}
          {furtherLoss}
          <AdviceCard
            icon="lightbulb-outline"
            title={t('result.stillDue.title')}
            advice={whatIsStillDue(facts, verdict, words)}
          />
          <GuideLink />
        </>
      )}
      <AnswersCard answers={summaryOf(facts, flightNumber, words)} />
      <Notice tone="muted" text={t('bagCheck.onFlightResult')} />
      <LegalNotice />
    </>
  );
}

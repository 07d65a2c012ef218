import { useWords } from '../../store/hooks';
import { suitsCostsOnly } from '../../utils/flight/rules/care';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { isCovered, type Verdict } from '../../utils/flight/rules/verdict';
import { Text } from '../components/Text';
import { BandCard } from './BandCard';
import { CareCard } from './CareCard';
import { FlightDeadlineCard } from './DeadlineCard';
import { NothingDue } from './NothingDue';
import { OtherLawCard } from './OtherLawCard';
import { StillDue } from './StillDue';
import { StrengthCard } from './StrengthCard';
import { SumTicket } from './SumTicket';

type Props = { facts: FlightFacts; verdict: Verdict; onChange(facts: FlightFacts): void };

export function VerdictView({ facts, verdict, onChange }: Props) {
  const { t } = useWords();
  const care = isCovered(verdict) && suitsCostsOnly(verdict) && (
    <CareCard facts={facts} basis={verdict} onChange={onChange} />
  );
  return (
    <>
      {verdict.eligible ? (
        <>
          <SumTicket facts={facts} verdict={verdict} />
          <StrengthCard facts={facts} verdict={verdict} />
          {care}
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
          {care}
          <StillDue facts={facts} verdict={verdict} />
        </>
      )}
      <Text variant="caption" color="muted" centred>
        {t('common.legalNotice')}
      </Text>
    </>
  );
}

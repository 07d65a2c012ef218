import { useWords } from '../../store/hooks';
import { placesOf } from '../../utils/directory/places';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { wishOf } from '../../utils/flight/rules/replacement';
import { sumsOwed, type EligibleVerdict } from '../../utils/flight/rules/verdict';
import { TICKET_INKS } from '../components/Slip';
import { Sum, SUM_LOOKS } from '../components/Sum';
import { Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { useAnnouncement } from '../hooks/useAnnouncement';

export type EligibleProps = { facts: FlightFacts; verdict: EligibleVerdict };

export function SumTicket({ facts, verdict }: EligibleProps) {
  const words = useWords();
  const { t } = words;
  const youCanClaim = wishOf(facts) === 'REBOOKING' ? 'result.asThingsStand' : 'result.youCanClaim';
  const lead = t(verdict.strength === 'WEAK' ? 'result.youCanTry' : youCanClaim);
  const sum = sumsOwed(verdict);
  const each = t(`result.each.${verdict.regime}`, {
    sum: words.sums(sum.each),
    count: facts.passengers,
  });
  const look = SUM_LOOKS[verdict.strength].ticket;
  const ink = TICKET_INKS[look];
  useAnnouncement(
    `${lead} ${words.sums(sum.total)}. ${each}. ${t(`result.strength.${verdict.strength}`)}`,
  );

  return (
    <Ticket look={look} places={placesOf(facts)}>
      <Text color={ink.muted}>{lead}</Text>
      {sum.total.map(part => (
        <Sum key={part.currency} prospect={verdict.strength}>
          {words.money(part)}
        </Sum>
      ))}
      <Text color={ink.main}>{each}</Text>
      <Text color={ink.main}>{t('result.claimFrom', { airline: verdict.airline.name })}</Text>
    </Ticket>
  );
}

import { useWords } from '../../store/hooks';
import { placesOf } from '../../utils/directory/places';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { sumsOwed, type EligibleVerdict } from '../../utils/flight/rules/verdict';
import { Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { useAnnouncement } from '../hooks/useAnnouncement';

export type EligibleProps = { facts: FlightFacts; verdict: EligibleVerdict };

export function SumTicket({ facts, verdict }: EligibleProps) {
  const words = useWords();
  const { t } = words;
  const lead = t(verdict.strength === 'WEAK' ? 'result.youCanTry' : 'result.youCanClaim');
  const sum = sumsOwed(verdict);
  const each = t(`result.each.${verdict.regime}`, {
    sum: words.sums(sum.each),
    count: facts.passengers,
  });
  useAnnouncement(
    `${lead} ${words.sums(sum.total)}. ${each}. ${t(`result.strength.${verdict.strength}`)}`,
  );

  return (
    <Ticket look="hero" places={placesOf(facts)}>
      <Text color="onHeroMuted">{lead}</Text>
      {sum.total.map(part => (
        <Text key={part.currency} variant={verdict.miles ? 'title' : 'display'} color="accent">
          {words.money(part)}
        </Text>
      ))}
      <Text color="onHero">{each}</Text>
      <Text color="onHero">{t('result.claimFrom', { airline: verdict.airline.name })}</Text>
    </Ticket>
  );
}

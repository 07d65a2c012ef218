import { useWords } from '../../store/hooks';
import { placesOf } from '../../utils/directory/places';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import type { EligibleVerdict } from '../../utils/flight/rules/verdict';
import { Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { useAnnouncement } from '../hooks/useAnnouncement';

export type EligibleProps = { facts: FlightFacts; verdict: EligibleVerdict };

export function SumTicket({ facts, verdict }: EligibleProps) {
  const words = useWords();
  const { t } = words;
  const lead = t(verdict.strength === 'WEAK' ? 'result.youCanTry' : 'result.youCanClaim');
  const total = words.money(verdict.total);
  const each = t(`result.each.${verdict.regime}`, {
    sum: words.money(verdict.perPassenger),
    count: facts.passengers,
  });
  useAnnouncement(`${lead} ${total}. ${each}. ${t(`result.strength.${verdict.strength}`)}`);

  return (
    <Ticket look="hero" places={placesOf(facts)}>
      <Text color="onHeroMuted">{lead}</Text>
      <Text variant="display" color="accent">
        {total}
      </Text>
      <Text color="onHero">{each}</Text>
      {facts.legAirlines && (
        <Text color="onHero">{t('result.claimFrom', { airline: verdict.airline.name })}</Text>
      )}
    </Ticket>
  );
}

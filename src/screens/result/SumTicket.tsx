import { useWords } from '../../store/hooks';
import { placesOf } from '../../utils/directory/places';
import { sumsInWords } from '../../utils/flight/advice/explainSum';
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
  const sum = sumsInWords(verdict, words);
  const each = t(`result.each.${verdict.regime}`, {
    sum: sum.each,
    count: facts.passengers,
  });
  useAnnouncement(
    `${lead} ${words.list(sum.total)}. ${each}. ${t(`result.strength.${verdict.strength}`)}`,
  );

  return (
    <Ticket look="hero" places={placesOf(facts)}>
      <Text color="onHeroMuted">{lead}</Text>
      {sum.total.map(part => (
        <Text key={part} variant={verdict.miles ? 'title' : 'display'} color="accent">
          {part}
        </Text>
      ))}
      <Text color="onHero">{each}</Text>
      <Text color="onHero">{t('result.claimFrom', { airline: verdict.airline.name })}</Text>
    </Ticket>
  );
}

import { useWords } from '../../store/hooks';
import { placesOf } from '../../utils/claims/places';
import type { Words } from '../../utils/i18n/words';
import { citeAuthority } from '../../utils/law/cite';
import { airlineAtFault, type FlightFacts } from '../../utils/rules/facts';
import { noticeTierFor, RULE_SETS } from '../../utils/rules/ruleSets';
import { isCovered, type Verdict } from '../../utils/rules/verdict';
import { Stack } from '../components/Layout';
import { Heading, Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { useAnnouncement } from '../hooks/useAnnouncement';

type Props = { facts: FlightFacts; verdict: Verdict & { eligible: false } };

export function NothingDue(props: Props) {
  const words = useWords();
  const title = words.t(`result.failures.${props.verdict.failed}.title`);
  const body = explain(props, words);
  const source = citeAuthority(words, props.verdict);
  useAnnouncement(`${title}. ${body}`);

  return (
    <Ticket look="hero" places={placesOf(props.facts)}>
      <Stack gap="s">
        <Heading variant="code" color="onHero">
          {title}
        </Heading>
        <Text color="onHero">{body}</Text>
        {source && (
          <Text variant="caption" color="onHeroMuted">
            {source}
          </Text>
        )}
      </Stack>
    </Ticket>
  );
}

function explain({ facts, verdict }: Props, words: Words): string {
  const { disruption } = facts;
  const rules = isCovered(verdict) && RULE_SETS[verdict.ruleSet];
  const tier = rules && disruption.type === 'CANCEL' && noticeTierFor(rules, disruption.noticeDays);
  return words.t(`result.failures.${verdict.failed}.body`, {
    airline: airlineAtFault(facts).name,
    delay: disruption.type === 'DELAY' && words.duration(disruption.delayMinutes),
    limit: rules && words.duration(rules.delay.fromMinutes),
    early: tier && words.duration(tier.earlyByAtMostMinutes),
    late: tier && words.duration(tier.lateByUnderMinutes),
  });
}

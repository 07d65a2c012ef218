import { useWords } from '../../store/hooks';
import { placesOf } from '../../utils/directory/places';
import type { Words } from '../../utils/i18n/words';
import { citeAuthority } from '../../utils/law/cite';
import { airlineAtFault, type FlightFacts } from '../../utils/flight/rules/facts';
import { noticeTierFor, RULE_SETS } from '../../utils/flight/rules/ruleSets';
import { isCovered, type Verdict } from '../../utils/flight/rules/verdict';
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

function explain(props: Props, words: Words): string {
  return words.t(`result.failures.${props.verdict.failed}.body`, {
    airline: airlineAtFault(props.facts).name,
    ...durationsToQuote(props, words),
  });
}

function durationsToQuote({ facts: { disruption }, verdict }: Props, words: Words) {
  if (!isCovered(verdict)) return {};
  const rules = RULE_SETS[verdict.ruleSet];
  if (disruption.type === 'DELAY') {
    return {
      delay: words.duration(disruption.delayMinutes),
      limit: words.duration(rules.delay.fromMinutes),
    };
  }
  if (disruption.type !== 'CANCEL') return {};
  const tier = noticeTierFor(rules, disruption.noticeDays);
  if (!tier) return {};
  return {
    early: words.duration(tier.earlyByAtMostMinutes),
    late: words.duration(tier.lateByUnderMinutes),
  };
}

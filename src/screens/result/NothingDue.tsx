import { useWords } from '../../store/hooks';
import { placesOf } from '../../utils/directory/places';
import { explainFailure, type FailedVerdict } from '../../utils/flight/advice/explainFailure';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { citeAuthority } from '../../utils/law/cite';
import { Stack } from '../components/Layout';
import { Heading, Text } from '../components/Text';
import { Ticket } from '../components/Ticket';
import { useAnnouncement } from '../hooks/useAnnouncement';

type Props = { facts: FlightFacts; verdict: FailedVerdict };

export function NothingDue(props: Props) {
  const words = useWords();
  const title = words.t(`result.failures.${props.verdict.failed}.title`);
  const body = explainFailure(props.facts, props.verdict, words);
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

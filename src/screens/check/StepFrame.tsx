import { StyleSheet, View } from 'react-native';
import { useWords } from '../../store/hooks';
import { STEPS, type Answers } from '../../utils/check/answers';
import { routeToCheck } from '../../utils/check/connections';
import { flightNumberOf } from '../../utils/check/operator';
import type { Question } from '../../utils/check/questions';
import type { Matter } from '../../utils/claims/matter';
import { placesOf } from '../../utils/directory/places';
import { answered } from '../../utils/forms/reading';
import { Stack } from '../components/Layout';
import { Meter } from '../components/Meter';
import { Heading, Text } from '../components/Text';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Fields } from '../hooks/fields';
import { space } from '../theme/metrics';

export type StepProps = {
  form: Fields<Answers>;
  /** The kind of claim being edited. A flight's cannot become a bag's, nor the other way round. */
  editing?: Matter['kind'];
  /** The question that the passenger came back to change. */
  question?: Question;
};

export function Progress({ done }: { done: number }) {
  return (
    <View style={styles.progress}>
      <Meter filled={done} outOf={STEPS.length} color="primary" />
    </View>
  );
}

export function StepHeading({ title, subtitle }: { title: string; subtitle: string }) {
  useAnnouncement(title);
  return (
    <Stack gap="xs">
      <Heading variant="title">{title}</Heading>
      <Text color="muted">{subtitle}</Text>
    </Stack>
  );
}

/** From the third step on, the heading names the flight. */
export function FlightHeading({ title, answers }: { title: string; answers: Answers }) {
  const words = useWords();
  const parts = [
    flightNumberOf(answers),
    words.route(placesOf(routeToCheck(answers))),
    words.day(answered(answers.flightDate)),
  ];
  return <StepHeading title={title} subtitle={parts.join(' · ')} />;
}

const styles = StyleSheet.create({
  progress: { padding: space.l, paddingTop: space.xs },
});

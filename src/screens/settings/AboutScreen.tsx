import credits from '../../../assets/data/credits.json';
import { useWords } from '../../store/hooks';
import { Card, Stack } from '../components/Layout';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ route }: ScreenProps<'About'>) {
  const { topic } = route.params;
  const { t } = useWords();
  return (
    <Screen title={t(`about.${topic}.title`)}>
      <Card>
        <Text>{t(`about.${topic}.body`)}</Text>
      </Card>
      {topic === 'credits' && <Credits />}
    </Screen>
  );
}

/** Names and licences stay as their owners wrote them, in every language. */
function Credits() {
  return (
    <>
      <Card>
        {credits.sources.map(({ name, licence }) => (
          <Stack key={name}>
            <Text selectable variant="smallStrong">
              {name}
            </Text>
            <Text selectable variant="caption" color="muted">
              {licence}
            </Text>
          </Stack>
        ))}
      </Card>
      <Card>
        {credits.licences.map(text => (
          <Text key={text} selectable variant="caption" color="muted">
            {text}
          </Text>
        ))}
      </Card>
    </>
  );
}

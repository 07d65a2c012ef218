import { ScrollView, StyleSheet } from 'react-native';
import { useServices, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { namesOnClaim } from '../../utils/claims/details';
import type { LetterKind } from '../../utils/claims/events';
import { availableLetters } from '../../utils/letters/availability';
import { writeLetter } from '../../utils/letters/writeLetter';
import { present } from '../../utils/present';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCurrentLetter } from '../hooks/useCurrentLetter';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { useColors } from '../theme/colors';
import { radius, space } from '../theme/metrics';

type Props = { claim: Claim; kind?: LetterKind; task: Task };

/** One button for each thing that an airline's form asks for. */
export function CopyBar({ claim, kind, task }: Props) {
  const words = useWords();
  const { t } = words;
  const { card } = useColors();
  const { clipboard } = useServices();
  const { copy } = useSending(claim, task);
  const options = useLetterOptions(claim);
  const gate = useUnlockGate(claim);
  const current = useCurrentLetter(claim);

  const draft = (of: LetterKind) => ({ kind: of, write: () => writeLetter(claim, of, options) });
  const main = kind ? draft(kind) : current;
  const offersShort =
    main?.kind === 'DEMAND' &&
    gate.allowsLetter('SHORT_DEMAND') &&
    availableLetters(claim).includes('SHORT_DEMAND');
  const letters = present([main, offersShort && draft('SHORT_DEMAND')]);

  const { bookingRef, caseNumber, address } = claim.details;
  const flightDay = words.day(claim.facts.flightDate);
  const items = present([
    fact(t('details.bookingRef'), bookingRef),
    fact(t('check.flight.number'), claim.flightNumber.replace(' ', '')),
    ...letters.map(letter => {
      const label = t(`letters.kinds.${letter.kind}.name`);
      return {
        label,
        onPress: () => copy(letter.kind, letter.write(), t('airlinePage.copied', { label })),
      };
    }),
    ...namesOnClaim(claim).map(name => fact(name, name)),
    fact(flightDay, flightDay),
    caseNumber !== '' && fact(t('claim.facts.caseNumber'), caseNumber),
    address !== '' && fact(t('airlinePage.address'), address),
  ]);

  function fact(label: string, text: string) {
    const onPress = () =>
      task.run(async () => {
        clipboard.copy(text);
        return { tone: 'good', text: t('airlinePage.copied', { label }) };
      });
    return { label, onPress };
  }

  return (
    <ScrollView
      role="toolbar"
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bar}
    >
      {items.map(({ label, onPress }, index) => (
        <Touchable
          key={index}
          aria-label={t('airlinePage.copy', { label })}
          onPress={onPress}
          style={[styles.chip, { backgroundColor: card }]}
        >
          <Icon name="content-copy" size={18} />
          <Text variant="smallStrong">{label}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.s },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
  },
});

import { ScrollView, StyleSheet } from 'react-native';
import { useWords } from '../../store/hooks';
import { accountParts } from '../../utils/claims/bankAccount';
import type { Claim } from '../../utils/claims/claim';
import { namesOnClaim } from '../../utils/claims/detailsForm';
import type { LetterKind } from '../../utils/claims/letterKinds';
import { writeVersion } from '../../utils/letters/versions';
import { present } from '../../utils/present';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCopy } from '../hooks/useCopy';
import { useCurrentLetter } from '../hooks/useCurrentLetter';
import { useLetterOptions } from '../hooks/useLetterOptions';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { radius, space } from '../theme/metrics';
import { usePaint } from '../theme/paint';

type Props = { claim: Claim; kind?: LetterKind; task: Task };

/** One button for each thing that an airline's form asks for. */
export function CopyBar({ claim, kind, task }: Props) {
  const words = useWords();
  const { t } = words;
  const paint = usePaint();
  const copyText = useCopy(task);
  const sending = useSending(claim, task);
  const options = useLetterOptions(claim);
  const gate = useUnlockGate(claim);
  const current = useCurrentLetter(claim);

  const main = kind ?? current;
  const offersShort = main === 'DEMAND' && gate.allowsLetter('SHORT_DEMAND');
  const letters = present<LetterKind>([main, offersShort && 'SHORT_DEMAND']);

  const { bookingRef, caseNumber, address, email, phone, account } = claim.details;
  const flightDay = words.day(claim.journey.flightDate);
  const items = present([
    fact(t('details.bookingRef'), bookingRef),
    fact(t('check.flight.number'), claim.journey.flightNumber.replace(' ', '')),
    ...letters.map(letter => {
      const label = t(`letters.kinds.${letter}.name`);
      return {
        label,
        onPress: () =>
          sending.copy(writeVersion(claim, letter, options), t('airlinePage.copied', { label })),
      };
    }),
    ...namesOnClaim(claim).map(name => fact(name, name)),
    fact(flightDay, flightDay),
    caseNumber !== '' && fact(t('claim.facts.caseNumber'), caseNumber),
    address !== '' && fact(t('airlinePage.address'), address),
    email !== '' && fact(email, email),
    phone !== '' && fact(phone, phone),
    ...(account ? accountParts(words, account) : []).map(({ label, text }) => fact(label, text)),
  ]);

  function fact(label: string, text: string) {
    return { label, onPress: () => copyText(text, t('airlinePage.copied', { label })) };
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
          style={[styles.chip, paint.ground.card]}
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

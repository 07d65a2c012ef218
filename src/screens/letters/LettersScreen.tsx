import { useWords } from '../../store/hooks';
import { everyLetterSent } from '../../utils/claims/moves';
import { availableLetters } from '../../utils/letters/availability';
import { EmptyState } from '../components/EmptyState';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Heading } from '../components/Text';
import { useUnlockGate } from '../hooks/useUnlockGate';
import type { ClaimScreenProps } from '../navigation/routes';
import { LetterRow } from './PaperRows';

export function LettersScreen({ claim, navigation }: ClaimScreenProps<'Letters'>) {
  const words = useWords();
  const { t } = words;
  const gate = useUnlockGate(claim);
  const sent = everyLetterSent(claim);
  const available = availableLetters(claim);

  return (
    <Screen title={t('sending.letters')}>
      {sent.length > 0 && (
        <>
          <Heading>{t('sending.sent')}</Heading>
          <RowGroup>
            {sent.map(({ id, on, kind }) => (
              <Row
                key={id}
                icon="file-check-outline"
                label={t(`letters.kinds.${kind}.name`)}
                detail={t('sending.sentOn', { date: words.day(on) })}
                onPress={() =>
                  navigation.navigate('SentLetter', { claimId: claim.id, eventId: id })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {available.length > 0 && (
        <>
          <Heading>{t('sending.ready')}</Heading>
          <RowGroup>
            {available.map(kind => (
              <LetterRow
                key={kind}
                kind={kind}
                isLocked={!gate.allowsLetter(kind)}
                onPress={() => gate.openLetter(kind)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {sent.length + available.length === 0 && (
        <EmptyState
          icon="file-document-outline"
          title={t('sending.none.title')}
          body={t('sending.none.body')}
        />
      )}
    </Screen>
  );
}

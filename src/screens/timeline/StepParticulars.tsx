import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { describeItem } from '../../utils/claims/describe';
import type { ClaimEvent } from '../../utils/claims/events';
import { openOn } from '../../utils/claims/items';
import { namesAReplyDay } from '../../utils/claims/letterKinds';
import { lastMoveOf } from '../../utils/claims/moves';
import { progressOf } from '../../utils/claims/progress';
import { canWrite } from '../../utils/letters/availability';
import { LinkButton } from '../components/Button';
import { Card } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Fact, Row, RowGroup } from '../components/Row';
import { Heading, Text } from '../components/Text';
import { CourtStepFacts } from '../court/CourtStepFacts';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { Paper } from '../letters/Paper';

/** What a step holds beyond its line on the timeline and its note. */
export function StepParticulars({ claim, event }: { claim: Claim; event: ClaimEvent }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const gate = useUnlockGate(claim);

  switch (event.type) {
    case 'LETTER_SENT':
      return (
        <>
          {namesAReplyDay(event.kind) && (
            <Card gap="xs">
              {event.asksFor.length > 0 && (
                <Fact label={t('timeline.askedFor')} value={words.sums(event.asksFor)} />
              )}
              <Fact label={t('timeline.replyBy')} value={words.day(event.replyBy)} />
            </Card>
          )}
          <Paper letter={event.letter} />
        </>
      );
    case 'AGREED':
    case 'PAYMENT':
      return <ItemsCovered claim={claim} covers={event.covers} />;
    case 'REFUSED':
      if (event !== lastMoveOf(claim, 'REFUSED') || !canWrite(claim, 'REBUTTAL')) return null;
      return (
        <RowGroup>
          <Row
            icon="scale-balance"
            label={t('steps.ANSWER_REFUSAL.action')}
            onPress={() => gate.openScreen('Refusal')}
          />
        </RowGroup>
      );
    case 'COURT':
      return <CourtStepFacts step={event.step} />;
    case 'DOCUMENTS_ASKED':
      return (
        <Card gap="xs">
          {event.wanted.map(item => (
            <Text key={item}>{t(`reply.wanted.${item}`)}</Text>
          ))}
        </Card>
      );
    case 'AIRLINE_CHANGED':
      return (
        <Notice tone="info" text={t('timeline.changeBack')}>
          <LinkButton
            label={t('claim.menu.editFlight')}
            onPress={() => navigation.navigate('Check', { claimId: claim.id })}
          />
        </Notice>
      );
    case 'OFFERED':
    case 'ON_HOLD':
    case 'REFERRED':
    case 'DECIDED':
    case 'CLOSED':
    case 'REOPENED':
      return null;
  }
}

function ItemsCovered({ claim, covers }: { claim: Claim; covers: string[] }) {
  const words = useWords();
  const { t } = words;
  const items = progressOf(claim).items.filter(({ id }) => covers.includes(id));
  const coversOthers = items.length < covers.length;
  return (
    <Card gap="xs">
      <Heading>{t('timeline.covers')}</Heading>
      {items.map(item => (
        <Fact key={item.id} label={describeItem(words, item)} value={words.money(item.claimed)} />
      ))}
      {coversOthers && (
        <Text variant="small" color="muted">
          {t('reply.covers.unlisted')}
        </Text>
      )}
      <Fact
        label={t('claim.balances.open')}
        value={words.sums(openOn(items)) || t('claim.balances.nothing')}
      />
    </Card>
  );
}

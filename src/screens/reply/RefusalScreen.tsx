import { useToday, useWords } from '../../store/hooks';
import { lastMoveOf } from '../../utils/claims/moves';
import { pleadingOf } from '../../utils/claims/pleadingOf';
import { quoteOf, refusalInForce } from '../../utils/claims/refusals';
import type { Holds } from '../../utils/terms/pleading';
import { LinkButton } from '../components/Button';
import { Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Heading, Text } from '../components/Text';
import { Topic } from '../components/Topic';
import { DestinationButton } from '../navigation/DestinationButton';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import type { Tone } from '../theme/colors';

const TONES: Record<Holds, Tone> = { NO: 'good', MAYBE: 'warning', PROBABLY: 'danger' };

export function RefusalScreen({ claim, navigation }: ClaimScreenProps<'Refusal'>) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const refusal = refusalInForce(claim);
  if (!refusal) return <Gone />;

  const { ground } = refusal;
  const advice = pleadingOf(claim, words, today).adviceOnRefusal(ground);
  const { holds, source, earlierStory: before, rulings } = advice;

  return (
    <Screen
      title={t('refusal.title')}
      footer={
        <DestinationButton
          label={t('refusal.read')}
          destination={['Letter', { claimId: claim.id, kind: 'REBUTTAL' }]}
        />
      }
    >
      <Stack gap="xs">
        <Text color="muted">
          {t('refusal.theySaid', { ground: quoteOf(refusal) || t(`grounds.${ground}.label`) })}
        </Text>
        <Heading variant="title">{t(`refusal.holds.${holds}.title`)}</Heading>
      </Stack>
      <Notice tone={TONES[holds]} text={advice.text}>
        {source && (
          <Text variant="caption" color="muted">
            {source}
          </Text>
        )}
      </Notice>
      {lastMoveOf(claim, 'REFUSED')?.ground === 'UNCHANGED' && (
        <Notice tone="info" text={t('refusal.unchanged')}>
          <LinkButton
            label={t('forum.title')}
            onPress={() => navigation.navigate('Forum', { claimId: claim.id })}
          />
        </Notice>
      )}
      {ground === 'OTHER' && (
        <RowGroup>
          <Row
            icon="pencil-outline"
            label={t('refusal.yourReply')}
            onPress={() => navigation.navigate('OwnWords', { claimId: claim.id, kind: 'REBUTTAL' })}
          />
        </RowGroup>
      )}
      {before && (
        <Topic icon="swap-horizontal" title={t('refusal.changedStory.title')}>
          <Text variant="small">
            {t('refusal.changedStory.body', { reason: t(`grounds.${before}.phrase`) })}
          </Text>
        </Topic>
      )}
      {rulings.length > 0 && (
        <Topic icon="scale-balance" title={t('refusal.rulings')}>
          {rulings.map(ruling => (
            <Text key={ruling} variant="small">
              {ruling}
            </Text>
          ))}
        </Topic>
      )}
      <Topic icon="lightbulb-outline" title={t('refusal.whatToDo')}>
        <Text variant="small">{advice.whatToDo}</Text>
      </Topic>
    </Screen>
  );
}

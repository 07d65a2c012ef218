import { useToday, useWords } from '../../store/hooks';
import { earlierStory } from '../../utils/claims/changedStory';
import { lastEventOf } from '../../utils/claims/history';
import { assessRefusal, type Holds } from '../../utils/claims/refusals';
import { causeAuthority } from '../../utils/flight/rules/causes';
import { citeAuthority, statePoint } from '../../utils/law/cite';
import { RULE_SETS } from '../../utils/flight/rules/ruleSets';
import { Button } from '../components/Button';
import { Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Heading, Text } from '../components/Text';
import { Topic } from '../components/Topic';
import type { ClaimScreenProps } from '../navigation/routes';
import { Gone } from '../navigation/withClaim';
import type { Tone } from '../theme/colors';

const TONES: Record<Holds, Tone> = { NO: 'good', MAYBE: 'warning', PROBABLY: 'danger' };

export function RefusalScreen({ claim, navigation }: ClaimScreenProps<'Refusal'>) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const ground = lastEventOf(claim, 'REFUSED')?.what.ground;
  if (!ground) return <Gone />;

  const rules = RULE_SETS[claim.verdict.ruleSet];
  const assessment = assessRefusal(claim, ground, today);
  const { holds, points } = assessment;
  const before = earlierStory(claim, ground);

  return (
    <Screen
      title={t('refusal.title')}
      footer={
        <Button
          label={t('refusal.read')}
          onPress={() => navigation.navigate('Letter', { claimId: claim.id, kind: 'REBUTTAL' })}
        />
      }
    >
      <Stack gap="xs">
        <Text color="muted">{t('refusal.theySaid', { ground: t(`grounds.${ground}.label`) })}</Text>
        <Heading variant="title">{t(`refusal.holds.${holds}.title`)}</Heading>
      </Stack>
      {assessment.answer === 'CAUSE' ? (
        <Notice tone={TONES[holds]} text={t(`grounds.${assessment.cause}.advice`)}>
          <Text variant="caption" color="muted">
            {citeAuthority(words, causeAuthority(assessment.cause, claim.facts.disruption, rules))}
          </Text>
        </Notice>
      ) : (
        <Notice tone={TONES[holds]} text={t(`refusal.answers.${assessment.answer}.advice`)} />
      )}
      {before && (
        <Topic icon="swap-horizontal" title={t('refusal.changedStory.title')}>
          <Text variant="small">
            {t('refusal.changedStory.body', { reason: t(`grounds.${before}.phrase`) })}
          </Text>
        </Topic>
      )}
      {points.length > 0 && (
        <Topic icon="scale-balance" title={t('refusal.rulings')}>
          {points.map(point => (
            <Text key={point} variant="small">
              {statePoint(words, point, rules.regime)}
            </Text>
          ))}
        </Topic>
      )}
      <Topic icon="lightbulb-outline" title={t('refusal.whatToDo')}>
        <Text variant="small">{t(`refusal.holds.${holds}.next`)}</Text>
      </Topic>
    </Screen>
  );
}

import { useToday, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { forumName } from '../../utils/claims/describe';
import { forumClosesOn, forumOpensOn } from '../../utils/claims/forum';
import { termsOf } from '../../utils/claims/matter';
import { wasReferred } from '../../utils/claims/moves';
import {
  regulatorOf,
  UK_MEMBER_LIST_URL,
  type RegulatorId,
} from '../../utils/directory/regulators';
import { availableLetters } from '../../utils/letters/availability';
import type { Forum } from '../../utils/terms/terms';
import { Button, LinkButton } from '../components/Button';
import { Card, Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Fact, Row, RowGroup } from '../components/Row';
import { Heading, Text } from '../components/Text';
import { Topic } from '../components/Topic';
import { useSending } from '../hooks/useSending';
import type { Task } from '../hooks/useTask';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { useBrowser } from './useBrowser';

type Props = { claim: Claim; task: Task };

export function LeadCard({ claim, forum, task }: Props & { forum: Forum }) {
  const words = useWords();
  const { t } = words;
  const open = useBrowser(task);
  const { regulatorId } = termsOf(claim);
  if (!regulatorId) return null;

  const isKnown = forum.kind !== 'UNKNOWN_SCHEME';

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="caption" color="muted">
          {t('forum.lead', { country: words.country(regulatorId) })}
        </Text>
        <Heading variant="heading">{forumName(words, claim, forum)}</Heading>
        <Text variant="small">
          {isKnown ? t(`forum.powers.${forum.power}`) : t('forum.unknownScheme.body')}
        </Text>
      </Stack>
      <ForumDates claim={claim} forum={forum} />
      <Button
        icon="open-in-new"
        look="accent"
        label={t(isKnown ? 'forum.openSite' : 'forum.caaList')}
        onPress={() => open(forum.url)}
      />
      {forum.kind === 'SCHEME' && forum.ukSchemeId && (
        <Text variant="small">{t(`forum.schemes.${forum.ukSchemeId}`)}</Text>
      )}
      {forum.kind === 'REGULATOR' && <RegulatorNotes id={regulatorId} task={task} />}
      {isKnown && regulatorId === 'GB' && (
        <LinkButton
          icon="open-in-new"
          label={t('forum.caaList')}
          onPress={() => open(UK_MEMBER_LIST_URL)}
        />
      )}
    </Card>
  );
}

function ForumDates({ claim, forum }: { claim: Claim; forum: Forum }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { count, unit } = forum.wait;
  const opensOn = forumOpensOn(claim, forum);
  const closesOn = forumClosesOn(claim, forum);

  return (
    <Stack gap="s">
      {opensOn && <Fact label={t('forum.opensOn')} value={words.day(opensOn)} />}
      {closesOn && <Fact label={t('deadlines.FORUM.label')} value={words.day(closesOn)} />}
      <Text variant="caption" color="muted">
        {t(`forum.wait.${unit}`, { count })}
      </Text>
      {forum.windows.map(
        ({ from, months }) =>
          (from === 'DEMAND' || from === 'REFUSAL') && (
            <Text key={from} variant="caption" color="muted">
              {t(`forum.window.${from}`, { months })}
            </Text>
          ),
      )}
      {closesOn && closesOn < today && !wasReferred(claim) && (
        <Notice tone="warning" text={t('forum.closed')} />
      )}
    </Stack>
  );
}

export function PapersCard({ claim, task }: Props) {
  const { t } = useWords();
  const { openLetter } = useUnlockGate(claim);
  const { shareCaseFile } = useSending(claim, task);
  const letters = availableLetters(claim).filter(kind =>
    ['FINAL_NOTICE', 'COMPLAINT', 'BEFORE_ACTION'].includes(kind),
  );
  return (
    <RowGroup>
      {letters.map(kind => (
        <Row
          key={kind}
          icon="file-document-outline"
          label={t(`letters.kinds.${kind}.name`)}
          detail={t(`letters.kinds.${kind}.purpose`)}
          onPress={() => openLetter(kind)}
        />
      ))}
      <Row
        icon="folder-outline"
        label={t('letters.caseFile.name')}
        detail={t('claim.actions.caseFileDetail')}
        trailingIcon="export-variant"
        onPress={shareCaseFile}
      />
    </RowGroup>
  );
}

type RegulatorProps = { id: RegulatorId; task: Task };

export function RegulatorCard({ id, task }: RegulatorProps) {
  const words = useWords();
  const { t } = words;
  const open = useBrowser(task);
  const { url } = regulatorOf(id);
  return (
    <Topic icon="bank-outline" title={t('forum.regulator', { country: words.country(id) })}>
      <Text variant="smallStrong">{t(`regulators.${id}.name`)}</Text>
      <RegulatorNotes id={id} task={task} />
      <Button
        icon="open-in-new"
        look="secondary"
        label={t('forum.openRegulator')}
        onPress={() => open(url)}
      />
    </Topic>
  );
}

function RegulatorNotes({ id, task }: RegulatorProps) {
  const { t } = useWords();
  const open = useBrowser(task);
  const { urlIsHomePage, alternateUrl, otherBody } = regulatorOf(id);
  return (
    <Stack>
      <Text variant="small">{t(`regulators.${id}.note`)}</Text>
      {urlIsHomePage && <Text variant="small">{t('forum.homePageOnly')}</Text>}
      {otherBody && (
        <LinkButton icon="open-in-new" label={otherBody.name} onPress={() => open(otherBody.url)} />
      )}
      {alternateUrl && (
        <LinkButton
          icon="open-in-new"
          label={t('forum.secondLink')}
          onPress={() => open(alternateUrl)}
        />
      )}
    </Stack>
  );
}

export function CourtCard({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const { matter } = claim;
  const { courtDeadline } = termsOf(claim);
  const limit =
    matter.kind === 'FLIGHT'
      ? t(`regulators.${matter.verdict.regulatorId}.limit`)
      : t(`bag.forum.limit.${matter.limits.cover}`);
  return (
    <Topic icon="gavel" title={t('forum.court')}>
      {courtDeadline && (
        <Fact label={t('deadlines.COURT.label')} value={words.day(courtDeadline)} />
      )}
      <Text variant="small">{limit}</Text>
      <Text variant="small">{t('forum.clockKeepsRunning')}</Text>
    </Topic>
  );
}

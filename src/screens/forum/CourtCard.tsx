import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { termsOf } from '../../utils/claims/matter';
import { Fact } from '../components/Row';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';
import { FrenchRulesNotice } from '../court/CourtNotices';
import { CourtRow } from '../court/CourtRow';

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
      <FrenchRulesNotice claim={claim} />
      <CourtRow claim={claim} />
    </Topic>
  );
}

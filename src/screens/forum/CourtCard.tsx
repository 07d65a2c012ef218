import { useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { termsOf } from '../../utils/claims/matter';
import { matterInDispute } from '../../utils/claims/matterInDispute';
import { Card } from '../components/Layout';
import { Fact } from '../components/Row';
import { Text } from '../components/Text';
import { FrenchRulesNotice } from '../court/CourtNotices';
import { CourtRow } from '../court/CourtRow';

export function CourtCard({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const matter = matterInDispute(claim);
  const { courtDeadline } = termsOf({ matter });
  const limit =
    matter.kind === 'FLIGHT'
      ? t(`regulators.${matter.verdict.regulatorId}.limit`)
      : t(`bag.forum.limit.${matter.limits.cover}`);
  return (
    <Card gap="s">
      <CourtRow claim={claim} />
      {courtDeadline && (
        <Fact label={t('deadlines.COURT.label')} value={words.day(courtDeadline)} />
      )}
      <Text variant="small">{`${limit} ${t('forum.clockKeepsRunning')}`}</Text>
      <FrenchRulesNotice claim={claim} />
    </Card>
  );
}

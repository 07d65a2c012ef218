import { useWords } from '../../store/hooks';
import { receiptsOf } from '../../utils/claims/attachments';
import { openIn, openItems } from '../../utils/claims/balances';
import { termsOf } from '../../utils/claims/matter';
import { progressOf } from '../../utils/claims/progress';
import { canSendCostsLater } from '../../utils/letters/availability';
import { present } from '../../utils/present';
import { totalOf, type Cost, type CostKind } from '../../utils/terms/costs';
import { LinkButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import type { IconName } from '../components/Icon';
import { Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useUnlockGate } from '../hooks/useUnlockGate';
import { DestinationButton } from '../navigation/DestinationButton';
import type { ClaimScreenProps } from '../navigation/routes';
import { CostWarnings } from './CostWarnings';

const ICONS: Record<CostKind, IconName> = {
  MEALS: 'silverware-fork-knife',
  HOTEL: 'bed-outline',
  TRANSPORT: 'taxi',
  TRANSFER: 'bus',
  REPLACEMENT: 'airplane',
  REFUND: 'cash-refund',
  LOST_BOOKING: 'calendar-remove-outline',
  ONWARD_TICKET: 'train',
  WAGES: 'briefcase-outline',
  PURCHASES: 'tshirt-crew-outline',
  REPAIR: 'wrench-outline',
  CONTENTS: 'bag-suitcase-off-outline',
  HIRE: 'wheelchair-accessibility',
  BAG_FEE: 'tag-outline',
};

export function CostsScreen({ claim, navigation }: ClaimScreenProps<'Costs'>) {
  const words = useWords();
  const { t } = words;
  const { id: claimId, matter, costs } = claim;
  const canAdd = termsOf(claim).costKinds.length > 0;
  const { openLetter } = useUnlockGate(claim);
  const unpaid = new Map(openItems(claim).map(item => [item.id, item.open]));
  const isJudgmentOpen = openIn(claim, 'JUDGMENT').length > 0;

  function detailOf({ id, description, paidOn, amount }: Cost) {
    const count = receiptsOf(claim, id).length;
    const open = unpaid.get(id);
    return present([
      description,
      paidOn && words.day(paidOn),
      count > 0 ? t('costs.receiptCount', { count }) : t('costs.noReceipt'),
      !open && !isJudgmentOpen && t('reply.covers.paid'),
      open &&
        open.minorUnits < amount.minorUnits &&
        t('reply.covers.open', { sum: words.money(open) }),
    ]).join(' · ');
  }

  return (
    <Screen
      title={t('costs.title')}
      footer={
        canAdd && (
          <DestinationButton
            icon="plus"
            label={t('costs.add')}
            destination={['Cost', { claimId }]}
          />
        )
      }
    >
      {progressOf(claim).isClosed && <Notice tone="info" text={t('costs.claimEnded')} />}
      {costs.length === 0 ? (
        <EmptyState
          icon="receipt-text-outline"
          title={t('costs.empty.title')}
          body={t(matter.kind === 'FLIGHT' ? 'costs.empty.body' : `bag.noCosts.${matter.kind}`)}
        />
      ) : (
        <>
          <Stack>
            <Text variant="title">{words.sums(totalOf(costs))}</Text>
            <Text variant="caption" color="muted">
              {t('costs.totalNote')}
            </Text>
          </Stack>
          <RowGroup>
            {costs.map(cost => (
              <Row
                key={cost.id}
                icon={ICONS[cost.kind]}
                label={t(`costs.kinds.${cost.kind}`)}
                value={words.money(cost.amount)}
                detail={detailOf(cost)}
                onPress={() => navigation.navigate('Cost', { claimId, costId: cost.id })}
              />
            ))}
          </RowGroup>
          <CostWarnings claim={claim} />
          {canSendCostsLater(claim) && (
            <Notice tone="info" text={t('costs.afterSending')}>
              <LinkButton
                label={t('letters.kinds.BALANCE.name')}
                onPress={() => openLetter('BALANCE')}
              />
            </Notice>
          )}
        </>
      )}
    </Screen>
  );
}

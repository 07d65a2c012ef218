import { useWords } from '../../store/hooks';
import { balanceOf } from '../../utils/claims/balances';
import { hasReachedAirline } from '../../utils/claims/dates';
import { isOpen } from '../../utils/claims/history';
import { claimableKinds } from '../../utils/flight/rules/costKinds';
import { present } from '../../utils/present';
import { totalOf, type Cost, type CostKind } from '../../utils/terms/costs';
import { Button, LinkButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import type { IconName } from '../components/Icon';
import { Stack } from '../components/Layout';
import { Notice } from '../components/Notice';
import { Row, RowGroup } from '../components/Row';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useUnlockGate } from '../hooks/useUnlockGate';
import type { ClaimScreenProps } from '../navigation/routes';

const ICONS: Record<CostKind, IconName> = {
  MEALS: 'silverware-fork-knife',
  HOTEL: 'bed-outline',
  TRANSPORT: 'taxi',
  REPLACEMENT: 'airplane',
  REFUND: 'cash-refund',
};

export function CostsScreen({ claim, navigation }: ClaimScreenProps<'Costs'>) {
  const words = useWords();
  const { t } = words;
  const { id: claimId, costs } = claim;
  const canAdd = claimableKinds(claim.facts, claim.verdict).length > 0;
  const { openLetter } = useUnlockGate(claim);
  const { open, received } = balanceOf(claim, 'COSTS');
  const repaid = words.sums(received);
  const offersALetter = isOpen(claim) && hasReachedAirline(claim) && open.length > 0;

  const detailOf = ({ description, paidOn, receipts }: Cost) =>
    present([
      description,
      paidOn && words.day(paidOn),
      receipts.length > 0
        ? t('costs.receiptCount', { count: receipts.length })
        : t('costs.noReceipt'),
    ]).join(' · ');

  return (
    <Screen
      title={t('costs.title')}
      footer={
        canAdd && (
          <Button
            icon="plus"
            label={t('costs.add')}
            onPress={() => navigation.navigate('Cost', { claimId })}
          />
        )
      }
    >
      {!isOpen(claim) && <Notice tone="info" text={t('costs.claimEnded')} />}
      {repaid ? <Notice tone="info" text={t('costs.repaid', { sum: repaid })} /> : null}
      {costs.length === 0 ? (
        <EmptyState
          icon="receipt-text-outline"
          title={t('costs.empty.title')}
          body={t('costs.empty.body')}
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
          {offersALetter && (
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

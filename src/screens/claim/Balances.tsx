import { useWords } from '../../store/hooks';
import { claimedIn, outstanding, received } from '../../utils/claims/balances';
import type { Claim } from '../../utils/claims/claim';
import { BALANCE_KINDS, isCourtItem } from '../../utils/claims/items';
import { progressOf } from '../../utils/claims/progress';
import { isOpen } from '../../utils/claims/status';
import { wordFor } from '../../utils/terms/costs';
import { Card } from '../components/Layout';
import { Fact } from '../components/Row';

/** Shown once there is more to the money than the one figure at the top. */
export function Balances({ claim }: { claim: Claim }) {
  const words = useWords();
  const { t } = words;
  const { items, payments, offerToAnswer, agreedAndUnpaid } = progressOf(claim);
  const isPartPaid = isOpen(claim) && payments.length > 0;
  const isAgreed = isOpen(claim) && agreedAndUnpaid.length > 0;
  const hasOtherItems = claim.costs.length > 0 || items.some(isCourtItem);
  if (!isAgreed && !offerToAnswer && !isPartPaid && !hasOtherItems) return null;

  return (
    <Card gap="xs">
      {BALANCE_KINDS.filter(kind => claimedIn(claim, kind).length > 0).map(kind => (
        <Fact
          key={kind}
          label={t(`claim.balances.${kind}`, { context: wordFor(claim.costs) })}
          value={words.sums(claimedIn(claim, kind))}
        />
      ))}
      {payments.length > 0 && (
        <Fact label={t('claim.balances.received')} value={words.sums(received(claim))} />
      )}
      <Fact
        label={t('claim.balances.open')}
        value={words.sums(outstanding(claim)) || t('claim.balances.nothing')}
      />
      {isAgreed && <Fact label={t('claim.balances.agreed')} value={words.sums(agreedAndUnpaid)} />}
    </Card>
  );
}

import { useWords } from '../../store/hooks';
import { balanceOf } from '../../utils/claims/balances';
import type { Claim } from '../../utils/claims/claim';
import { describeEvent } from '../../utils/claims/describe';
import { BALANCE_KINDS, type BalanceKind } from '../../utils/claims/events';
import { isOpen, lastEventOf } from '../../utils/claims/history';
import { Card, Stack } from '../components/Layout';
import { Point } from '../components/Notice';
import { Fact } from '../components/Row';
import { Heading } from '../components/Text';

/** Shown once there is more to the money than the one figure at the top. */
export function Balances({ claim }: { claim: Claim }) {
  const words = useWords();
  const offer = isOpen(claim) ? lastEventOf(claim, 'OFFERED', 'AGREED') : undefined;
  const isPartPaid = isOpen(claim) && lastEventOf(claim, 'PAYMENT');
  if (!offer && !isPartPaid && claim.costs.length === 0) return null;

  return (
    <Card>
      {BALANCE_KINDS.map(kind => (
        <Balance key={kind} claim={claim} kind={kind} />
      ))}
      {offer && <Point tone="info" text={describeEvent(words, offer)} />}
    </Card>
  );
}

function Balance({ claim, kind }: { claim: Claim; kind: BalanceKind }) {
  const words = useWords();
  const { t } = words;
  const { claimed, received, open } = balanceOf(claim, kind);
  if (claimed.length === 0 && received.length === 0) return null;
  return (
    <Stack gap="xs">
      <Heading>{t(`claim.balances.${kind}`)}</Heading>
      {received.length > 0 && (
        <Fact label={t('claim.balances.received')} value={words.sums(received)} />
      )}
      <Fact
        label={t('claim.balances.open')}
        value={words.sums(open) || t('claim.balances.nothing')}
      />
    </Stack>
  );
}

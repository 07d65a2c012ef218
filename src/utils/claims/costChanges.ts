import { totalByCurrency } from '../money/money';
import { withCost, type Cost } from '../terms/costs';
import { receiptsOf, withAttachmentsReplaced } from './attachments';
import { paymentsForUnlistedCosts } from './balances';
import type { Claim } from './claim';
import type { EnteredCost } from './costForm';
import type { StepOf } from './events';
import { withCorrection } from './steps';

export function withEnteredCost(
  claim: Claim,
  { cost, attachments, wasRepaid }: EnteredCost,
): Claim {
  const listed: Claim = {
    ...withAttachmentsReplaced(claim, receiptsOf(claim, cost.id), attachments),
    costs: withCost(claim.costs, cost),
  };
  const repayments = wasRepaid ? paymentsForUnlistedCosts(claim) : [];
  return repayments.reduce(
    (soFar, payment) => withCorrection(soFar, payment.id, alsoCovering(payment, cost), payment.on),
    listed,
  );
}

export function withoutCost(claim: Claim, costId: string): Claim {
  return {
    ...claim,
    costs: claim.costs.filter(cost => cost.id !== costId),
    attachments: claim.attachments.filter(attachment => attachment.costId !== costId),
  };
}

function alsoCovering(payment: StepOf<'PAYMENT'>, { id, amount }: Cost): StepOf<'PAYMENT'> {
  const { covers, settledUpTo } = payment;
  return {
    ...payment,
    covers: [...covers, id],
    settledUpTo: settledUpTo && totalByCurrency([...settledUpTo, amount]),
  };
}

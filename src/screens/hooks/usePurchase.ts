import type { PurchaseOutcome } from '../../api/purchases';
import { useServices, useWords } from '../../store/hooks';
import type { Message } from '../components/Notice';
import type { Task } from './useTask';

export function usePurchase(task: Task) {
  const { purchases } = useServices();
  const { t } = useWords();

  function messageFor(outcome: PurchaseOutcome): Message {
    switch (outcome.status) {
      case 'UNLOCKED':
        return { tone: 'good', text: t('paywall.outcomes.UNLOCKED') };
      case 'OFFLINE':
        return { tone: 'warning', text: t('common.needsConnection') };
      case 'REFUSED':
        return {
          tone: 'danger',
          text: t('paywall.outcomes.REFUSED', { message: outcome.message }),
        };
      default:
        return { tone: 'info', text: t(`paywall.outcomes.${outcome.status}`) };
    }
  }

  const ask = (request: () => Promise<PurchaseOutcome>) =>
    task.runOnline(async () => messageFor(await request()), t('paywall.unsaved'));

  return { buy: () => ask(() => purchases.buy()), restore: () => ask(() => purchases.restore()) };
}

import type { PurchaseOutcome, PurchaseService, SaveUnlock } from '../../src/api/purchases';
import type { PhoneState } from './phoneState';

const TEST_PRICE = '€4.99';
export const TEST_TOKEN = 'test-purchase';
const REFUSAL_MESSAGE = 'Your payment was declined.';

export function createFakePurchases(state: PhoneState) {
  /** Null while the app is closed. */
  let saveUnlock: SaveUnlock | null = null;

  function isPaid(): boolean {
    const { storeAccount } = state.getState();
    return storeAccount === 'UNFINISHED' || storeAccount === 'OWNED';
  }

  async function deliver(): Promise<PurchaseOutcome> {
    if (!saveUnlock) {
      throw new Error('The purchase service has not been started.');
    }
    await saveUnlock(TEST_TOKEN);
    state.setState({ storeAccount: 'OWNED' });
    return { status: 'UNLOCKED' };
  }

  async function replayUnfinished(): Promise<void> {
    if (saveUnlock && state.getState().storeAccount === 'UNFINISHED') {
      // After a failed save the purchase stays unfinished, and comes back at the next launch.
      await deliver().catch(() => {});
    }
  }

  /** The payment clears, whether the app is running or closed. */
  async function completePendingPurchase(): Promise<void> {
    if (state.getState().storeAccount !== 'PENDING') {
      throw new Error('No purchase is pending.');
    }
    state.setState({ storeAccount: 'UNFINISHED' });
    await replayUnfinished();
  }

  async function pay(): Promise<PurchaseOutcome> {
    switch (state.getState().purchaseOutcome) {
      case 'SUCCESS':
        state.setState({ storeAccount: 'UNFINISHED' });
        return deliver();
      case 'ALREADY_OWNED':
        state.setState({ storeAccount: 'OWNED' });
        return deliver();
      case 'PENDING':
        state.setState({ storeAccount: 'PENDING' });
        return { status: 'PENDING' };
      case 'CANCELLED':
        return { status: 'CANCELLED' };
      case 'REFUSED':
        return { status: 'REFUSED', message: REFUSAL_MESSAGE };
    }
  }

  const service: PurchaseService = {
    start(save) {
      saveUnlock = save;
      replayUnfinished();
      return () => {
        if (saveUnlock === save) {
          saveUnlock = null;
        }
      };
    },
    getPrice: async () => (state.getState().online ? TEST_PRICE : null),
    async buy() {
      if (!state.getState().online) {
        return { status: 'OFFLINE' };
      }
      return isPaid() ? deliver() : pay();
    },
    async restore() {
      if (!state.getState().online) {
        return { status: 'OFFLINE' };
      }
      return isPaid() ? deliver() : { status: 'NOTHING_TO_RESTORE' };
    },
  };

  return { service, completePendingPurchase };
}

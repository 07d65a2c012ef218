import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  parseErrorStringToJsonObj,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'react-native-iap';
import type { Device } from './device';
import { errors } from './errors';

export type PurchaseOutcome =
  | { status: 'UNLOCKED' }
  | { status: 'PENDING' }
  | { status: 'CANCELLED' }
  | { status: 'NOTHING_TO_RESTORE' }
  | { status: 'OFFLINE' }
  | { status: 'REFUSED'; message: string };

/** Saves the unlock on the phone. It rejects when the write fails. */
export type SaveUnlock = (token: string) => Promise<void>;

export interface PurchaseService {
  /**
   * Call once at launch. Every paid purchase goes to `saveUnlock`, whether it comes from `buy`,
   * from `restore`, or was completed while the app was closed. The store hears that it was
   * delivered only after the save, so an unsaved purchase comes back at the next launch.
   * Returns the way to stop.
   */
  start(saveUnlock: SaveUnlock): () => void;
  /** The store's own price text. Null when the store cannot say. */
  getPrice(): Promise<string | null>;
  /** UNLOCKED means paid and saved. Rejects only when `saveUnlock` does. */
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
}

const PRODUCT_ID = 'app.landedlate.unlock';

type StoreAnswer = { purchase: Purchase | undefined } | { error: unknown };

const isUnlock = (purchase: Purchase) => purchase.productId === PRODUCT_ID;
const isPaid = (purchase: Purchase) => purchase.purchaseState === 'purchased';

/** Undefined on iOS, which does not say. */
const acknowledged = (purchase: Purchase) =>
  'isAcknowledgedAndroid' in purchase ? purchase.isAcknowledgedAndroid : undefined;

/** Connects before every use: an earlier attempt may have failed, and Google Play drops the line. */
async function withStore<Result>(ask: () => Promise<Result>): Promise<Result> {
  await initConnection();
  return ask();
}

async function findOwned(): Promise<StoreAnswer> {
  try {
    await withStore(restorePurchases);
    const unlocks = (await getAvailablePurchases()).filter(isUnlock);
    return { purchase: unlocks.find(isPaid) ?? unlocks[0] };
  } catch (error) {
    return { error };
  }
}

function isAlreadyOwned(answer: StoreAnswer): boolean {
  if (!('error' in answer)) return false;
  const { code } = parseErrorStringToJsonObj(answer.error);
  return code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase;
}

function outcomeOfError(error: unknown): PurchaseOutcome {
  const { code, message } = parseErrorStringToJsonObj(error);
  switch (code) {
    case ErrorCode.UserCancelled:
      return { status: 'CANCELLED' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'PENDING' };
    case ErrorCode.NetworkError:
    case ErrorCode.ServiceTimeout:
      return { status: 'OFFLINE' };
    default:
      return { status: 'REFUSED', message };
  }
}

/** The store goes on reporting a purchase until it is finished, so there is nothing to keep. */
function leaveForNextLaunch(error: unknown): void {
  errors.report('PURCHASE', error);
}

export function createPurchases(device: Pick<Device, 'onForeground'>): PurchaseService {
  let saveUnlock: SaveUnlock = () => Promise.reject(new Error('Purchases were not started.'));
  let waitingBuyer: ((answer: StoreAnswer) => void) | undefined;
  let isSaved = false;
  let buying: Promise<PurchaseOutcome> | undefined;

  async function settle(answer: StoreAnswer): Promise<PurchaseOutcome> {
    if ('error' in answer) return outcomeOfError(answer.error);
    const { purchase } = answer;
    if (!purchase) return { status: 'NOTHING_TO_RESTORE' };
    if (!isPaid(purchase)) return { status: 'PENDING' };

    await saveUnlock(purchase.purchaseToken ?? purchase.id);
    isSaved = true;
    if (!acknowledged(purchase)) {
      await finishTransaction({ purchase, isConsumable: false }).catch(leaveForNextLaunch);
    }
    return { status: 'UNLOCKED' };
  }

  function hear(answer: StoreAnswer): void {
    if (waitingBuyer) waitingBuyer(answer);
    else settle(answer).catch(leaveForNextLaunch);
    waitingBuyer = undefined;
  }

  /** Neither store is sure to report what was paid while the app was away, so both are asked. */
  async function settleOwned(): Promise<void> {
    const owned = await withStore(getAvailablePurchases);
    for (const purchase of owned.filter(isUnlock)) {
      if (!isSaved || acknowledged(purchase) === false) await settle({ purchase });
    }
  }

  /** The answer comes to the listeners, whatever `requestPurchase` resolves with. */
  function showPaymentSheet(): Promise<StoreAnswer> {
    return new Promise(resolve => {
      waitingBuyer = resolve;
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
      }).catch(error => hear({ error }));
    });
  }

  async function buyUnlock(): Promise<PurchaseOutcome> {
    const answer = await withStore(showPaymentSheet).catch(error => ({ error }));
    return settle(isAlreadyOwned(answer) ? await findOwned() : answer);
  }

  return {
    start(save) {
      saveUnlock = save;
      const updates = purchaseUpdatedListener(
        purchase => {
          if (isUnlock(purchase)) hear({ purchase });
        },
        // Buying again after a failed save brings the same transaction, and it must be heard.
        { dedupeTransactionIOS: false },
      );
      const failures = purchaseErrorListener(error => hear({ error }));
      // Google refunds a purchase left unfinished for three days, and a launch may be weeks off.
      const askTheStore = () => settleOwned().catch(leaveForNextLaunch);
      const stopAsking = device.onForeground(askTheStore);
      askTheStore();
      return () => {
        stopAsking();
        updates.remove();
        failures.remove();
      };
    },

    async getPrice() {
      try {
        const products = await withStore(() =>
          fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' }),
        );
        return products?.[0]?.displayPrice ?? null;
      } catch (error) {
        errors.report('PURCHASE', error);
        return null;
      }
    },

    buy() {
      buying ??= buyUnlock().finally(() => {
        buying = undefined;
      });
      return buying;
    },

    restore: () => findOwned().then(settle),
  };
}

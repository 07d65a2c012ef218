import * as iap from 'react-native-iap';
import { createPurchases } from './purchases';

jest.mock('./errors');
jest.mock('react-native-nitro-modules', () => ({}));

const store = jest.mocked(iap);
const sku = 'app.landedlate.unlock';
const paid = {
  id: '7',
  productId: sku,
  purchaseState: 'purchased',
  purchaseToken: 'token',
} as iap.Purchase;
const pending: iap.Purchase = { ...paid, purchaseState: 'pending' };

const saveUnlock = jest.fn();
const remove = jest.fn();
const device = { onForeground: jest.fn() };
const idle = () => new Promise(setImmediate);
const report = (purchase: iap.Purchase) =>
  store.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
const reportError = (code: string) =>
  (store.purchaseErrorListener as jest.Mock).mock.lastCall[0]({ code, message: 'No.' });

beforeEach(() => {
  jest.resetAllMocks();
  device.onForeground.mockReturnValue(remove);
  jest.spyOn(iap, 'purchaseUpdatedListener').mockReturnValue({ remove });
  jest.spyOn(iap, 'purchaseErrorListener').mockReturnValue({ remove });
  jest.spyOn(iap, 'initConnection').mockResolvedValue(true);
  jest.spyOn(iap, 'fetchProducts').mockResolvedValue([]);
  jest.spyOn(iap, 'getAvailablePurchases').mockResolvedValue([]);
  jest.spyOn(iap, 'requestPurchase').mockResolvedValue([]);
  jest.spyOn(iap, 'restorePurchases').mockResolvedValue();
  jest.spyOn(iap, 'finishTransaction').mockResolvedValue();
});

async function launch() {
  const purchases = createPurchases(device);
  purchases.start(saveUnlock);
  await idle();
  return purchases;
}

async function buyAnd(storeAnswers: () => void) {
  const outcome = (await launch()).buy();
  await idle();
  storeAnswers();
  return outcome;
}

describe('buying', () => {
  test('a paid purchase is saved, then finished without being consumed', async () => {
    expect(await buyAnd(() => report(paid))).toEqual({ status: 'UNLOCKED' });
    expect(saveUnlock.mock.calls).toEqual([['token']]);
    expect(store.finishTransaction).toHaveBeenCalledWith({ purchase: paid, isConsumable: false });
  });

  test('a failed save rejects and leaves the purchase unfinished', async () => {
    saveUnlock.mockRejectedValue(new Error('disk full'));
    await expect(buyAnd(() => report(paid))).rejects.toThrow('disk full');
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test('a saved purchase unlocks even if finishing it fails', async () => {
    store.finishTransaction.mockRejectedValue({ code: 'network-error' });
    expect(await buyAnd(() => report(paid))).toEqual({ status: 'UNLOCKED' });
  });

  test.each(['pending', 'unknown'] as const)(
    'the state %s unlocks nothing',
    async purchaseState => {
      expect(await buyAnd(() => report({ ...paid, purchaseState }))).toEqual({ status: 'PENDING' });
      expect(saveUnlock).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['user-cancelled', { status: 'CANCELLED' }],
    ['deferred-payment', { status: 'PENDING' }],
    ['pending', { status: 'PENDING' }],
    ['network-error', { status: 'OFFLINE' }],
    ['billing-unavailable', { status: 'REFUSED', message: 'No.' }],
  ])('the error %s gives %j', async (code, outcome) => {
    expect(await buyAnd(() => reportError(code))).toEqual(outcome);
  });

  test('an error that is thrown is read like one that is reported', async () => {
    store.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });
    expect(await (await launch()).buy()).toEqual({ status: 'CANCELLED' });
  });

  test('already owned becomes a restore', async () => {
    store.getAvailablePurchases.mockResolvedValue([paid]);
    expect(await buyAnd(() => reportError('already-owned'))).toEqual({ status: 'UNLOCKED' });
  });

  test('a double tap asks either store once', async () => {
    const purchases = await launch();
    const outcomes = Promise.all([purchases.buy(), purchases.buy()]);
    await idle();
    report(paid);
    await outcomes;
    expect(store.requestPurchase.mock.calls).toEqual([
      [{ type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } }],
    ]);
  });

  test('no payment sheet opens when the store cannot be reached', async () => {
    store.initConnection.mockRejectedValue({ code: 'network-error' });
    expect(await (await launch()).buy()).toEqual({ status: 'OFFLINE' });
    expect(store.requestPurchase).not.toHaveBeenCalled();
  });
});

describe('with nobody waiting', () => {
  test('a pending purchase unlocks when it is paid later', async () => {
    await buyAnd(() => report(pending));
    report(paid);
    expect(saveUnlock).toHaveBeenCalledWith('token');
  });

  test('Google Play is asked at launch for what was paid while the app was closed', async () => {
    store.getAvailablePurchases.mockResolvedValue([{ ...paid, isAcknowledgedAndroid: false }]);
    await launch();
    expect(saveUnlock).toHaveBeenCalledWith('token');
    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('Google Play is asked again when the app returns to the foreground', async () => {
    await launch();
    store.getAvailablePurchases.mockResolvedValue([{ ...paid, isAcknowledgedAndroid: false }]);
    await device.onForeground.mock.lastCall[0]();
    expect(saveUnlock).toHaveBeenCalledWith('token');
  });

  test('a purchase that the App Store holds is finished once, not at every return', async () => {
    store.getAvailablePurchases.mockResolvedValue([paid]);
    await launch();
    await device.onForeground.mock.lastCall[0]();
    expect(store.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('launching never starts a restore, which on iOS asks for a password', async () => {
    await launch();
    expect(store.restorePurchases).not.toHaveBeenCalled();
  });

  test('another product unlocks nothing', async () => {
    await launch();
    report({ ...paid, productId: 'other' });
    expect(saveUnlock).not.toHaveBeenCalled();
  });

  test('stopping removes every listener', () => {
    const stop = createPurchases(device).start(saveUnlock);
    stop();
    expect(remove).toHaveBeenCalledTimes(3);
  });
});

describe('restoring', () => {
  test.each([
    ['UNLOCKED', [pending, paid]],
    ['PENDING', [pending]],
    ['NOTHING_TO_RESTORE', []],
  ])('gives %s', async (status, owned) => {
    store.getAvailablePurchases.mockResolvedValue(owned);
    expect(await (await launch()).restore()).toEqual({ status });
  });

  test('saves an acknowledged purchase without finishing it again', async () => {
    const purchases = await launch();
    store.getAvailablePurchases.mockResolvedValue([{ ...paid, isAcknowledgedAndroid: true }]);
    await purchases.restore();
    expect(saveUnlock).toHaveBeenCalledTimes(1);
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test('reads a native error, whose code is inside its message', async () => {
    store.getAvailablePurchases.mockRejectedValue(new Error('{"code":"network-error"}'));
    expect(await (await launch()).restore()).toEqual({ status: 'OFFLINE' });
  });
});

describe('the price', () => {
  test("is the store's own text, even when connecting failed at launch", async () => {
    store.initConnection.mockRejectedValueOnce({ code: 'init-connection' });
    (store.fetchProducts as jest.Mock).mockResolvedValue([{ id: sku, displayPrice: '4,99 €' }]);
    expect(await (await launch()).getPrice()).toBe('4,99 €');
    expect(store.initConnection).toHaveBeenCalledTimes(2);
    expect(store.fetchProducts).toHaveBeenCalledWith({ skus: [sku], type: 'in-app' });
  });

  test('is null when the store has no such product', async () => {
    (store.fetchProducts as jest.Mock).mockResolvedValue([]);
    expect(await (await launch()).getPrice()).toBeNull();
  });

  test('is null when the store fails', async () => {
    (store.fetchProducts as jest.Mock).mockRejectedValue({ code: 'network-error' });
    expect(await (await launch()).getPrice()).toBeNull();
  });
});

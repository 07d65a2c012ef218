/** The real purchase service, on an App Store that holds a purchase and does not announce it. */
import * as iap from 'react-native-iap';
import { createPurchases } from '../../src/api/purchases';
import { launch, onPhone, phoneWith, restart, shown, tap } from '../support/app';

jest.mock('react-native-nitro-modules', () => ({}));

const approved = { id: '7', productId: 'app.landedlate.unlock', purchaseState: 'purchased' };

beforeEach(() => {
  jest.spyOn(iap, 'purchaseUpdatedListener').mockReturnValue({ remove() {} });
  jest.spyOn(iap, 'purchaseErrorListener').mockReturnValue({ remove() {} });
  jest.spyOn(iap, 'initConnection').mockResolvedValue(true);
  jest.spyOn(iap, 'getAvailablePurchases').mockResolvedValue([]);
  jest.spyOn(iap, 'finishTransaction').mockResolvedValue();
});

test.each([
  ['closed', restart],
  ['in the background', phone => onPhone(phone.returnToForeground)],
])('an Ask to Buy that is approved while the app is %s needs no Restore', async (_, comeBack) => {
  const phone = await phoneWith();
  phone.services.purchases = createPurchases(phone.services.device);
  await launch(phone);

  iap.getAvailablePurchases.mockResolvedValue([approved]);
  await comeBack(phone);

  await tap('Settings');
  expect(shown()).toContain('Unlocked for good');
});

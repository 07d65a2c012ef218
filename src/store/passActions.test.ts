import { barcodeOf, walletFileOf } from '../../dev/samples/passes';
import { fileHolding } from '../../dev/standIns/bytes';
import { createFakePhone } from '../../dev/standIns/fakePhone';
import { createAppStore } from './createAppStore';

test('a pass that is read while the launch is still setting reminders keeps its file', async () => {
  const phone = createFakePhone({ now: new Date('2027-01-08T10:00') });
  const pass = fileHolding(walletFileOf({ boardingPass: {}, barcode: { message: barcodeOf() } }));
  phone.shareWithApp(pass);
  const { actions } = createAppStore(phone.services);
  let reading;
  jest.spyOn(phone.services.reminders, 'pending').mockImplementationOnce(() => {
    reading = actions.readPass({ uri: pass.uri });
    return new Promise(resolve => setTimeout(resolve, 0, []));
  });

  await actions.load();
  const { file } = (await reading).value;

  expect(await phone.services.attachments.read(file.fileName)).toBe(await pass.readBase64());
});

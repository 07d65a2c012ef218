import { barcodeOf, SAMPLE_EMAIL, walletFileOf } from '../samples/passes';
import { fileHolding } from '../standIns/bytes';
import type { FakePhone } from '../standIns/fakePhone';
import { chooseFile } from './browserFiles';
import { Section } from './Section';

export function PassesSection({ phone }: { phone: FakePhone }) {
  function shareWalletPass() {
    phone.shareWithApp(fileHolding(walletFileOf({ barcode: { message: barcodeOf() } })));
  }

  async function shareFile() {
    const file = await chooseFile();
    if (file) phone.shareWithApp(file);
  }

  return (
    <Section title="Open in Landed Late">
      <div className="row">
        <button onClick={shareWalletPass}>Share a Wallet pass</button>
        <button onClick={() => phone.shareWithApp(SAMPLE_EMAIL)}>Share a booking email</button>
        <button onClick={shareFile}>Share your own file</button>
      </div>
    </Section>
  );
}

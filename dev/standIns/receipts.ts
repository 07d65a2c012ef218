import type { ReceiptFiles } from '../../src/api/receipts';
import { entriesOf, type Disk } from './disk';
import { failIfArmed } from './faults';
import type { PhoneState } from './phoneState';

export function createFakeReceipts(state: PhoneState, folder: Disk): ReceiptFiles {
  return {
    async write(name, base64) {
      failIfArmed(state, 'RECEIPT_WRITE');
      await folder.write({ [name]: base64 });
    },
    read: async name => folder.read(name) ?? null,
    sizes: async () => new Map(entriesOf(folder).map(([name, base64]) => [name, bytesIn(base64)])),
    remove: name => folder.remove([name]),
  };
}

function bytesIn(base64: string): number {
  return Math.floor((base64.replace(/=+$/, '').length * 3) / 4);
}

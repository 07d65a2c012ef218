import type { AttachmentFiles } from '../../src/api/attachments';
import { entriesOf, type Disk } from './disk';
import { failIfArmed } from './faults';
import type { WriteToCache } from './outbox';
import type { PhoneState } from './phoneState';

const HUGE_BYTES = 700_000_000;

export function createFakeAttachments(
  state: PhoneState,
  folder: Disk,
  writeToCache: WriteToCache,
): AttachmentFiles {
  const sizeOf = (base64: string) =>
    state.getState().hugeAttachments ? HUGE_BYTES : bytesIn(base64);

  async function write(name: string, base64: string) {
    failIfArmed(state, 'ATTACHMENT_WRITE');
    await folder.write({ [name]: base64 });
  }

  return {
    write,
    moveIn: async (name, file) => write(name, await file.readBase64()),
    read: async name => folder.read(name) ?? null,
    async copyForSharing(name, fileName) {
      const base64 = folder.read(name);
      if (base64 === undefined) throw new Error(`There is no file called ${name}.`);
      return writeToCache(fileName, base64);
    },
    sizes: async () => new Map(entriesOf(folder).map(([name, base64]) => [name, sizeOf(base64)])),
    remove: name => folder.remove([name]),
  };
}

function bytesIn(base64: string): number {
  return Math.floor((base64.replace(/=+$/, '').length * 3) / 4);
}

import type { Storage } from '../../src/api/storage';
import { entriesOf, type Disk } from './disk';
import { failIfArmed } from './faults';
import type { PhoneState } from './phoneState';

export function createFakeStorage(state: PhoneState, folder: Disk): Storage {
  return {
    async readAll() {
      failIfArmed(state, 'READ');
      return Object.fromEntries(entriesOf(folder));
    },
    async setMany(entries) {
      failIfArmed(state, 'WRITE');
      await folder.write(entries);
    },
    async remove(key) {
      failIfArmed(state, 'WRITE');
      await folder.remove([key]);
    },
  };
}

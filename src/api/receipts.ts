import { Dirs, FileSystem } from 'react-native-file-access';
import { createQueue } from '../utils/queue';
import { removeIfThere } from './removeIfThere';

/** Receipt photos in the app's own folder, known by name because the folder can move. */
export interface ReceiptFiles {
  /** A file is either whole or absent, even if the app stops while writing. */
  write(name: string, base64: string): Promise<void>;
  /** Null when the file is missing. */
  read(name: string): Promise<string | null>;
  /** The size in bytes of every receipt, by name. */
  sizes(): Promise<Map<string, number>>;
  /** Does nothing when the file is missing. */
  remove(name: string): Promise<void>;
}

/** Made at launch by MainApplication.kt and by AppDelegate.swift, which keeps it out of iCloud. */
const FOLDER = `${Dirs.DocumentDir}/receipts`;

/** A photo is written under this name and renamed once it is whole. */
const UNFINISHED = '.unfinished';

/** Names also come from imported backups, and must not lead out of the folder. */
export function pathOf(name: string): string {
  if (!/^[\w-][\w.-]*$/.test(name)) throw new Error(`"${name}" is not the name of a receipt.`);
  return `${FOLDER}/${name}`;
}

const inTurn = createQueue();

export const receipts: ReceiptFiles = {
  write: (name, base64) =>
    inTurn(async () => {
      const path = pathOf(name);
      await FileSystem.writeFile(`${FOLDER}/${UNFINISHED}`, base64, 'base64');
      await FileSystem.mv(`${FOLDER}/${UNFINISHED}`, path);
    }),

  async read(name) {
    const path = pathOf(name);
    return (await FileSystem.exists(path)) ? FileSystem.readFile(path, 'base64') : null;
  },

  async sizes() {
    const files = await FileSystem.statDir(FOLDER);
    const whole = files.filter(file => file.filename !== UNFINISHED);
    return new Map(whole.map(file => [file.filename, file.size]));
  },

  remove: async name => removeIfThere(pathOf(name)),
};

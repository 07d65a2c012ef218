import { Dirs, FileSystem } from 'react-native-file-access';
import { createQueue } from '../utils/queue';
import type { PickedFile } from './files';
import { removeIfThere } from './removeIfThere';
import { shareablePath } from './shareablePath';

/** The claims' documents in the app's own folder, known by name because the folder can move. */
export interface AttachmentFiles {
  /** A file is either whole or absent, even if the app stops while writing. */
  write(name: string, base64: string): Promise<void>;
  /** Takes over a file on the app's own disk, without reading it. */
  moveIn(name: string, file: PickedFile): Promise<void>;
  /** Null when the file is missing. */
  read(name: string): Promise<string | null>;
  /** Returns the path of a copy called `fileName`, which other apps can be given. */
  copyForSharing(name: string, fileName: string): Promise<string>;
  /** The size in bytes of every file, by name. */
  sizes(): Promise<Map<string, number>>;
  /** Does nothing when the file is missing. */
  remove(name: string): Promise<void>;
}

/**
 * Made at launch by MainApplication.kt and by AppDelegate.swift, which keeps it out of iCloud.
 * Passengers have files in it, so it keeps its name.
 */
const FOLDER = `${Dirs.DocumentDir}/receipts`;

/** A file is written under this name and renamed once it is whole. */
const UNFINISHED = '.unfinished';

/** Names also come from imported backups, and must not lead out of the folder. */
export function pathOf(name: string): string {
  if (!/^[\w-][\w.-]*$/.test(name)) throw new Error(`"${name}" is not the name of an attachment.`);
  return `${FOLDER}/${name}`;
}

const inTurn = createQueue();

function putWhole(name: string, fill: (path: string) => Promise<void>): Promise<void> {
  return inTurn(async () => {
    const path = pathOf(name);
    await fill(`${FOLDER}/${UNFINISHED}`);
    await FileSystem.mv(`${FOLDER}/${UNFINISHED}`, path);
  });
}

export const attachments: AttachmentFiles = {
  write: (name, base64) => putWhole(name, path => FileSystem.writeFile(path, base64, 'base64')),

  moveIn: (name, file) => putWhole(name, path => FileSystem.mv(file.uri, path)),

  async read(name) {
    const path = pathOf(name);
    return (await FileSystem.exists(path)) ? FileSystem.readFile(path, 'base64') : null;
  },

  async copyForSharing(name, fileName) {
    const copy = await shareablePath(fileName);
    await removeIfThere(copy);
    await FileSystem.cp(pathOf(name), copy);
    return copy;
  },

  async sizes() {
    const files = await FileSystem.statDir(FOLDER);
    const whole = files.filter(file => file.filename !== UNFINISHED);
    return new Map(whole.map(file => [file.filename, file.size]));
  },

  remove: async name => removeIfThere(pathOf(name)),
};

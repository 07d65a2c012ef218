/**
 * react-native-file-access on a real temporary folder. Its own mock has no folders, and so cannot
 * refuse, as Android does, to make one twice or to write into one that is missing.
 */
import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

const root = mkdtempSync(`${tmpdir()}/landed-late-`);

export const Dirs = { CacheDir: `${root}/cache`, DocumentDir: `${root}/documents` };

export const FileSystem = {
  exists: async path => existsSync(path),
  ls: fs.readdir,
  mkdir: fs.mkdir,
  mv: fs.rename,
  readFile: fs.readFile,
  unlink: path => fs.rm(path, { recursive: true }),
  writeFile: fs.writeFile,
};

beforeEach(() => {
  for (const folder of Object.values(Dirs)) mkdirSync(folder, { recursive: true });
});
afterEach(() => rmSync(root, { recursive: true }));

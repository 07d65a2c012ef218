import { Dirs, FileSystem } from 'react-native-file-access';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { archives } from './archives';
import { fileAt } from './files';

jest.mock('./errors');
jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  listContents: jest.fn(),
  unzip: jest.fn(async (_source, target) => target),
  zip: jest.fn(async (_sources, target) => target),
}));

const picked = fileAt('content://downloads/7', 900);
const entry = { path: 'backup.json', size: 80, isDirectory: false, isEncrypted: false };

beforeEach(async () => {
  jest.clearAllMocks();
  await FileSystem.writeFile(picked.uri, 'zip');
  FileSystem.mkdir = jest.fn();
  FileSystem.readFileChunk = jest.fn().mockResolvedValue(btoa('PK\x03\x04\x14\x00'));
  (listContents as jest.Mock).mockResolvedValue([entry, { path: 'old/', isDirectory: true }]);
});

test('attachments are zipped from where they lie, unread', async () => {
  await archives.pack('backup.zip', [{ name: 'backup.json', text: '{}' }], ['taxi.jpg']);
  expect(jest.mocked(zip).mock.lastCall[0]).toEqual([
    expect.stringMatching(/\/backup\.json$/),
    `${Dirs.DocumentDir}/receipts/taxi.jpg`,
  ]);
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test('a zip is written in the cache, where the share sheet can read it', async () => {
  expect((await archives.pack('backup.zip', [], [])).path).toContain(`${Dirs.CacheDir}/`);
});

test('an attachment that cannot be read is left out, since the library would fail on it', async () => {
  jest.mocked(FileSystem.readFileChunk).mockRejectedValueOnce(new Error('ENOENT'));
  const { filesLeftOut } = await archives.pack('backup.zip', [], ['lost.jpg', 'taxi.jpg']);
  expect(jest.mocked(zip).mock.lastCall[0]).toEqual([`${Dirs.DocumentDir}/receipts/taxi.jpg`]);
  expect(filesLeftOut).toBe(1);
});

test('a content address is copied to a path that the library can open', async () => {
  await archives.open(picked);
  const [path] = jest.mocked(listContents).mock.lastCall;
  expect(FileSystem.cp).toHaveBeenCalledWith(picked.uri, path);
});

test('opening lists the files and unpacks none', async () => {
  const { value } = await archives.open(picked);
  expect(value.entries).toEqual([{ path: 'backup.json', bytes: 80 }]);
  expect(unzip).not.toHaveBeenCalled();
});

test('an unpacked file can be read', async () => {
  const files = await (await archives.open(picked)).value.unpack();
  await FileSystem.writeFile(`${jest.mocked(unzip).mock.lastCall[1]}/backup.json`, '{}');
  expect(await files.get('backup.json').readText()).toBe('{}');
});

test('any other file is told from a zip without being copied', async () => {
  jest.mocked(FileSystem.readFileChunk).mockResolvedValue(btoa('{"app"'));
  expect(await archives.open(picked)).toEqual({ problem: 'NOT_A_ZIP' });
  expect(FileSystem.cp).not.toHaveBeenCalled();
});

test('a zip without its list is cut off', async () => {
  jest.mocked(listContents).mockRejectedValue({ code: 'ERR_FILE_NOT_FOUND' });
  expect(await archives.open(picked)).toEqual({ problem: 'CUT_OFF' });
});

test('a zip with a password is locked', async () => {
  (listContents as jest.Mock).mockResolvedValue([{ ...entry, isEncrypted: true }]);
  expect(await archives.open(picked)).toEqual({ problem: 'LOCKED' });
});

import { Dirs, FileSystem } from 'react-native-file-access';
import { attachments } from './attachments';

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);

const files: Map<string, string> = jest.requireMock('react-native-file-access').FileSystem
  .filesystem;
const FOLDER = `${Dirs.DocumentDir}/receipts`;

beforeEach(() => {
  files.clear();
  FileSystem.mkdir = jest.fn();
});

test('keeps an attachment in the documents folder, which the phone never empties', async () => {
  await attachments.write('taxi.jpg', 'AAAA');
  expect([...files]).toEqual([[`${FOLDER}/taxi.jpg`, 'AAAA']]);
});

test('stores the picture itself, not its base64 text', async () => {
  await attachments.write('taxi.jpg', 'AAAA');
  await attachments.read('taxi.jpg');
  expect(jest.mocked(FileSystem.writeFile).mock.lastCall?.[2]).toBe('base64');
  expect(jest.mocked(FileSystem.readFile).mock.lastCall?.[1]).toBe('base64');
});

test('a write that stops halfway leaves no file', async () => {
  jest.mocked(FileSystem.writeFile).mockImplementationOnce(async path => {
    files.set(path, 'AA');
    throw new Error('No space left on device');
  });
  await expect(attachments.write('taxi.jpg', 'AAAA')).rejects.toThrow('No space');
  expect(await attachments.read('taxi.jpg')).toBeNull();
});

test('files written at the same time keep their own pictures', async () => {
  await Promise.all([
    attachments.write('taxi.jpg', 'AAAA'),
    attachments.write('hotel.jpg', 'BBBB'),
  ]);
  expect(await attachments.read('taxi.jpg')).toBe('AAAA');
  expect(await attachments.read('hotel.jpg')).toBe('BBBB');
});

test('lists the sizes of whole files only', async () => {
  FileSystem.statDir = jest.fn().mockResolvedValue([
    { filename: 'taxi.jpg', size: 2048 },
    { filename: '.unfinished', size: 12 },
  ]);
  expect(await attachments.sizes()).toEqual(new Map([['taxi.jpg', 2048]]));
  expect(FileSystem.statDir).toHaveBeenCalledWith(FOLDER);
});

test('moves an unpacked file in, and leaves no copy behind', async () => {
  files.set('/cache/taxi.jpg', 'AAAA');
  await attachments.moveIn('taxi.jpg', { uri: '/cache/taxi.jpg' });
  expect([...files]).toEqual([[`${FOLDER}/taxi.jpg`, 'AAAA']]);
});

test('a copy for sharing replaces the last one of its name, which iOS would refuse', async () => {
  await attachments.write('a.jpg', 'AAAA');
  const path = await attachments.copyForSharing('a.jpg', 'Receipt.jpg');
  await attachments.copyForSharing('a.jpg', 'Receipt.jpg');
  expect(FileSystem.unlink).toHaveBeenCalledWith(path);
  expect(files.get(path)).toBe('AAAA');
});

test('removes an attachment', async () => {
  await attachments.write('taxi.jpg', 'AAAA');
  await attachments.remove('taxi.jpg');
  expect(await attachments.read('taxi.jpg')).toBeNull();
});

test('does not unlink a missing file, which the phone would reject', async () => {
  await attachments.remove('gone.jpg');
  expect(FileSystem.unlink).not.toHaveBeenCalledWith(`${FOLDER}/gone.jpg`);
});

test.each(['../claims.db', 'a/b.jpg', '..', ''])('refuses the name "%s"', async name => {
  await expect(attachments.write(name, 'AAAA')).rejects.toThrow('not the name of an attachment');
  await expect(attachments.remove(name)).rejects.toThrow('not the name of an attachment');
});

import { Dirs, FileSystem } from 'react-native-file-access';
import { receipts } from './receipts';

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);

const files: Map<string, string> = jest.requireMock('react-native-file-access').FileSystem
  .filesystem;
const FOLDER = `${Dirs.DocumentDir}/receipts`;

beforeEach(() => files.clear());

test('keeps a receipt in the documents folder, which the phone never empties', async () => {
  await receipts.write('taxi.jpg', 'AAAA');
  expect([...files]).toEqual([[`${FOLDER}/taxi.jpg`, 'AAAA']]);
});

test('stores the picture itself, not its base64 text', async () => {
  await receipts.write('taxi.jpg', 'AAAA');
  await receipts.read('taxi.jpg');
  expect(jest.mocked(FileSystem.writeFile).mock.lastCall?.[2]).toBe('base64');
  expect(jest.mocked(FileSystem.readFile).mock.lastCall?.[1]).toBe('base64');
});

test('a write that stops halfway leaves no receipt', async () => {
  jest.mocked(FileSystem.writeFile).mockImplementationOnce(async path => {
    files.set(path, 'AA');
    throw new Error('No space left on device');
  });
  await expect(receipts.write('taxi.jpg', 'AAAA')).rejects.toThrow('No space');
  expect(await receipts.read('taxi.jpg')).toBeNull();
});

test('receipts written at the same time keep their own pictures', async () => {
  await Promise.all([receipts.write('taxi.jpg', 'AAAA'), receipts.write('hotel.jpg', 'BBBB')]);
  expect(await receipts.read('taxi.jpg')).toBe('AAAA');
  expect(await receipts.read('hotel.jpg')).toBe('BBBB');
});

test('lists the sizes of whole receipts only', async () => {
  FileSystem.statDir = jest.fn().mockResolvedValue([
    { filename: 'taxi.jpg', size: 2048 },
    { filename: '.unfinished', size: 12 },
  ]);
  expect(await receipts.sizes()).toEqual(new Map([['taxi.jpg', 2048]]));
  expect(FileSystem.statDir).toHaveBeenCalledWith(FOLDER);
});

test('moves an unpacked file in, and leaves no copy behind', async () => {
  files.set('/cache/taxi.jpg', 'AAAA');
  await receipts.moveIn('taxi.jpg', { uri: '/cache/taxi.jpg' });
  expect([...files]).toEqual([[`${FOLDER}/taxi.jpg`, 'AAAA']]);
});

test('removes a receipt', async () => {
  await receipts.write('taxi.jpg', 'AAAA');
  await receipts.remove('taxi.jpg');
  expect(await receipts.read('taxi.jpg')).toBeNull();
});

test('does not unlink a missing receipt, which the phone would reject', async () => {
  await receipts.remove('gone.jpg');
  expect(FileSystem.unlink).not.toHaveBeenCalledWith(`${FOLDER}/gone.jpg`);
});

test.each(['../claims.db', 'a/b.jpg', '..', ''])('refuses the name "%s"', async name => {
  await expect(receipts.write(name, 'AAAA')).rejects.toThrow('not the name of a receipt');
  await expect(receipts.remove(name)).rejects.toThrow('not the name of a receipt');
});

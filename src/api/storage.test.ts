import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const database = createAsyncStorage('landed-late');
const manyClaims = Object.fromEntries(
  Array.from({ length: 1001 }, (_, n) => [`claim:${n}`, `${n}`]),
);

afterEach(async () => {
  jest.restoreAllMocks();
  await database.clear();
});

test('a new phone has nothing saved', async () => {
  expect(await storage.readAll()).toEqual({});
});

test('reads everything back, at most 500 keys at a time', async () => {
  await storage.setMany(manyClaims);
  const getMany = jest.spyOn(database, 'getMany');
  expect(await storage.readAll()).toEqual(manyClaims);
  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 1]);
});

test('writes any number of entries in one transaction', async () => {
  const setMany = jest.spyOn(database, 'setMany');
  await storage.setMany(manyClaims);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('removes one key and keeps the rest', async () => {
  await storage.setMany({ a: '1', b: '2' });
  await storage.remove('a');
  expect(await storage.readAll()).toEqual({ b: '2' });
});

test('a failed read is an error, not an empty phone', async () => {
  await storage.setMany({ a: '1' });
  jest.spyOn(database, 'getMany').mockRejectedValue(new Error('disk I/O error'));
  await expect(storage.readAll()).rejects.toThrow('disk I/O error');
});

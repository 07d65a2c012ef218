import { pick } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { files } from './files';

jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const uri = 'content://downloads/7';

beforeEach(async () => {
  jest.clearAllMocks();
  FileSystem.mkdir = jest.fn();
  await FileSystem.writeFile(uri, '{"claims":[]}');
  (pick as jest.Mock).mockResolvedValue([{ uri, size: 13 }]);
});

test('gives the size of a picked file without reading it', async () => {
  expect((await files.pick())?.bytes).toBe(13);
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test('reads the file when asked', async () => {
  const file = await files.pick();
  expect(await file?.readText()).toBe('{"claims":[]}');
});

test('a file of unknown size is measured, so that a huge one is still refused', async () => {
  FileSystem.stat = jest.fn().mockResolvedValue({ size: 900_000_000 });
  (pick as jest.Mock).mockResolvedValue([{ uri, size: null }]);
  expect((await files.pick())?.bytes).toBe(900_000_000);
});

test('closing the picker gives null', async () => {
  (pick as jest.Mock).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await files.pick()).toBeNull();
});

test('any other error of the picker is passed on', async () => {
  (pick as jest.Mock).mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
  await expect(files.pick()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

test('on iOS a file is handed over only once the picker has slid away', async () => {
  jest.useFakeTimers();
  const handedOver = jest.fn();
  files.pick().then(handedOver);

  await jest.advanceTimersByTimeAsync(400);
  expect(handedOver).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(handedOver).toHaveBeenCalled();
  jest.useRealTimers();
});

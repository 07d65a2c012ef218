import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photos } from './photos';

jest.mock('./errors');
jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const JPEG = '/9j/4AAQSkZJRg==';
const PNG = 'iVBORw0KGgoAAAAN';
const GIF = 'R0lGODlhAQABAA==';
const picture = (base64: string) => ({ assets: [{ uri: 'file:///tmp/scaled.jpg', base64 }] });

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(launchCamera).mockResolvedValue(picture(JPEG));
  jest.mocked(launchImageLibrary).mockResolvedValue(picture(PNG));
});

test.each([
  ['CAMERA', JPEG],
  ['LIBRARY', PNG],
] as const)('returns the picture from the %s', async (source, base64) => {
  expect(await photos.pick(source)).toEqual({ status: 'PICKED', base64 });
});

test('asks for a photo at most 1600 pixels wide, and leaves a long screenshot its length', async () => {
  await photos.pick('CAMERA');
  expect(jest.mocked(launchCamera).mock.lastCall?.[0]).toMatchObject({
    mediaType: 'photo',
    maxWidth: 1600,
    maxHeight: 10_000,
    includeBase64: true,
  });
});

test("removes the picker's copies and nothing else", async () => {
  jest
    .mocked(FileSystem.ls)
    .mockResolvedValueOnce(['letter.pdf', 'rn_image_picker_lib_temp_1.jpg']);
  await photos.pick('LIBRARY');
  expect(jest.mocked(FileSystem.unlink).mock.calls.flat()).toEqual([
    'file:///tmp/scaled.jpg',
    `${Dirs.CacheDir}/rn_image_picker_lib_temp_1.jpg`,
  ]);
});

test('keeps the photo when a copy cannot be removed', async () => {
  jest.mocked(FileSystem.unlink).mockRejectedValueOnce(new Error('Failed to unlink'));
  expect(await photos.pick('CAMERA')).toEqual({ status: 'PICKED', base64: JPEG });
});

test.each([
  [{ didCancel: true }, 'CANCELLED'],
  [{ errorCode: 'permission' }, 'NOT_ALLOWED'],
  [{ errorCode: 'camera_unavailable' }, 'NO_CAMERA'],
] as const)('reads %j as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await photos.pick('CAMERA')).toEqual({ status });
});

test("any other failure rejects with the picker's message", async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });
  await expect(photos.pick('LIBRARY')).rejects.toThrow('Activity error');
});

test('hands over a GIF as it is, for the reader to redraw', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue(picture(GIF));
  expect(await photos.pick('LIBRARY')).toEqual({ status: 'PICKED', base64: GIF });
});

test.each(['blocked', 'unavailable'])(
  'a camera that is %s on iOS opens no viewfinder',
  async status => {
    jest.mocked(request).mockResolvedValueOnce(status);
    expect(await photos.pick('CAMERA')).toEqual({ status: 'NOT_ALLOWED' });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('Android’s camera app needs no permission of ours', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await photos.pick('CAMERA');
  expect(request).not.toHaveBeenCalled();
});

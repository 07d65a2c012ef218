import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { errors } from './errors';
import { slidAway } from './slidAway';

export type PhotoSource = 'CAMERA' | 'LIBRARY';

export type PhotoOutcome =
  | { status: 'PICKED'; base64: string }
  | { status: 'CANCELLED' }
  | { status: 'NOT_ALLOWED' }
  | { status: 'NO_CAMERA' };

export interface PhotoPicker {
  /** One picture, scaled down to a size at which a receipt is still legible. iOS scales no GIF. */
  pick(source: PhotoSource): Promise<PhotoOutcome>;
}

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  // A scrolling screenshot of an email is many times as tall as it is wide.
  maxHeight: 10_000,
  quality: 0.7,
  includeBase64: true,
  // Turns HEIC into JPEG.
  assetRepresentationMode: 'compatible',
};

/** On Android the picker leaves a full-size copy in the cache, besides the one that it reports. */
const UNREPORTED_COPY_PREFIX = 'rn_image_picker_lib_temp_';

async function removeTemporaryCopies(reportedUri: string): Promise<void> {
  await FileSystem.unlink(reportedUri);
  for (const name of await FileSystem.ls(Dirs.CacheDir)) {
    if (name.startsWith(UNREPORTED_COPY_PREFIX))
      await FileSystem.unlink(`${Dirs.CacheDir}/${name}`);
  }
}

/** On iOS the picker does not ask, and shows a refused camera as a black viewfinder. */
async function isCameraRefused(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED;
}

export const photos: PhotoPicker = {
  async pick(source) {
    if (source === 'CAMERA' && (await isCameraRefused())) return { status: 'NOT_ALLOWED' };

    const launch = source === 'CAMERA' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, errorMessage, assets } = await launch(OPTIONS);
    if (didCancel) return { status: 'CANCELLED' };
    if (errorCode === 'permission') return { status: 'NOT_ALLOWED' };
    if (errorCode === 'camera_unavailable') return { status: 'NO_CAMERA' };

    await slidAway();
    const { uri, base64 } = assets?.[0] ?? {};
    if (!uri || !base64) throw new Error(errorMessage ?? 'The picker returned no picture.');
    // A failure is not worth losing the photo for: the phone empties these folders in time.
    await removeTemporaryCopies(uri).catch(error => errors.report('FILES', error));
    return { status: 'PICKED', base64 };
  },
};

export type PhotoSource = 'CAMERA' | 'LIBRARY';

export type PhotoOutcome =
  | { status: 'PICKED'; base64: string }
  | { status: 'CANCELLED' }
  | { status: 'NOT_ALLOWED' }
  | { status: 'NO_CAMERA' };

export interface PhotoPicker {
  /** One JPEG or PNG picture, scaled down to a size at which a receipt is still legible. */
  pick(source: PhotoSource): Promise<PhotoOutcome>;
}

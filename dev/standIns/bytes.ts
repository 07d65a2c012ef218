import { strFromU8 } from 'fflate';
import type { PickedFile } from '../../src/api/files';

export const toBase64 = (bytes: Uint8Array): string => btoa(strFromU8(bytes, true));

export function fileHolding(content: Uint8Array, bytes = content.length): PickedFile {
  return {
    uri: 'content://stand-in',
    bytes,
    readText: async () => new TextDecoder('utf-8', { ignoreBOM: true }).decode(content),
    readBase64: async () => toBase64(content),
  };
}

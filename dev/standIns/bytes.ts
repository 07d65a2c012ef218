import { strFromU8, strToU8 } from 'fflate';
import type { PickedFile } from '../../src/api/files';

export const toBase64 = (bytes: Uint8Array): string => btoa(strFromU8(bytes, true));
export const fromBase64 = (base64: string): Uint8Array => strToU8(atob(base64), true);

export function fileHolding(content: Uint8Array, bytes = content.length): PickedFile {
  return {
    uri: 'content://stand-in',
    bytes,
    readText: async () => new TextDecoder('utf-8', { ignoreBOM: true }).decode(content),
    readBase64: async () => toBase64(content),
  };
}

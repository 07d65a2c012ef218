import { strToU8 } from 'fflate';

// Hermes has it, but React Native's types leave it out.
declare function atob(base64: string): string;

export type FileType = 'PDF' | 'JPEG' | 'PNG' | 'ZIP';

/** A PDF's header may come anywhere in its first 1,024 bytes. */
const START_CHARACTERS = 1368;

export function fromBase64(base64: string): Uint8Array {
  return strToU8(atob(base64), true);
}

/** By its first bytes, since a file that came through mail has often lost its name and type. */
export function fileTypeOf(base64: string): FileType | null {
  const start = atob(base64.slice(0, START_CHARACTERS));
  if (start.startsWith('\xff\xd8\xff')) return 'JPEG';
  if (start.startsWith('\x89PNG')) return 'PNG';
  if (start.startsWith('PK\x03\x04')) return 'ZIP';
  return start.includes('%PDF-') ? 'PDF' : null;
}

export const MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'application/pdf',
  'application/vnd.apple.pkpass',
  'application/vnd.apple.pkpasses',
] as const;
export type MimeType = (typeof MIME_TYPES)[number];

/** Null for a kind of file that a claim does not keep. */
export function mimeTypeOf(base64: string): MimeType | null {
  switch (fileTypeOf(base64)) {
    case 'JPEG':
      return 'image/jpeg';
    case 'PNG':
      return 'image/png';
    case 'PDF':
      return 'application/pdf';
    case 'ZIP':
      return walletTypeOf(atob(base64));
    case null:
      return null;
  }
}

/** A zip does not compress the names of its files. */
function walletTypeOf(zip: string): MimeType | null {
  if (zip.includes('.pkpass')) return 'application/vnd.apple.pkpasses';
  return zip.includes('pass.json') ? 'application/vnd.apple.pkpass' : null;
}

export function mediumOf(mimeType: MimeType): 'PICTURE' | 'PDF' | 'WALLET' {
  if (mimeType === 'application/pdf') return 'PDF';
  return mimeType.startsWith('image/') ? 'PICTURE' : 'WALLET';
}

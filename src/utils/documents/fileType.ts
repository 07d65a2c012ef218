// Hermes has it, but React Native's types leave it out.
declare function atob(base64: string): string;

export type FileType = 'PDF' | 'JPEG' | 'PNG' | 'ZIP';

/** A PDF's header may come anywhere in its first 1,024 bytes. */
const START_CHARACTERS = 1368;

/** By its first bytes, since a file that came through mail has often lost its name and type. */
export function fileTypeOf(base64: string): FileType | null {
  const start = atob(base64.slice(0, START_CHARACTERS));
  if (start.startsWith('\xff\xd8\xff')) return 'JPEG';
  if (start.startsWith('\x89PNG')) return 'PNG';
  if (start.startsWith('PK\x03\x04')) return 'ZIP';
  return start.includes('%PDF-') ? 'PDF' : null;
}

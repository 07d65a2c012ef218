import { unzipSync } from 'fflate';
import JSON5 from 'json5';
import type { Reading } from '../../forms/reading';

/** A pass's `pass.json`, with its labels and values translated. */
export type PassJson = unknown;

/** A pass is about 5 kB of text, and a bundle holds each pass with its pictures. */
const MOST_TEXT_BYTES = 500_000;
const MOST_BUNDLED_BYTES = 10_000_000;

/** A folder that was zipped by hand has its name in front. */
const PASS = /(^|\/)pass\.json$/;
const TRANSLATIONS = /(^|\/)(en|de|fr|es|it)\.lproj\/pass\.strings$/;
const BUNDLED_PASS = /(^|\/)[^./][^/]*\.pkpass$/;

/** Hermes has it, but React Native's types do not say so. */
declare const TextDecoder: new (encoding: string) => { decode(bytes: Uint8Array): string };

class TooLarge extends Error {}

/** The passes in a .pkpass, or in a .pkpasses, which is a zip of them. Pictures stay packed. */
export function unpackPasses(
  bytes: Uint8Array,
): Reading<PassJson[], 'DAMAGED' | 'UNPACKS_TOO_LARGE'> {
  const unzipBundle = unzipperFor([BUNDLED_PASS], MOST_BUNDLED_BYTES);
  const unzipTexts = unzipperFor([PASS, TRANSLATIONS], MOST_TEXT_BYTES);
  try {
    const zips = [bytes, ...unzipBundle(bytes).map(([, pass]) => pass)];
    return { value: zips.map(unzipTexts).flatMap(parsePass) };
  } catch (error) {
    return { problem: error instanceof TooLarge ? 'UNPACKS_TOO_LARGE' : 'DAMAGED' };
  }
}

/** The allowance is shared by every zip that it is used on. */
function unzipperFor(wanted: RegExp[], allowance: number) {
  return (zip: Uint8Array) =>
    Object.entries(
      unzipSync(zip, {
        filter: ({ name, size, originalSize }) => {
          if (!wanted.some(pattern => pattern.test(name))) return false;
          allowance -= Math.max(size, originalSize);
          if (allowance < 0) throw new TooLarge();
          return true;
        },
      }),
    );
}

function parsePass(files: [name: string, bytes: Uint8Array][]): PassJson[] {
  const [json, strings = ''] = [PASS, TRANSLATIONS].map(pattern => {
    const [, bytes] = files.find(([name]) => pattern.test(name)) ?? [];
    return bytes && decode(bytes);
  });
  if (json === undefined) return [];

  const translations = new Map(
    [...strings.matchAll(/^"([^"\n]+)" ?= ?"(.*)";/gm)].map(([, key, text]) => [key, text]),
  );
  // Wallet takes trailing commas, and line breaks inside strings, so airlines send both.
  const withoutBreaks = json.replace(/"(?:[^"\\]|\\.)*"?/g, text => text.replace(/\s/g, ' '));
  return [
    JSON5.parse(withoutBreaks, (key, value) =>
      key === 'label' || key === 'value' ? (translations.get(value) ?? value) : value,
    ),
  ];
}

/** Wallet allows UTF-16, which starts with a byte order mark. */
function decode(bytes: Uint8Array): string {
  const encodings: Record<number, string> = { 0xff: 'utf-16le', 0xfe: 'utf-16be' };
  return new TextDecoder(encodings[bytes[0] ?? 0] ?? 'utf-8').decode(bytes);
}

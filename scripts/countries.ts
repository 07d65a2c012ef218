/** Writes the country names from Node's CLDR data, since Hermes has no Intl.DisplayNames. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { LANGUAGES } from '../src/utils/i18n/languages';

/** Regions that CLDR names but ISO 3166-1 does not assign. Kosovo (XK) is one too, and is kept. */
const NOT_COUNTRIES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

function regionNames(language: string): Intl.DisplayNames {
  return new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
}

/** A withdrawn code, such as YU, is replaced by its successor when parsed. */
function isCurrent(code: string): boolean {
  return new Intl.Locale(`und-${code}`).region === code;
}

const countryCodes = LETTERS.flatMap(first => LETTERS.map(second => first + second)).filter(
  code => regionNames('en').of(code) && isCurrent(code) && !NOT_COUNTRIES.includes(code),
);

for (const language of LANGUAGES) {
  const names = regionNames(language);
  const countries = Object.fromEntries(countryCodes.map(code => [code, names.of(code)]));
  const folder = `assets/locales/${language}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/countries.json`, `${JSON.stringify(countries, null, 2)}\n`);
}
console.log(`Wrote ${countryCodes.length} countries from CLDR ${process.versions.cldr}.`);

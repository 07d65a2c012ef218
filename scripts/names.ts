/** Writes the country and currency names from Node's CLDR data, since Hermes has no Intl.DisplayNames. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { codes as isoCurrencies } from 'currency-codes';
import { LANGUAGES } from '../src/utils/i18n/languages';

/** Regions that CLDR names but ISO 3166-1 does not assign. Kosovo (XK) is one too, and is kept. */
const NOT_COUNTRIES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');
/** Funds, metals and test codes, in which nobody pays for a meal. */
const NOT_MONEY =
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  );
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

const currencyCodes = isoCurrencies().filter(code => !NOT_MONEY.includes(code));

function writeNames(file: string, codes: string[], names: Intl.DisplayNames): void {
  const table = Object.fromEntries(codes.map(code => [code, names.of(code)]));
  writeFileSync(file, `${JSON.stringify(table, null, 2)}\n`);
}

for (const language of LANGUAGES) {
  const folder = `assets/locales/${language}`;
  const currencyNames = new Intl.DisplayNames(language, { type: 'currency' });
  mkdirSync(folder, { recursive: true });
  writeNames(`${folder}/countries.json`, countryCodes, regionNames(language));
  writeNames(`${folder}/currencies.json`, currencyCodes, currencyNames);
}
console.log(`Wrote the names from CLDR ${process.versions.cldr}.`);

import fc from 'fast-check';
import { anyClaim, LONGEST_DETAILS } from '../../../test/support/anyClaim';
import { plusDays } from '../calendar/days';
import { LETTER_FOR_STEP } from '../claims/letterForStep';
import { nextStep } from '../claims/nextStep';
import { blockText, lengthInAForm } from '../documents/toText';
import { LANGUAGES } from '../i18n/languages';
import { availableLetters } from './availability';
import { caseFile } from './caseFile';
import { writeLetter } from './writeLetter';

const RUNS = { seed: 261, numRuns: 150 };

const FLAWS = {
  'a blank': /^\s*$|^ | $| {2}| [.,]|\(\)/m,
  'a missing value': /\b(undefined|null|NaN|false|Invalid)\b|\[object/,
  'a raw key': /\b[a-z]+\.[a-zA-Z]+[._][a-zA-Z]{3,}|\b(letters|law|refusal|grounds)\.\w/,
  'a placeholder': /[{}]/,
};

function flawsIn({ subject, blocks }) {
  return [subject, ...blocks.filter(block => block.type !== 'pageBreak').map(blockText)].flatMap(
    text =>
      Object.entries(FLAWS)
        .filter(([, pattern]) => pattern.test(text))
        .map(([flaw]) => `${flaw} in: ${text}`),
  );
}

const optionsFor = (claim, language) => ({
  language,
  date: plusDays(claim.createdOn, 90),
  intervalDays: 14,
});

test.each(LANGUAGES)('in %s, no letter has a blank, a raw key or a placeholder', language => {
  fc.assert(
    fc.property(anyClaim(), claim => {
      const options = optionsFor(claim, language);
      const letters = availableLetters(claim).map(kind => writeLetter(claim, kind, options));

      expect([...letters, caseFile(claim, new Map(), options)].flatMap(flawsIn)).toEqual([]);
    }),
    RUNS,
  );
});

test.each(LANGUAGES)('in %s, the short version stays under 1,000 characters', language => {
  fc.assert(
    fc.property(anyClaim({ details: LONGEST_DETAILS, mostCosts: 30 }), claim => {
      const letter = writeLetter(claim, 'SHORT_DEMAND', optionsFor(claim, language));

      expect(lengthInAForm(letter)).toBeLessThan(1000);
    }),
    RUNS,
  );
});

test('the letter that the next step calls for is always one that can be written', () => {
  fc.assert(
    fc.property(anyClaim(), fc.nat(400), (claim, days) => {
      const kind = LETTER_FOR_STEP[nextStep(claim, plusDays(claim.createdOn, days)).kind];
      fc.pre(kind !== null);

      expect(availableLetters(claim)).toContain(kind);
    }),
    RUNS,
  );
});

import { rulingsUnder } from '../law/regime';
import { RULING_IDS, rulingOf } from './rulings';

const REFERENCES = {
  EU: /^[CT]-\d+\/\d\d((, | and | to )C-\d+\/\d\d)*$/,
  UK: /^\[20\d\d\] (EWCA Civ|UKSC) \d+$/,
};

const rulings = RULING_IDS.map(rulingOf);

test('every ruling has a name, and a reference in the form of its court', () => {
  expect(
    rulings.filter(({ name, court, caseRef }) => !name || !REFERENCES[court].test(caseRef)),
  ).toEqual([]);
});

test('no two rulings share a reference', () => {
  const references = rulings.map(({ caseRef }) => caseRef);

  expect([...new Set(references)]).toEqual(references);
});

test('no EU case brought from 2021 on binds UK courts', () => {
  expect(rulings.filter(({ caseRef, bindsUk }) => bindsUk && /\/2[1-9]/.test(caseRef))).toEqual([]);
});

test('an EU claim cites no UK court', () => {
  expect(rulingsUnder('EU', ['lipton', 'tap-crew'])).toEqual(['tap-crew']);
});

test('a UK claim leads with the rulings that bind its courts', () => {
  expect(rulingsUnder('UK', ['tap-crew', 'lipton'])).toEqual(['lipton', 'tap-crew']);
});

import texts from '../../../assets/locales/en/regulators.json';
import {
  REGULATOR_IDS,
  REGULATORS,
  UK_AIRLINES_IN_NO_SCHEME,
  UK_MEMBER_LIST_URL,
  UK_SCHEMES,
} from './regulators';

const STATES =
  'AT BE BG CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LT LU LV MT NL NO PL PT RO SE SI SK';
const POWERS = ['BINDING', 'DECISION', 'OPINION', 'CONCILIATION', 'INVESTIGATION', 'SANCTIONS'];

const conciliators = REGULATORS.flatMap(({ conciliator }) => conciliator ?? []);
const bodies = [...REGULATORS, ...UK_SCHEMES, ...conciliators];

test('each of the 31 states has one regulator', () => {
  expect([...REGULATOR_IDS].sort()).toEqual(STATES.split(' '));
});

test('each regulator has a name, a note and its time limit in words', () => {
  const unworded = REGULATOR_IDS.filter(
    id => !(texts[id]?.name && texts[id].note && texts[id].limit),
  );

  expect(unworded).toEqual([]);
});

test('every main link is a secure web address', () => {
  const links = [...bodies.map(({ url }) => url), UK_MEMBER_LIST_URL];

  expect(links.filter(url => !/^https:\/\/\S+$/.test(url))).toEqual([]);
});

test('every regulator and scheme has a power that the app knows', () => {
  expect([...REGULATORS, ...UK_SCHEMES].filter(({ power }) => !POWERS.includes(power))).toEqual([]);
});

test('every wait is a number of days, weeks or months', () => {
  const waits = bodies.flatMap(({ wait }) => (wait ? `${wait.count} ${wait.unit}` : []));

  expect(waits.filter(wait => !/^[1-9]\d* (DAYS|WEEKS|MONTHS)$/.test(wait))).toEqual([]);
});

test('every complaint window counts from a day that a claim knows', () => {
  const starts = new Set(bodies.flatMap(body => body.window?.from ?? []));

  expect([...starts].sort()).toEqual(['COURT_DEADLINE', 'DEMAND', 'FLIGHT', 'REFUSAL']);
});

test('no cautious time limit is longer than the longest', () => {
  const isInOrder = ({ cautiousMonths, longestMonths }) =>
    cautiousMonths > 0 && cautiousMonths <= (longestMonths ?? Infinity);

  expect(REGULATORS.filter(({ limit }) => !isInOrder(limit))).toEqual([]);
});

test('only Germany counts from the end of the year', () => {
  expect(REGULATORS.filter(({ limit }) => limit.fromYearEnd).map(({ id }) => id)).toEqual(['DE']);
});

test('no airline has two places among the UK schemes', () => {
  const codes = [...UK_SCHEMES.flatMap(scheme => scheme.airlines), ...UK_AIRLINES_IN_NO_SCHEME];

  expect([...new Set(codes)]).toEqual(codes);
});

import { buildBagClaim, buildDelayLossClaim } from '../../../dev/samples/bags';
import {
  cancelled,
  carrier,
  cost,
  euros,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { letterText } from '../../../test/support/correspondence';
import { replacement } from '../../../test/support/flights';
import { toText } from '../documents/toText';
import { LANGUAGES } from '../i18n/languages';
import { availableLetters } from '../letters/availability';
import { writeLetter } from '../letters/writeLetter';

const costs = [cost('PURCHASES', euros(80))];
const wages = [cost('WAGES', euros(180))];
const US_DOMESTIC = { from: 'JFK', to: 'LAX', airline: carrier('DL') };

test('the complaint is the one letter there is before any amount is known', () => {
  expect(availableLetters(buildBagClaim())).toEqual(['BAG_MISSING']);
});

test('no sum can be chased after a complaint that asked for none', () => {
  const complained = withHistory(buildBagClaim({}, { costs }), ['2026-12-01', 'BAG_MISSING']);

  expect(availableLetters(complained)).not.toContain('FINAL_NOTICE');
});

test('the complaint names the last day on which the bag is only late', () => {
  expect(letterText(buildBagClaim(), 'BAG_MISSING', '2026-12-02')).toContain(
    'If it has not arrived by 22 December 2026',
  );
});

test('a complaint tells of no report that the passenger did not make', () => {
  expect(letterText(buildBagClaim(), 'BAG_MISSING')).not.toContain('reported');
});

test('a late and damaged bag is described in the order it happened', () => {
  const claim = buildBagClaim({
    harms: ['LATE', 'DAMAGED'],
    complainedOn: '2026-12-01',
    receivedOn: '2027-01-05',
  });

  expect(letterText(claim, 'BAG_DAMAGED')).toMatch(
    /did not arrive.*reported this.*handed over late.*damaged/,
  );
});

test('a demand made while the bag is missing keeps the claim for the bag itself', () => {
  expect(letterText(buildBagClaim({}, { costs }), 'DEMAND', '2026-12-05')).toContain(
    'I reserve my claim',
  );
});

test('a demand does not say that a late complaint was in time', () => {
  const claim = buildBagClaim({ receivedOn: '2026-12-02', complainedOn: '2026-12-30' }, { costs });

  expect(letterText(claim, 'DEMAND')).not.toContain('Article 31');
});

test.each(['BAG_MISSING', 'DEMAND'])(
  'where the Convention is not confirmed, %s cites no article',
  kind => {
    expect(letterText(buildBagClaim(US_DOMESTIC, { costs }), kind)).not.toContain('Article');
  },
);

test.each(LANGUAGES)('no letter in %s has a gap in it or cites Regulation 261/2004', language => {
  const claims = [
    buildBagClaim({ passengers: 2 }, { costs }),
    buildBagClaim({ harms: ['LATE', 'DAMAGED'], receivedOn: '2026-12-03' }, { costs }),
    buildDelayLossClaim({}, { costs: wages }),
  ].map(claim => withHistory(claim, ['2026-12-05', 'DEMAND'], ['2026-12-20', refusal('TOO_LATE')]));

  const letters = claims.flatMap(claim =>
    availableLetters(claim).map(kind =>
      toText(writeLetter(claim, kind, { language, date: '2027-01-08', intervalDays: 14 })),
    ),
  );

  expect(letters.filter(text => /{{|undefined|montreal\.\w|261\/2004/.test(text))).toEqual([]);
});

test('the short demand names the article behind each harm', () => {
  const claim = buildBagClaim({ harms: ['LATE', 'DAMAGED'], receivedOn: '2027-01-05' }, { costs });

  expect(letterText(claim, 'SHORT_DEMAND')).toContain(
    'I claim damages of €80 under the Montreal Convention (Article 17(2) and Article 19).',
  );
});

test('what is unpaid for a bag is called damages, not expenses', () => {
  const asked = withHistory(buildBagClaim({}, { costs }), ['2026-12-01', 'DEMAND']);

  expect(letterText(asked, 'FINAL_NOTICE')).toContain('Damages of €80 remain unpaid.');
});

test('a claim for arriving late on a replacement says that the flight was cancelled', () => {
  const disruption = cancelled({ reroute: replacement({ late: 300 }) });

  expect(letterText(buildDelayLossClaim({ disruption }, { costs: wages }), 'DEMAND')).toContain(
    'The flight was cancelled. I reached Paris with a delay of 5 hours.',
  );
});

describe('a parent who did not fly', () => {
  const details = { parent: 'Maria Ruiz' };

  test('does not say that they reported the bag', () => {
    const reported = { complainedOn: '2026-12-01', complainedAtAirport: true };

    expect(letterText(buildBagClaim(reported, { details }), 'BAG_MISSING')).toContain(
      'This was reported at the airport on 1 December 2026.',
    );
  });

  test('does not say that they arrived late', () => {
    expect(letterText(buildDelayLossClaim({}, { details, costs: wages }), 'DEMAND')).toContain(
      'The delay on reaching Paris was 7 hours.',
    );
  });
});

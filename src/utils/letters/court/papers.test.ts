import fc from 'fast-check';
import { buildBagClaim } from '../../../../dev/samples/bags';
import { buildClaim, carrier, cost, euros, pounds } from '../../../../dev/samples/buildClaim';
import { everyCourtPaper } from '../../../../dev/samples/courtPapers';
import { livingIn } from '../../../../dev/samples/courtSteps';
import { anyClaim, LONGEST_DETAILS } from '../../../../test/support/anyClaim';
import { TO_FARO, TODAY } from '../../../../test/support/courtBrief';
import { plusDays } from '../../calendar/days';
import { openItems } from '../../claims/balances';
import { canSue } from '../../claims/court/dispute';
import { ENGLAND } from '../../court/venues';
import { LANGUAGES } from '../../i18n/languages';

describe('a claim for a bag', () => {
  const repair = [cost('REPAIR', euros(300))];
  const damaged = {
    from: 'MAD',
    to: 'BER',
    airline: carrier('FR'),
    harms: ['DAMAGED'],
    receivedOn: '2026-12-01',
  };
  const papers = answers =>
    everyCourtPaper(
      buildBagClaim(damaged, { costs: repair, ...livingIn('ES', answers) }),
      'en',
      TODAY,
    );

  test.each([
    [false, 'DE'],
    [true, 'ES'],
  ])(
    'goes where the ticket ends, which with a return still to come (%s) is %s',
    (wasOutward, end) => {
      expect(new Set(papers({ wasOutward }).map(({ plan }) => plan.court.venue))).toEqual(
        new Set(['IE', end]),
      );
    },
  );

  test('rests Form A on Article 33 of the Convention', () => {
    expect(papers()[0].text).toContain('4.8 The court has jurisdiction under Article 33');
  });
});

describe('for any claim', () => {
  /** With a charge for every item, in both currencies. */
  function papersFor(claim, language) {
    const charges = openItems(claim).flatMap(({ id, claimed }) =>
      [pounds(12.34), euros(12.34)].map(charged => ({ itemId: id, price: claimed, charged })),
    );
    const answered = { ...claim, ...livingIn(ENGLAND, { charges }) };
    return canSue(answered)
      ? everyCourtPaper(answered, language, plusDays(claim.createdOn, 90))
      : [];
  }

  const forAnyClaim = check =>
    fc.assert(
      fc.property(
        anyClaim({ details: LONGEST_DETAILS, mostCosts: 8 }),
        fc.constantFrom(...LANGUAGES),
        check,
      ),
      { seed: 861, numRuns: 150 },
    );

  test('the particulars fit', () => {
    forAnyClaim(claim => {
      const tooLong = papersFor(claim, 'en').filter(
        ({ paper, text }) => paper === 'PARTICULARS' && text.length > 1080,
      );
      expect(tooLong).toEqual([]);
    });
  });

  test('no paper has a gap where a value should be', () => {
    forAnyClaim((claim, language) => {
      const texts = papersFor(claim, language).map(({ text }) => text);
      expect(texts.join()).not.toMatch(/{{|undefined|NaN|courtPapers\./);
    });
  });
});

test.each([
  [ENGLAND, TO_FARO],
  ['DE', { from: 'BER', to: 'MAD' }],
])('every paper for someone in %s names the regulation that it relies on', (home, facts) => {
  const papers = everyCourtPaper(buildClaim(facts, livingIn(home)), 'en', TODAY);

  expect(new Set(papers.map(({ text }) => text.includes('261/2004')))).toEqual(new Set([true]));
});

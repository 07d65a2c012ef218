import fc from 'fast-check';
import { buildBagClaim } from '../../../../dev/samples/bags';
import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  euros,
  offer,
  payment,
  pounds,
  withHistory,
} from '../../../../dev/samples/buildClaim';
import { everyCourtPaper } from '../../../../dev/samples/courtPapers';
import { filed, livingIn } from '../../../../dev/samples/courtSteps';
import { anyClaim, LONGEST_DETAILS } from '../../../../test/support/anyClaim';
import { plusDays } from '../../calendar/days';
import { openItems } from '../../claims/balances';
import { canSue } from '../../claims/court/dispute';
import { planAt } from '../../claims/court/plan';
import { ENGLAND } from '../../court/venues';
import { toText } from '../../documents/toText';
import { LANGUAGES } from '../../i18n/languages';
import { writeLetter } from '../writeLetter';
import { formA } from './formA';
import { particularsOfClaim } from './particulars';
import { courtBriefFor } from './parts';
import { statementOfClaim } from './statement';

const TODAY = '2027-01-08';
const TO_FARO = { from: 'LTN', to: 'FAO', airline: carrier('W9'), disruption: cancelled() };

function brief(claim, venue, { procedure = null, language = 'en' } = {}) {
  const plan = planAt(claim, { venue, procedure }, TODAY);
  return courtBriefFor(claim, plan, '', { language, date: TODAY, intervalDays: 14 });
}

describe('particulars of claim', () => {
  const particulars = claim => particularsOfClaim(brief(claim, ENGLAND));

  test('state the Act, the rate, the dates, the interest and its daily amount', () => {
    expect(particulars(buildClaim(TO_FARO, livingIn(ENGLAND)))).toContain(
      'I claim interest under section 69 of the County Courts Act 1984 at 8% a year on £350 from 14 November 2026 to 8 January 2027, which is £4.22, and then £0.08 a day',
    );
  });

  test('leave out compensation that has been paid', () => {
    const claim = buildClaim(TO_FARO, { costs: [cost('HOTEL', pounds(90))], ...livingIn(ENGLAND) });

    const text = particulars(withHistory(claim, ['2026-12-01', payment(pounds(350))]));

    expect(text).not.toContain('£350');
    expect(text).toContain('The defendant owes £90');
  });

  test('give credit for part of the compensation', () => {
    const claim = withHistory(buildClaim(TO_FARO, livingIn(ENGLAND)), [
      '2026-12-01',
      payment(pounds(100)),
    ]);

    expect(particulars(claim)).toMatch(/£350.*£100 of the compensation has been paid.*owes £250/);
  });

  test('fit with nine long names and sixty costs, and keep the sum and the interest', () => {
    const claim = buildClaim(
      { ...TO_FARO, passengers: 9 },
      {
        details: {
          passengerNames: Array(9).fill('N'.repeat(80)),
          bookingRef: 'R'.repeat(30),
          caseNumber: 'C'.repeat(30),
        },
        costs: Array.from({ length: 60 }, () =>
          cost('MEALS', pounds(11.11), { description: 'D'.repeat(80) }),
        ),
        ...livingIn(ENGLAND),
      },
    );

    expect(particulars(claim).length).toBeLessThanOrEqual(1080);
    expect(particulars(claim)).toMatch(/9 passengers.*owes £3,816\.60.*a day until judgment/);
  });
});

describe('Form A', () => {
  const details = { address: 'Lindenstraße 4\n10969 Berlin\nGermany' };
  const claim = withHistory(
    buildClaim({ from: 'BER', to: 'MAD' }, { details, ...livingIn('DE') }),
    ['2026-11-16', 'DEMAND'],
  );
  const answers = (venue, language) =>
    Object.fromEntries(
      formA(brief(claim, venue, { language })).map(({ number, answer }) => [number, answer]),
    );

  test('gives the parties, the countries, the sum and the first day of interest', () => {
    expect(answers('ES', 'es')).toMatchObject({
      '2.3, 2.4': 'Lindenstraße 4\n10969 Berlin',
      '3.3, 3.4': 'Calle Martínez Villergas 49\n28027 Madrid',
      5.1: 'Alemania',
      5.2: 'España',
      5.3: 'España',
      '7.1.1': '400',
      '7.1.2': 'EUR',
      '7.4.2': '16 de noviembre de 2026',
    });
  });

  test.each([
    ['DE', ['4.4']],
    ['ES', ['4.1', '4.4']],
  ])('for the court in %s ticks the grounds %j, and never the consumer’s home', (venue, ticks) => {
    expect(Object.keys(answers(venue)).filter(number => number.startsWith('4.'))).toEqual(ticks);
  });

  test('asks for the certificate only where the airline is abroad', () => {
    expect(['11.1' in answers('DE'), '11.1' in answers('ES')]).toEqual([true, false]);
  });
});

describe('a statement of claim', () => {
  const statement = (facts, venue, extras = {}) => {
    const claim = withHistory(buildClaim(facts, { ...livingIn(venue), ...extras }), [
      '2026-11-16',
      'DEMAND',
    ]);
    return toText(statementOfClaim(brief(claim, venue)));
  };

  test('gives interest as a figure in Austria, whose rate is known', () => {
    expect(statement({ from: 'VIE', to: 'MAD', airline: carrier('OS') }, 'AT')).toContain(
      'Up to 8 January 2027 it comes to €1.67, and it now runs at 4% a year',
    );
  });

  test('asks for statutory interest without a figure in Spain', () => {
    const text = statement({}, 'ES');

    expect(text).toContain(
      'I claim statutory interest on €250 from 16 November 2026 until payment. I also claim',
    );
  });

  test('for a child is signed by the parent alone', () => {
    const details = { passengerNames: ['Mia Ruiz'], parent: 'Ana Ruiz' };

    expect(statement({}, 'ES', { details }).match(/(?<=Signature and date: _+\n).*/g)).toEqual([
      'Ana Ruiz',
    ]);
  });

  test('shows how a foreign cost became part of the one sum', () => {
    const taxi = cost('TRANSPORT', pounds(40));
    const charges = [{ itemId: taxi.id, price: pounds(40), charged: euros(47.1) }];

    expect(statement({}, 'ES', { costs: [taxi], ...livingIn('ES', { charges }) })).toContain(
      'At my bank’s rate, £40 is €47.10. The sum claimed is €297.10.',
    );
  });
});

test('an answer to an offer threatens no step that has been taken', () => {
  const claim = withHistory(
    buildClaim(TO_FARO),
    ['2026-12-01', filed({ fee: pounds(50) })],
    ['2026-12-10', offer('LOWER_SUM', pounds(200))],
  );

  const text = toText(
    writeLetter(claim, 'DECLINE_OFFER', { language: 'en', date: TODAY, intervalDays: 14 }),
  );

  expect(text).toMatch(/Please pay £400.*I will go on with the court proceedings/s);
});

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

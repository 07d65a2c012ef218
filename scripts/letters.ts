/** Prints a specimen of every letter, for reading after a change. The language is an argument. */
import { buildClaim, carrier, cost, lateBy, payment, withHistory } from '../dev/samples/buildClaim';
import { plusDays } from '../src/utils/calendar/days';
import type { Claim } from '../src/utils/claims/claim';
import { OBJECTIONS, type Ground, type LetterKind } from '../src/utils/claims/events';
import { toText } from '../src/utils/documents/toText';
import { bestLanguage } from '../src/utils/i18n/languages';
import { writeLetter } from '../src/utils/letters/writeLetter';
import { moneyOf } from '../src/utils/money/money';

const plain = buildClaim({}, { details: { address: 'Calle Mayor 1\n28013 Madrid' } });

const family = buildClaim(
  {
    from: 'FAO',
    to: 'LPL',
    airline: carrier('U2'),
    passengers: 3,
    reason: 'STRIKE_EXTERNAL',
    disruption: { type: 'CANCEL', noticeDays: 0, reroute: null },
  },
  {
    details: { passengerNames: ['Sam Okafor', 'Jo Okafor'], caseNumber: '18822043' },
    costs: [
      cost('HOTEL', moneyOf(138.5, 'EUR'), { description: 'Hotel Faro', paidOn: '2026-11-14' }),
      cost('REPLACEMENT', moneyOf(1412, 'GBP')),
    ],
  },
);

const otherTroubles = [
  buildClaim({
    from: 'JFK',
    via: ['AMS'],
    to: 'HAM',
    airline: carrier('DL'),
    legAirlines: [carrier('DL'), carrier('KL')],
    disruptedLeg: 0,
    reason: 'KNOCK_ON',
    disruption: lateBy(232),
  }),
  buildClaim({
    from: 'MUC',
    to: 'VIE',
    airline: carrier('LH'),
    flightDate: '2027-11-01',
    reason: 'WEATHER',
    disruption: {
      type: 'CANCEL',
      form: 'MOVED_EARLIER',
      noticeDays: 3,
      reroute: { departsEarlyMinutes: 150, arrivesLateMinutes: -150, taken: true },
    },
  }),
  buildClaim({
    disruption: {
      type: 'DENIED',
      volunteered: false,
      justified: false,
      documentsWereValid: true,
      reroute: null,
    },
  }),
  buildClaim({ disruption: { type: 'DOWNGRADE', fare: moneyOf(310, 'EUR') } }),
  buildClaim(
    { disruption: { ...lateBy(150), waitMinutes: 120 } },
    { costs: [cost('MEALS', moneyOf(12.5, 'EUR'))] },
  ),
];

const sent = (claim: Claim) => withHistory(claim, ['2026-11-16', 'DEMAND']);
const refused = (claim: Claim, ground: Ground) =>
  withHistory(sent(claim), ['2026-12-01', { type: 'REFUSED', ground, note: '' }]);
const voucher = { kind: 'VOUCHER', value: moneyOf(100, 'EUR') } as const;

const specimens: [LetterKind, Claim[]][] = [
  ['DEMAND', [plain, family, ...otherTroubles]],
  ['SHORT_DEMAND', [family]],
  ['AUTHORISATION', [family]],
  ['FINAL_NOTICE', [sent(plain)]],
  [
    'REBUTTAL',
    (['OPERATIONAL', 'LIGHTNING', ...OBJECTIONS] as const).map(ground => refused(plain, ground)),
  ],
  [
    'DECLINE_OFFER',
    [withHistory(sent(plain), ['2026-12-01', { type: 'OFFERED', offer: voucher, note: '' }])],
  ],
  [
    'CHASE_AGREED',
    [
      withHistory(sent(plain), [
        '2026-12-01',
        { type: 'AGREED', amount: moneyOf(250, 'EUR'), note: '' },
      ]),
    ],
  ],
  ['BALANCE', [withHistory(sent(family), ['2026-12-01', payment(moneyOf(138.5, 'EUR'), 'COSTS')])]],
  ['COMPLAINT', [refused(plain, 'CREW')]],
  [
    'BEFORE_ACTION',
    [withHistory(refused(family, 'ATC'), ['2026-12-20', { type: 'DECIDED', won: true, note: '' }])],
  ],
];

const language = bestLanguage(process.argv.slice(2));
for (const [kind, claims] of specimens) {
  for (const claim of claims) {
    const date = plusDays(claim.facts.flightDate, 55);
    console.log(`\n======== ${kind}\n`);
    console.log(toText(writeLetter(claim, kind, { language, date, intervalDays: 14 })));
  }
}

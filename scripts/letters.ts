/** Prints a specimen of every letter, for reading after a change. The language is an argument. */
import {
  agreement,
  buildClaim,
  cancelled,
  carrier,
  cost,
  decision,
  denied,
  downgraded,
  euros,
  lateBy,
  offer,
  payment,
  pounds,
  refusal,
  withHistory,
} from '../dev/samples/buildClaim';
import { plusDays } from '../src/utils/calendar/days';
import type { Claim } from '../src/utils/claims/claim';
import type { ClaimStep } from '../src/utils/claims/events';
import type { LetterKind } from '../src/utils/claims/letterKinds';
import { withOwnWords } from '../src/utils/claims/ownWords';
import { toText } from '../src/utils/documents/toText';
import { bestLanguage } from '../src/utils/i18n/languages';
import { writeLetter } from '../src/utils/letters/writeLetter';
import { OBJECTIONS, type Ground } from '../src/utils/terms/grounds';
import { bagSpecimens } from './bagSpecimens';
import { courtSpecimens } from './courtSpecimens';
import { storySpecimens } from './storySpecimens';

const plain = buildClaim({}, { details: { address: 'Calle Mayor 1\n28013 Madrid' } });

const family = buildClaim(
  {
    from: 'FAO',
    to: 'LPL',
    airline: carrier('U2'),
    passengers: 3,
    reason: 'STRIKE_EXTERNAL',
    disruption: cancelled(),
  },
  {
    details: { passengerNames: ['Sam Okafor', 'Jo Okafor'], caseNumber: '18822043' },
    attachments: [
      { id: 'booking', fileName: 'booking.pdf', mimeType: 'application/pdf', kind: 'BOOKING' },
      { id: 'notice', fileName: 'notice.png', mimeType: 'image/png', kind: 'NOTICE' },
    ],
    costs: [
      cost('HOTEL', euros(138.5), { description: 'Hotel Faro', paidOn: '2026-11-14' }),
      cost('REPLACEMENT', pounds(1412)),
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
    disruption: denied({ documentsWereValid: true }),
  }),
  buildClaim({ disruption: downgraded(euros(310)) }),
  buildClaim(
    { disruption: { ...lateBy(150), waitMinutes: 120 } },
    { costs: [cost('MEALS', euros(12.5))] },
  ),
];

const sent = (claim: Claim) => withHistory(claim, ['2026-11-16', 'DEMAND']);
const refused = (claim: Claim, ground: Ground) =>
  withHistory(sent(claim), ['2026-12-01', refusal(ground)]);

const ownDetails = buildClaim(
  { reason: 'WEATHER' },
  {
    details: {
      email: 'ana@example.org',
      account: { kind: 'IBAN', holder: 'Ana Ruiz', iban: 'ES91 2100 0418 4502 0005 1332', bic: '' },
    },
    costs: [cost('MEALS', euros(18))],
  },
);
const answered = (reply: ClaimStep) => withHistory(sent(ownDetails), ['2026-12-01', reply]);

const specimens: [LetterKind, Claim[]][] = [
  ['DEMAND', [plain, family, ...otherTroubles]],
  ['SHORT_DEMAND', [family]],
  ['AUTHORISATION', [family]],
  ['FINAL_NOTICE', [sent(plain)]],
  [
    'REBUTTAL',
    (['OPERATIONAL', 'LIGHTNING', ...OBJECTIONS] as const).map(ground => refused(plain, ground)),
  ],
  ['DECLINE_OFFER', [withHistory(sent(plain), ['2026-12-01', offer('VOUCHER', euros(100))])]],
  [
    'REBUTTAL',
    [
      answered({
        type: 'REFUSED',
        ground: 'WEATHER',
        seen: { othersLeft: true, earlierSeat: true },
        note: '',
      }),
      withOwnWords(
        answered(refusal('OTHER', 'Basic fares are not eligible.')),
        'REBUTTAL',
        'I bought this fare on your public website.',
      ),
    ],
  ],
  ['DECLINE_OFFER', [answered(offer('LOWER_SUM', euros(250)))]],
  [
    'DOCUMENTS',
    [answered({ type: 'DOCUMENTS_ASKED', wanted: ['BOARDING_PASS', 'BANK_DETAILS'], note: '' })],
  ],
  ['FINAL_NOTICE', [answered({ type: 'ON_HOLD', note: '' })]],
  ['CHASE_AGREED', [withHistory(sent(plain), ['2026-12-01', agreement(euros(250))])]],
  [
    'BALANCE',
    [
      withHistory(sent(family), [
        '2026-12-01',
        payment(
          euros(138.5),
          family.costs.map(({ id }) => id),
        ),
      ]),
    ],
  ],
  ['COMPLAINT', [refused(plain, 'CREW')]],
  ['BEFORE_ACTION', [withHistory(refused(family, 'ATC'), ['2026-12-20', decision(true)])]],
  ['ENFORCEMENT_NOTICE', [withHistory(sent(plain), ['2026-12-01', decision(true)])]],
  ...storySpecimens,
  ...bagSpecimens,
];

const language = bestLanguage(process.argv.slice(2));
for (const [kind, claims] of specimens) {
  for (const claim of claims) {
    const date = plusDays(claim.journey.flightDate, kind === 'REBOOKING' ? -12 : 55);
    console.log(`\n======== ${kind}\n`);
    console.log(toText(writeLetter(claim, kind, { language, date, intervalDays: 14 })));
  }
}
for (const [paper, text] of courtSpecimens(language)) console.log(`\n======== ${paper}\n\n${text}`);

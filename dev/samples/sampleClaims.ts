import sampleReceipt from '../standIns/sampleReceipt.json';
import type { Services } from '../../src/api/services';
import { claimKey, encode } from '../../src/store/savedFormat';
import { dayOf, plusDays, type CalendarDay } from '../../src/utils/calendar/days';
import type { Claim } from '../../src/utils/claims/claim';
import { TEST_TOKEN } from '../standIns/purchases';
import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  euros,
  lateBy,
  payment,
  pounds,
  receipt,
  refusal,
  withHistory,
} from './buildClaim';

const RECEIPT = 'sample-receipt.jpg';

/** Saves a claim at each stage of its life, and the unlock that several claims need. */
export async function loadSampleClaims({ clock, attachments, storage }: Services): Promise<void> {
  const now = clock.now();
  const unlock = { token: TEST_TOKEN, purchasedAt: now.toISOString() };
  await attachments.write(RECEIPT, sampleReceipt.pngBase64);
  await storage.setMany(
    encode({ claims: sampleClaims(dayOf(now)), entitlement: { freeClaimUsed: true, unlock } }),
  );
}

/** Saves a record that cannot be read, and a claim whose unknown airport makes editing it throw. */
export function loadDamagedClaims({ clock, storage }: Services): Promise<void> {
  const claim = buildClaim({ from: 'FCO', flightDate: plusDays(dayOf(clock.now()), -175) });
  claim.matter.facts.from = '???';
  return storage.setMany({
    ...encode({ claims: [claim] }),
    [claimKey('damaged')]: '{',
  });
}

function sampleClaims(today: CalendarDay): Claim[] {
  const ago = (days: number) => plusDays(today, -days);

  const toChase = buildClaim(
    {
      from: 'DUB',
      to: 'ATH',
      airline: carrier('EI'),
      flightDate: ago(18),
      passengers: 3,
      disruption: lateBy(250),
    },
    {
      flightNumber: 'EI 440',
      details: {
        passengerNames: ['Niamh Byrne', 'Tom Byrne', 'Aoife Byrne'],
        address: '12 Sample Road\nDublin 8',
      },
    },
  );
  const waiting = buildClaim(
    {
      from: 'LHR',
      to: 'JFK',
      airline: carrier('BA'),
      flightDate: ago(20),
      reason: 'CREW',
      disruption: lateBy(310),
    },
    { flightNumber: 'BA 117' },
  );
  const meal = cost('MEALS', euros(12.5), { paidOn: ago(60) });
  const refused = buildClaim(
    {
      from: 'FAO',
      to: 'LPL',
      airline: carrier('U2'),
      flightDate: ago(60),
      passengers: 2,
      disruption: cancelled(),
    },
    {
      flightNumber: 'EZY 3366',
      details: { passengerNames: ['Sam Okafor', 'Jo Okafor'], caseNumber: '18822043' },
      attachments: [receipt(RECEIPT, meal)],
      costs: [
        meal,
        cost('HOTEL', euros(138), { description: 'one night in Faro' }),
        cost('REPLACEMENT', pounds(412)),
      ],
    },
  );
  const draft = buildClaim({
    from: 'MUC',
    to: 'LIS',
    airline: carrier('LH'),
    flightDate: ago(90),
    reason: 'WEATHER',
  });
  const paid = buildClaim({ flightDate: ago(158) });

  return [
    withHistory(toChase, [ago(14), 'DEMAND']),
    withHistory(waiting, [ago(4), 'DEMAND']),
    withHistory(
      refused,
      [ago(55), 'DEMAND'],
      [ago(2), refusal('LIGHTNING', 'The aircraft was struck by lightning.')],
    ),
    draft,
    withHistory(paid, [ago(150), 'DEMAND'], [ago(101), payment(euros(250))]),
  ].map(claim => ({ ...claim, id: `sample-${claim.journey.from.iata}`, isFreeClaim: false }));
}

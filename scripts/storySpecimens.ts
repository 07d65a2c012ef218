import { buildClaim, cancelled, cost, downgraded, euros, lateBy } from '../dev/samples/buildClaim';
import type { Claim } from '../src/utils/claims/claim';
import type { LetterKind } from '../src/utils/claims/letterKinds';

const nextDay = { departsEarlyMinutes: 0, arrivesLateMinutes: 1800, taken: true };

export const storySpecimens: [LetterKind, Claim[]][] = [
  [
    'REBOOKING',
    [
      buildClaim({
        passengers: 2,
        disruption: cancelled({ noticeDays: 12, offer: 'REFUSED', wish: 'REBOOKING' }),
      }),
    ],
  ],
  [
    'DEMAND',
    [
      buildClaim(
        {
          passengers: 3,
          stayedBehind: 1,
          disruption: cancelled({
            reroute: nextDay,
            replacementAirports: { from: 'MAD', to: 'CGN' },
            secondTrouble: { type: 'DELAY', lateMinutes: 360, sameAirline: true, reason: 'CREW' },
          }),
        },
        {
          costs: [
            cost('HOTEL', euros(90)),
            cost('TRANSFER', euros(60)),
            cost('REFUND', euros(140)),
          ],
        },
      ),
      buildClaim({
        disruption: cancelled({ form: 'MOVED_LATER', noticeDays: 5, reroute: nextDay }),
      }),
      buildClaim({ to: 'JFK', disruption: { ...downgraded(euros(200)), miles: 62500 } }),
      buildClaim(
        {
          from: 'LGW',
          disruption: { ...lateBy(196), retimed: { laterByMinutes: 35, noticeDays: 3 } },
        },
        { details: { parent: 'Ana Ruiz', passengerNames: ['Leo Ruiz'] } },
      ),
    ],
  ],
];

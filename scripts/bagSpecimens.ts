import { buildBagClaim, buildDelayLossClaim } from '../dev/samples/bags';
import {
  buildClaim,
  carrier,
  cost,
  euros,
  pounds,
  refusal,
  withHistory,
} from '../dev/samples/buildClaim';
import type { Claim } from '../src/utils/claims/claim';
import type { LetterKind } from '../src/utils/claims/letterKinds';
import type { Ground } from '../src/utils/terms/grounds';

const reported = {
  flightDate: '2026-11-14',
  complainedOn: '2026-11-14',
  complainedAtAirport: true,
  reportNumber: 'LISLH12345',
  bagTag: 'LH 482913',
};
const clothes = cost('PURCHASES', euros(86.4), {
  description: 'shirts and toiletries',
  paidOn: '2026-11-15',
});

const lost = buildBagClaim(
  { ...reported, passengers: 2 },
  {
    costs: [
      clothes,
      cost('CONTENTS', euros(640), { description: 'suitcase and clothes' }),
      cost('BAG_FEE', euros(35)),
    ],
  },
);
const late = buildBagClaim({ ...reported, receivedOn: '2027-01-04' }, { costs: [clothes] });
const lateAndDamaged = buildBagClaim(
  {
    ...reported,
    harms: ['LATE', 'DAMAGED', 'ITEMS_MISSING'],
    receivedOn: '2027-01-04',
    damageReportedOn: '2027-01-05',
  },
  { costs: [clothes, cost('REPAIR', euros(45))] },
);
const wheelchair = buildBagClaim(
  {
    ...reported,
    from: 'LGW',
    to: 'AUA',
    airline: carrier('BY'),
    harms: ['DAMAGED'],
    receivedOn: '2026-11-14',
    mobilityAid: true,
  },
  { costs: [cost('CONTENTS', pounds(300), { description: 'wheelchair' })] },
);
const unconfirmed = buildBagClaim(
  { ...reported, from: 'JFK', to: 'LAX', airline: carrier('DL') },
  { costs: [clothes] },
);

const losses = [cost('LOST_BOOKING', euros(140)), cost('ONWARD_TICKET', euros(60))];
const lossAlone = buildDelayLossClaim({}, { costs: losses });
const lossOnTop = buildClaim({}, { costs: losses });

const refused = (claim: Claim, ground: Ground) =>
  withHistory(claim, ['2027-01-06', 'DEMAND'], ['2027-01-07', refusal(ground)]);

/** The letters of claims under the Montreal Convention. */
export const bagSpecimens: [LetterKind, Claim[]][] = [
  ['BAG_MISSING', [lost, unconfirmed]],
  ['BAG_LATE', [late]],
  ['BAG_DAMAGED', [lateAndDamaged]],
  ['DEMAND', [lost, lateAndDamaged, wheelchair, unconfirmed, lossAlone, lossOnTop]],
  ['SHORT_DEMAND', [lateAndDamaged]],
  [
    'REBUTTAL',
    [
      refused(wheelchair, 'HANDLER'),
      refused(late, 'TOO_LATE'),
      refused(lossAlone, 'WEATHER'),
      refused(lossOnTop, 'LOSS_EXCLUDED'),
    ],
  ],
  ['COMPLAINT', [refused(lost, 'NO_RECEIPTS')]],
];

import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  euros,
  pounds,
  withHistory,
} from '../dev/samples/buildClaim';
import { everyCourtPaper } from '../dev/samples/courtPapers';
import { livingIn } from '../dev/samples/courtSteps';
import { ENGLAND } from '../src/utils/court/venues';
import type { Language } from '../src/utils/i18n/languages';

const hotel = cost('HOTEL', euros(138.5), { description: 'Hotel Faro', paidOn: '2026-11-15' });

const claims = [
  buildClaim(
    { from: 'LTN', to: 'FAO', airline: carrier('W9'), passengers: 2, disruption: cancelled() },
    {
      details: { passengerNames: ['Sam Okafor', 'Jo Okafor'] },
      costs: [hotel],
      ...livingIn(ENGLAND, {
        charges: [{ itemId: hotel.id, price: hotel.amount, charged: pounds(121.3) }],
      }),
    },
  ),
  buildClaim(
    { from: 'MAD', to: 'BCN' },
    { details: { address: 'Lindenstraße 4\n10969 Berlin' }, ...livingIn('DE') },
  ),
];

export function courtSpecimens(language: Language): [string, string][] {
  return claims
    .flatMap(claim =>
      everyCourtPaper(withHistory(claim, ['2026-11-16', 'DEMAND']), language, '2027-01-08'),
    )
    .map(({ paper, text }) => [paper, text]);
}

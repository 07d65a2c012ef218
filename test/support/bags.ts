import type { BaggageFacts } from '../../src/utils/baggage/rules/facts';
import { carrier } from '../../dev/samples/buildClaim';

/** A bag that did not come off a Lufthansa flight from Munich to Lisbon, unless told otherwise. */
export function bag(facts: Partial<BaggageFacts> = {}): BaggageFacts {
  return {
    from: 'MUC',
    to: 'LIS',
    via: [],
    airline: carrier('LH'),
    flightDate: '2026-12-01',
    passengers: 1,
    returnTicket: false,
    harms: ['LATE'],
    receivedOn: null,
    lossAdmitted: false,
    complainedOn: null,
    ...facts,
  };
}

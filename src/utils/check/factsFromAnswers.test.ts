import { carrier } from '../../../dev/samples/buildClaim';
import { answersWith, clockGap, noticeOf, typedGap } from '../../../test/support/answers';
import { factsFromAnswers } from './factsFromAnswers';

const factsFrom = changes => factsFromAnswers(answersWith(changes), 'en');

const rerouted = {
  trouble: 'CANCEL',
  notice: noticeOf('3'),
  replacement: 'DECLINED',
  replacementDeparture: typedGap('1', '30'),
  replacementArrival: typedGap('1'),
};

test('separate tickets leave only the flight that went wrong', () => {
  expect(factsFrom({ via: ['LHR'], oneBooking: false, leg: 1 })).toMatchObject({
    from: 'LHR',
    via: [],
    to: 'FRA',
  });
});

test('one booking keeps the airline of each leg', () => {
  const facts = factsFrom({
    via: ['MUC'],
    oneBooking: true,
    sameAirline: false,
    laterAirlines: [carrier('LH')],
    leg: 1,
  });

  expect(facts).toMatchObject({ legAirlines: [{ iata: 'IB' }, { iata: 'LH' }], disruptedLeg: 1 });
});

test('a delay worked out at over 72 hours is held at the limit', () => {
  const delay = clockGap('10:00', { text: '10:00', day: '2026-11-19' });

  expect(factsFrom({ delay }).disruption.delayMinutes).toBe(4320);
});

test('notice is counted from the day the passenger was told', () => {
  const notice = { byDate: true, days: '20', toldOn: '2026-11-01' };

  expect(factsFrom({ ...rerouted, notice }).disruption.noticeDays).toBe(13);
});

test('a replacement can leave earlier and land later', () => {
  expect(factsFrom({ ...rerouted, leftEarlier: true }).disruption.reroute).toEqual({
    departsEarlyMinutes: 90,
    arrivesLateMinutes: 60,
    taken: false,
  });
});

test('an earlier departure that was typed and then denied does not count', () => {
  expect(factsFrom(rerouted).disruption.reroute.departsEarlyMinutes).toBe(0);
});

test('an earlier flight’s cause is dropped with the knock-on', () => {
  expect(factsFrom({ earlierFlightReason: 'WEATHER' }).earlierFlightReason).toBeUndefined();
});

test('a diversion nearby is a delay to the end of the transfer', () => {
  expect(factsFrom({ trouble: 'DIVERTED', diversion: 'NEARBY' }).disruption).toMatchObject({
    type: 'DELAY',
    endedWhen: 'TRANSFER',
  });
});

test.each(['DIVERTED', 'TURNED_BACK'])('%s is a cancellation without notice', diversion => {
  expect(factsFrom({ ...rerouted, trouble: 'DIVERTED', diversion }).disruption).toMatchObject({
    type: 'CANCEL',
    noticeDays: 0,
    form: diversion,
  });
});

test.each([
  [1, 'MUC', undefined],
  [1, 'MAD', undefined],
  [0, 'MUC', { from: 'MUC', to: 'FRA' }],
  [1, 'NUE', { from: 'NUE', to: 'FRA' }],
])(
  'via Munich, with leg %i replaced from %s, the other airports are %j',
  (troubleLeg, from, airports) => {
    const { disruption } = factsFrom({
      ...rerouted,
      via: ['MUC'],
      oneBooking: true,
      troubleLeg,
      replacement: 'TAKEN',
      sameAirports: false,
      replacementFrom: from,
      replacementTo: 'FRA',
    });

    expect(disruption.replacementAirports).toEqual(airports);
  },
);

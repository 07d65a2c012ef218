import { barcodeOf } from '../../../dev/samples/passes';
import { readBooking } from '../booking/readBooking';
import { NO_ANSWERS } from './answers';
import { withFlights } from './answersFromPasses';
import { operatorOf } from './operator';
import { directionsOn } from './passes';

const TO_MADEIRA = { from: 'LIS', to: 'FNC', number: '1691' };

function answersAfter(texts, { troubled = 0, earlier = NO_ANSWERS } = {}) {
  const passes = texts.map(text => ({
    booking: readBooking(text, '2026-12-01'),
    file: null,
  }));
  return withFlights({ ...earlier, passes }, directionsOn(passes)[0], troubled);
}

test('two barcodes under one reference are one booking', () => {
  expect(answersAfter([barcodeOf(), barcodeOf(TO_MADEIRA)])).toMatchObject({
    from: 'LHR',
    via: ['LIS'],
    to: 'FNC',
    oneBooking: true,
    sameAirline: true,
  });
});

test.each([
  [
    'barcodes with two references',
    [barcodeOf(), barcodeOf({ ...TO_MADEIRA, reference: 'P4LM9D' })],
  ],
  ['an email', ['Booking K7QX2M\nTP1363 LHR-LIS 20 Oct 2026\nTP1691 LIS-FNC 20 Oct 2026']],
])('after %s, the passenger is asked whether it was one booking', (_, texts) => {
  expect(answersAfter(texts)).toMatchObject({ via: ['LIS'], oneBooking: null });
});

test('each flight keeps its own airline', () => {
  const answers = answersAfter([barcodeOf({ airline: 'BA' }), barcodeOf(TO_MADEIRA)]);
  expect(answers).toMatchObject({
    sameAirline: false,
    airline: { iata: 'BA' },
    laterAirlines: [{ iata: 'TP' }],
  });
});

test('an unknown airport is left blank', () => {
  expect(answersAfter([barcodeOf({ from: 'XHJ' })])).toMatchObject({ from: null, to: 'LIS' });
});

test('an unknown connection is asked for, so the journey never passes as direct', () => {
  const texts = [barcodeOf({ to: 'XHJ' }), barcodeOf({ from: 'XHJ', number: '12' })];
  expect(answersAfter(texts)).toMatchObject({ via: [], isAddingConnection: true });
});

test('a former code gives today’s airport', () => {
  expect(answersAfter([barcodeOf({ from: 'KIV' })]).from).toBe('RMO');
});

test.each([
  ['DL9520, operated by KLM', 'KLM'],
  ['FR8342, operated by Malta Air', 'Malta Air'],
  ['FR8342, operated by Ryanair', undefined],
])('flight %s was flown by %s', (flight, name) => {
  expect(operatorOf(answersAfter([`STN-BUD 20 Oct 2026 ${flight}`]))?.name).toBe(name);
});

test('answers about another journey are cleared', () => {
  const earlier = { ...NO_ANSWERS, to: 'MAD', reason: 'WEATHER' };
  expect(answersAfter([barcodeOf()], { earlier }).reason).toBeNull();
});

test('answers about the same journey are kept', () => {
  const earlier = { ...answersAfter([barcodeOf()]), reason: 'WEATHER', passengers: 4 };
  expect(answersAfter([barcodeOf()], { earlier })).toMatchObject({
    reason: 'WEATHER',
    passengers: 4,
  });
});

import { readBooking } from './readBooking';

const TODAY = '2026-12-01';
const read = text => readBooking(text, TODAY);
const legOn = day => read(`Flight TP1363 LHR-LIS ${day}`).legs[0];

test.each([
  '20 October 2026',
  'October 20th, 2026',
  '20OCT26',
  '20-Oct-2026',
  '2026-10-20T07:15',
  '20.10.26',
  '20/10/2026',
  '10/20/2026',
  '20. Okt. 2026',
  'mar. 20 oct. 2026',
  '20 de octubre del 2026',
  '20 ott 2026',
])('%s is 20 October 2026', day => {
  expect(legOn(day)).toMatchObject({ date: '2026-10-20', yearAssumed: false });
});

test('a day without a year is the latest such day, and says so', () => {
  expect(legOn('20 Dec')).toMatchObject({ date: '2025-12-20', yearAssumed: true });
});

test('a cancelled flight may still be ahead', () => {
  expect(legOn('20 Dec is cancelled').date).toBe('2026-12-20');
});

test('a weekday picks the year', () => {
  expect(legOn('Friday 20 October').date).toBe('2023-10-20');
});

test('a travel agent’s departure time is no year', () => {
  expect(legOn('20OCT 2025 2305').date).toBe('2026-10-20');
});

test('03/04 is left blank in a text that may be American', () => {
  expect(legOn('03/04/2026 7:15 PM').date).toBeUndefined();
});

test('a weekday settles 03/04', () => {
  expect(legOn('Wed 03/04/2026 7:15 PM').date).toBe('2026-03-04');
});

test.each(['booked on 3 May 2026', 'New departure: 21 Oct 2026', '31 November 2026'])(
  '"%s" is not the day of the flight',
  text => {
    expect(legOn(text).date).toBeUndefined();
  },
);

test('a notice that shows only the new flight gives no day', () => {
  const [leg] = read('Your new flight: TP1363 LHR-LIS, 21 Oct 2026').legs;
  expect(leg).toMatchObject({ from: 'LHR', to: 'LIS', date: undefined });
});

test('a city is its one airport that the text names elsewhere', () => {
  const text = 'Flight TP1363 from London to Lisbon.\n\nPlease go to Gatwick.';
  expect(read(text).legs[0].from).toBe('LGW');
});

test('an operator’s own flight number is no second flight', () => {
  const { legs } = read('Flight DL 9520 HAM-AMS 20 Oct 2026\nOperated by: KLM, KL 1824');
  expect(legs).toMatchObject([{ airline: 'DL', number: '9520', operatedBy: 'KLM' }]);
});

test('a route without a flight number is still a leg', () => {
  expect(read('Your flight from Dublin to Faro on 20 October 2026').legs).toMatchObject([
    { from: 'DUB', to: 'FAO', number: undefined, date: '2026-10-20' },
  ]);
});

test('a notice that names no flight still gives its reference', () => {
  expect(read('A flight in your booking K7QX2M has changed.')).toMatchObject({
    bookingReference: 'K7QX2M',
    legs: [],
  });
});

test.each([
  '',
  'See you at 10 in Florence, Sofia',
  'FLIGHTS: SAVE UP TO 250 BY 12 MAY',
  'Your flight is on an Airbus A320',
])('"%s" holds no booking', text => {
  expect(read(text)).toBeNull();
});

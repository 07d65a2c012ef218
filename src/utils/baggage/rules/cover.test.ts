import { bag } from '../../../../dev/samples/bags';
import { montrealBasis } from './cover';

function basisFor(route, licenceCountry, ticket = {}) {
  const [from, ...via] = route.split('-');
  const to = via.pop();
  const airline = { iata: 'XX', name: 'An airline', licenceCountry };
  return montrealBasis(bag({ from, via, to, airline, ...ticket }));
}

test('a ticket between two states parties is covered on any airline', () => {
  expect(basisFor('YUL-LHR', 'DZ')).toBe('TICKET');
});

test.each([
  ['MAD-BCN', 'ES', 'EU_AIRLINE'],
  ['CDG-ALG', 'FR', 'EU_AIRLINE'],
  ['OSL-BGO', 'NO', 'EU_AIRLINE'],
  ['ZRH-GVA', 'CH', 'EU_AIRLINE'],
  ['LGW-AUA', 'GB', 'UK_AIRLINE'],
])('%s is covered only because the airline is licensed in %s', (route, country, basis) => {
  expect(basisFor(route, country)).toBe(basis);
});

test('a domestic flight elsewhere is not confirmed, even on a return ticket', () => {
  expect(basisFor('JFK-LAX', 'US', { returnTicket: true })).toBeNull();
});

test('a stop abroad makes a journey within one state international', () => {
  expect(basisFor('BOS-YYZ-SEA', 'CA')).toBe('TICKET');
});

test.each(['JFK-SJU', 'HKG-PEK'])('%s, between a state and its territory, is domestic', route => {
  expect(basisFor(route, 'US')).toBeNull();
});

test('a territory is a party through its state', () => {
  expect(basisFor('HKG-LHR', 'HK')).toBe('TICKET');
});

test('a territory that its state left out is not a party', () => {
  expect(basisFor('FAE-EDI', 'FO')).toBeNull();
});

test('a territory that no source shows to be covered is not confirmed', () => {
  expect(basisFor('MFM-BKK', 'TH')).toBeNull();
});

test('a territory that its state left out is still not abroad', () => {
  expect(basisFor('CPH-FAE', 'FO', { returnTicket: true })).toBeNull();
});

test('the way back from an unlisted state is covered when the ticket began in a party', () => {
  expect(basisFor('ALG-CDG', 'DZ', { homeward: true })).toBe('TICKET');
});

test('a return ticket that begins in an unlisted state is not confirmed', () => {
  expect(basisFor('ALG-CDG', 'DZ', { returnTicket: true })).toBeNull();
});

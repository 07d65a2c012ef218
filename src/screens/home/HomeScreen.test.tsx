import {
  buildClaim,
  carrier,
  euros,
  lateBy,
  payment,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { openWith } from '../../../test/faults/support';
import { badge, control, onPhone, openApp, shown, tap } from '../../../test/support/app';
import { moneyOf } from '../../utils/money/money';

const fromMadrid = buildClaim();
const fromLondon = buildClaim({
  from: 'LHR',
  to: 'JFK',
  airline: carrier('BA'),
  flightDate: '2026-12-01',
  disruption: lateBy(300),
});

test('claims are grouped by whose turn it is', async () => {
  const waiting = withHistory(fromMadrid, ['2027-01-04', 'DEMAND']);
  const paid = withHistory(buildClaim({ from: 'BCN' }), ['2026-12-01', payment(euros(250))]);

  await openApp({ claims: [paid, waiting, fromLondon] });

  expect(shown()).toMatch(/Needs you.*LHR.*Waiting.*MAD.*Finished.*BCN/s);
});

test('a near deadline goes before a claim that has needed the passenger for longer', async () => {
  const older = buildClaim({ flightDate: '2026-01-10' });
  const fromRome = buildClaim({ from: 'FCO', flightDate: '2026-07-17' });

  await openApp({ claims: [older, fromRome] });

  expect(shown()).toMatch(/FCO.*9 days left to go to court.*MAD/s);
});

test('a claim that waits for a reply still needs the passenger when its deadline is near', async () => {
  const fromRome = buildClaim({ from: 'FCO', flightDate: '2026-07-17' });

  await openApp({ claims: [withHistory(fromRome, ['2027-01-07', 'DEMAND'])] });

  expect(shown()).toContain('Needs you');
});

test.each([
  ['2026-07-08', 'Today is the last safe day to go to court'],
  ['2026-07-07', 'The safe time to go to court has passed'],
])('six months on, a flight from Rome on %s says "%s"', async (flightDate, words) => {
  await openApp({ claims: [buildClaim({ from: 'FCO', flightDate })] });

  expect(shown()).toContain(words);
});

test('today moves on at midnight while Home stays open', async () => {
  const phone = await openApp({ claims: [withHistory(fromMadrid, ['2026-12-26', 'DEMAND'])] });

  await onPhone(phone.passMidnight);

  expect(badge()).toBe('Time to chase');
});

test('what is waiting is totalled by currency', async () => {
  await openApp({ claims: [fromMadrid, buildClaim({ passengers: 2 }), fromLondon] });

  expect(shown()).toMatch(/(€750 and £520|£520 and €750) waiting/);
});

test('a part payment moves from waiting to paid', async () => {
  const claim = withHistory(
    fromMadrid,
    ['2026-12-01', 'DEMAND'],
    ['2026-12-10', payment(moneyOf(100, 'EUR'))],
  );

  await openApp({ claims: [claim] });

  expect(shown()).toContain('€150 waiting');
  expect(shown()).toContain('€100 paid');
});

test('a closed claim is not counted as waiting', async () => {
  await openApp({ claims: [withHistory(fromMadrid, ['2026-12-01', { type: 'CLOSED' }])] });

  expect(shown()).not.toContain('waiting');
});

test.each([
  ['2027-01-04', 'Sent, Reminder on 18 Jan'],
  ['2026-12-19', 'Time to chase, No reply for 20 days'],
])('on 8 January, a claim sent on %s says %j', async (sentOn, progress) => {
  await openWith([withHistory(fromMadrid, [sentOn, 'DEMAND'])]);

  expect(control(new RegExp(progress))).toBeOnTheScreen();
});

test('a screen reader hears a card as one sentence', async () => {
  await openApp({ claims: [fromMadrid] });

  expect(control('Madrid to Frankfurt')).toHaveAccessibleName(
    'Madrid to Frankfurt, Iberia IB 1331 · 14 Nov 2026, €250, Draft, Send your letter',
  );
});

test('a card opens its own claim', async () => {
  await openApp({ claims: [fromMadrid, fromLondon] });

  await tap('London to New York');

  expect(shown()).toContain('Your letter to British Airways is ready');
});

test('a card shows what was changed on its claim', async () => {
  await openApp({ claims: [fromMadrid] });

  await tap('Madrid to Frankfurt', 'Mark as sent', 'Save', 'Back');

  expect(shown()).toContain('Reminder on 22 Jan');
});

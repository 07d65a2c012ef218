import { buildClaim, carrier, lateBy, payment, withHistory } from '../../../dev/samples/buildClaim';
import { control, openApp, shown, tap } from '../../../test/support/app';
import { moneyOf } from '../../utils/money/money';

const fromMadrid = buildClaim();
const fromLondon = buildClaim({
  from: 'LHR',
  to: 'JFK',
  airline: carrier('BA'),
  flightDate: '2026-12-01',
  disruption: lateBy(300),
});

test('the newest claim comes first', async () => {
  await openApp({ claims: [fromMadrid, fromLondon] });

  expect(shown()).toMatch(/LHR[^]*MAD/);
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

  expect(shown()).toContain('€150 waiting · €100 paid');
});

test('a closed claim is not counted as waiting', async () => {
  await openApp({ claims: [withHistory(fromMadrid, ['2026-12-01', { type: 'CLOSED' }])] });

  expect(shown()).not.toContain('waiting');
});

test.each([
  ['2027-01-04', 'Reminder on 18 Jan\nSent'],
  ['2026-12-19', 'No reply for 20 days\nTime to chase'],
])('on 8 January, a claim sent on %s says %j', async (sentOn, progress) => {
  await openApp({ claims: [withHistory(fromMadrid, [sentOn, 'DEMAND'])] });

  expect(shown()).toContain(progress);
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

  expect(shown()).toContain('Reminder on 22 Jan\nSent');
});

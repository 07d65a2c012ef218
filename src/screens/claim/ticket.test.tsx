import { screen } from '@testing-library/react-native';
import {
  agreement,
  buildClaim,
  decision,
  euros,
  payment,
  refusal,
  withHistory,
} from '../../../dev/samples/buildClaim';
import { openApp, openClaim, shown, tap } from '../../../test/support/app';
import { sentClaim } from '../../../test/support/correspondence';
import { light } from '../theme/colors';

const after = (...steps) => withHistory(sentClaim(), ...steps.map(step => ['2026-12-20', step]));
const weak = sentClaim({ reason: 'WEATHER' });
const CLOSED = { type: 'CLOSED' };

test.each([
  ['a draft', buildClaim(), 'Letter'],
  ['a letter sent', sentClaim(), 'Reply'],
  ['a refusal', after(refusal('CREW')), 'Reply'],
  ['a referral', after({ type: 'REFERRED' }), 'Decision'],
  ['an agreement', after(agreement(euros(250))), 'Money'],
  ['a decision won', after({ type: 'REFERRED' }, decision(true)), 'Money'],
])('the ticket shows how far %s has come', async (_state, claim, stop) => {
  await openClaim(claim);

  expect(screen.getByLabelText(new RegExp(`${stop}: you are here`))).toBeOnTheScreen();
});

test('a strong sum is gold', async () => {
  await openClaim(sentClaim());

  expect(screen.getByText('€250')).toHaveStyle({ color: light.accent });
});

test('a weak sum is grey, and called a long shot', async () => {
  await openClaim(weak);

  expect(screen.getByText('€250')).toHaveStyle({ color: light.muted });
  expect(shown()).toContain('A long shot');
});

test('a weak claim says so in the list too', async () => {
  await openApp({ claims: [weak] });

  expect(shown()).toContain('Weak claim');
});

test('a weak sum that the airline has agreed to is a long shot no more', async () => {
  await openClaim(withHistory(weak, ['2026-12-20', agreement(euros(250))]));

  expect(shown()).not.toContain('A long shot');
});

test('a paid claim has reached every stop, and says what it took', async () => {
  await openClaim(after(payment(euros(250))));

  expect(screen.getByLabelText(/Money: done/)).toBeOnTheScreen();
  expect(shown()).toContain('It took 1 letter and 35 days.');
});

test('a claim closed unpaid has its sum struck out', async () => {
  await openClaim(after(CLOSED));

  expect(shown()).toContain('Nothing was paid');
  expect(screen.getByText('€250')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a claim closed after a part payment does not pass for paid', async () => {
  await openClaim(after(payment(euros(100)), CLOSED));

  expect(shown()).toMatch(/Only this part was paid.*€100/s);
  expect(screen.getByLabelText(/Money: not reached/)).toBeOnTheScreen();
});

test('a strong claim that was decided for the airline has become a long shot', async () => {
  await openClaim(after({ type: 'REFERRED' }, decision(false)));

  expect(shown()).toContain('A long shot');
});

test('a weak sum is grey on Result already', async () => {
  await openClaim(weak);

  await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next', 'Next', 'See my result');

  expect(screen.getAllByText('€250')[0]).toHaveStyle({ color: light.muted });
});

import { buildDelayLossClaim } from '../../../dev/samples/bags';
import { buildClaim, carrier, cost, euros, lateBy } from '../../../dev/samples/buildClaim';
import { openApp, openClaim, shown, tap } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';
import { addExpenses } from '../../../test/support/pursuing';

test('losses on a flight claim come with the range that a set-off leaves, and their two years', async () => {
  await openClaim(buildClaim({}, { costs: [cost('WAGES', euros(380))] }));
  await tap('Expenses');

  expect(shown()).toMatch(/between €130 and €380.*must start by 14 Nov 2028/);
});

test('a loss joins the fixed sum in one letter', async () => {
  await openClaim(buildClaim());
  await addExpenses(['Onward ticket', '60']);
  await tap('Read the letter');

  expect(shown()).toMatch(/Article 19 of the Montreal Convention.*Please pay €310/s);
});

test('a delay too short for the fixed sum can still claim what it cost', async () => {
  await openApp();
  await passenger.checkDelay({ minutesLate: 90 });
  await tap('Claim what the delay cost you');

  expect(shown()).toContain('Up to about €7,545');
});

test('a delay of over two years ago is not offered that claim', async () => {
  await openApp();
  await passenger.checkDelay({ minutesLate: 90, day: '2025-01-07' });

  expect(shown()).not.toContain('cost you');
});

test('a domestic flight elsewhere shows no ceiling, and says to write today', async () => {
  await openApp();
  await passenger.checkDelay({ from: 'JFK', to: 'LAX', airline: 'Delta', number: 'DL262' });
  await tap('Claim what the delay cost you');

  expect(shown()).toContain('Write today');
  expect(shown()).not.toContain('Up to about');
});

describe('correcting the delay on a claim for losses alone', () => {
  async function changeDelayTo(minutes) {
    const facts = { from: 'MAD', to: 'FRA', airline: carrier('IB'), disruption: lateBy(90) };
    await openClaim(buildDelayLossClaim(facts, { costs: [cost('ONWARD_TICKET', euros(60))] }));
    await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next');
    await passenger.enterDelay(minutes);
    await tap('Next', 'See my result');
  }

  test('changes its letter', async () => {
    await changeDelayTo(110);
    await tap('Save changes', 'Read the letter');

    expect(shown()).toMatch(/a delay of 1\shour and 50\sminutes/);
  });

  test('adds the fixed sum once that is due', async () => {
    await changeDelayTo(300);
    await tap('Claim the fixed sum too', 'Change the sum');

    expect(shown()).toContain('€310');
  });
});

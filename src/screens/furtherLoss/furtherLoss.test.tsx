import { buildDelayLossClaim } from '../../../dev/samples/bags';
import {
  buildClaim,
  cancelled,
  carrier,
  cost,
  euros,
  lateBy,
} from '../../../dev/samples/buildClaim';
import { openApp, openClaim, shown, tap, type } from '../../../test/support/app';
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

describe('after a cancellation outside EU and UK law', () => {
  async function startClaim() {
    await openApp();
    await passenger.startCheck({ from: 'JFK', to: 'CDG', airline: 'Delta', number: 'DL262' });
    await tap('It was cancelled', 'Next');
    await type('Days of notice', '0');
    await tap('Next');
    await passenger.finishCheck();
    await tap('Claim what the delay cost you');
  }

  const nineHoursLate = () =>
    buildDelayLossClaim(
      { disruption: cancelled(), arrivedLateMinutes: 540 },
      { costs: [cost('REPLACEMENT', euros(600))] },
    );

  test('no claim is made until the passenger says how late they arrived', async () => {
    await startClaim();
    await tap('Create claim');

    expect(shown()).toContain('Enter the hours and minutes.');
  });

  test('arriving on time leaves nothing to claim', async () => {
    await startClaim();
    await passenger.enterLength(0);
    await tap('Create claim');

    expect(shown()).toContain('there is no delay to claim for');
  });

  test('the letter gives that arrival, and claims their own tickets under Article 19', async () => {
    await startClaim();
    await passenger.enterLength(540);
    await passenger.createClaim();
    await addExpenses(['Replacement tickets', '600']);
    await tap('Read the letter');

    expect(shown()).toMatch(
      /was cancelled\. I reached Paris with a delay of 9\shours.*Article 19.*Please pay €600/s,
    );
  });

  test('editing the flight keeps the arrival', async () => {
    await openClaim(nineHoursLate());
    await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next', 'Next', 'See my result');
    await tap('Save changes', 'Read the letter');

    expect(shown()).toMatch(/a delay of 9\shours/);
  });
});

import { buildBagClaim } from '../../../dev/samples/bags';
import { buildClaim } from '../../../dev/samples/buildClaim';
import { control, openApp, openClaim, shown, tap, valueFor } from '../../../test/support/app';
import {
  describeDamagedBag,
  describeMissingBag,
  startBagCheck,
} from '../../../test/support/baggage';
import { passenger } from '../../../test/support/passenger';

const TO_ALGIERS = { from: 'CDG', to: 'ALG', airline: 'AH', number: 'AH1003', day: '2027-01-06' };

test('Home says that bags are covered', async () => {
  await openApp();

  expect(shown()).toContain('bags are covered too');
});

test('the airport guide says what to do when a bag did not come', async () => {
  await openApp();
  await tap('Stuck at the airport?');

  expect(shown()).toMatch(/My bag didn’t come.*within 7 days.*within 21 days/s);
});

test('the result leads with the day to complain by, and then gives the cap as a ceiling', async () => {
  await openApp();
  await describeDamagedBag({ day: '2027-01-03' });
  await tap('Not yet', 'One more passenger', 'See my result');

  expect(valueFor('Complain in writing by')).toMatch(/^10 Jan/);
  expect(shown()).toContain('Up to about €1,818 each');
  expect(shown()).toContain('That is a ceiling, not a sum owed');
  expect(shown()).toMatch(/Complain in writing by.*Up to about/s);
});

test('there is no result until the passenger says whether it was reported', async () => {
  await openApp();
  await describeDamagedBag();

  expect(control('See my result')).toBeDisabled();
});

test('damage that was never reported in time can only be asked for as goodwill', async () => {
  await openApp();
  await describeDamagedBag({ day: '2026-12-20' });
  await tap('Not yet', 'See my result');

  expect(shown()).toMatch(/had to be told by 27 Dec 2026.*Ask anyway/s);
});

test('a report remembered on the result brings the claim back in time', async () => {
  await openApp();
  await describeDamagedBag({ day: '2026-12-20' });
  await tap(
    'Not yet',
    'See my result',
    /^Did you report the damage/,
    'Yes, at the airport',
    'See my result',
  );

  expect(shown()).toContain('You complained in time');
});

test('a bag lost over two years ago gives no claim', async () => {
  await openApp();
  await describeMissingBag({ day: '2024-12-28' });
  await tap('Yes, at the airport', 'See my result');

  expect(shown()).toContain('The two years have passed');
  expect(shown()).not.toContain('Create claim');
});

describe('on a route to a state that is not on our list', () => {
  async function checkWith(ticket) {
    await openApp();
    await startBagCheck(TO_ALGIERS);
    await tap('Yes, I have it', 'It was damaged', ticket, 'Next', 'Not yet', 'See my result');
  }

  test('a single ticket shows no cap and says to write today', async () => {
    await checkWith('One way');

    expect(valueFor('Complain in writing')).toBe('Today');
    expect(shown()).not.toContain('Up to about');
  });

  test('a single ticket still gets its letter', async () => {
    await checkWith('One way');
    await passenger.createClaim();
    await tap('Read the complaint');

    expect(shown()).toContain('if it does not apply, on the Warsaw Convention');
  });

  test('a return ticket is covered', async () => {
    await checkWith('A return, and this was the way out');

    expect(shown()).toContain('Up to about €1,818');
  });
});

test('a flight claim starts its baggage claim with the flight and the names filled in', async () => {
  await openClaim(buildClaim({ flightDate: '2027-01-05' }), { unlocked: true });
  await tap('Claim for a bag on this flight', 'No, it is still missing', 'Next');
  await tap('Not yet', 'See my result', 'Create claim', 'Save claim', 'Read the complaint');

  expect(shown()).toMatch(/Missing baggage: flight IB 1331 on 5 January 2027.*K7XQ2M.*Ana Ruiz/s);
});

test('editing a flight claim cannot turn it into a bag’s', async () => {
  await openClaim(buildClaim());
  await tap('More actions', 'Edit the flight', 'Next', 'Next');

  expect(shown()).toContain('What went wrong?');
  expect(shown()).not.toContain('My bag');
});

test('a baggage claim is edited through the same steps, and keeps what is not changed', async () => {
  await openClaim(buildBagClaim({ bagTag: 'LH482913' }));
  await tap('More actions', 'Edit the flight', 'Next', 'Next', 'Next', 'Next');
  await tap('One more passenger', 'See my result', 'Save changes', 'Read the complaint');

  expect(shown()).toMatch(/LH482913.*on behalf of the 2 passengers/s);
});

import { screen } from '@testing-library/react-native';
import { control, openApp, shown, tap } from '../../../test/support/app';
import { AMENDED } from '../../../test/support/flights';
import { passenger } from '../../../test/support/passenger';

const button = name => screen.queryByRole('button', { name });

async function resultFor({ today, ...delay } = {}) {
  await openApp({ today });
  await passenger.checkDelay(delay);
}

describe('a sum that is due', () => {
  test('comes with its law, strength, distance, band, deadline and the legal notice', async () => {
    await resultFor({ from: 'BER', to: 'SKG', passengers: 2 });

    expect(shown().split('\n')).toEqual(
      expect.arrayContaining([
        '€500',
        '€250 each for 2 passengers, under EU law',
        'Strong claim',
        '1,500 km',
        'Short band',
        '31 Dec 2029',
        'Information and template letters only, not legal advice.',
      ]),
    );
  });

  test.each([
    ['the airline may measure differently and arrive at €400', { from: 'BER', to: 'SKG' }],
    ['stay in the middle band however long they are', { from: 'HEL', to: 'LPA' }],
    ['halved from €600', { to: 'JFK', minutesLate: 239 }],
    ['the airline may offer £260', { from: 'LHR', to: 'JFK', minutesLate: 240 }],
    ['your delay was 72 hours or more', { minutesLate: 4320 }],
    ['a Swiss court has refused the fixed sum', { from: 'ZRH' }],
    ['it had to hear from you by 14 Jan 2027', { from: 'ARN' }],
    ['may still be in time in: Spain', { from: 'WAW', to: 'MAD', day: '2025-06-01' }],
    ['a nine-month limit starts in the EU on 23 Oct 2027', { today: '2027-09-01' }],
    ['2 Aug 2028\\sYour claim must reach the airline by', { day: AMENDED, today: '2027-12-01' }],
  ])('is explained where it needs to be: %s', async (note, delay) => {
    await resultFor(delay);

    expect(shown()).toMatch(new RegExp(note, 'i'));
  });

  test('can be claimed though it is Weak', async () => {
    await resultFor({ reason: 'WEATHER' });

    expect(shown()).toContain('Weak claim');
    expect(control('Create claim')).toBeEnabled();
  });

  test('after a knock-on takes the rating of the earlier cause', async () => {
    await resultFor({ reason: 'KNOCK_ON' });

    await tap('Back', 'Weather', 'See my result');

    expect(shown()).toContain('Weak claim');
  });
});

describe('where both laws apply', () => {
  test('the other law is named with its sum', async () => {
    await resultFor({ to: 'LHR' });

    expect(shown()).toContain('Under UK law you could claim £220 instead');
  });

  test('the claim is made under the law switched to', async () => {
    await resultFor({ to: 'LHR' });

    await tap('Use UK law');
    await passenger.createClaim();
    await tap('Back');

    expect(shown()).toContain('£220 waiting');
  });

  test('the law preferred in Settings comes first', async () => {
    await openApp();
    await tap('Settings', 'Preferred law', 'UK law', 'Back');

    await passenger.checkDelay({ to: 'LHR' });

    expect(shown()).toContain('£220 for 1 passenger, under UK law');
  });
});

describe('when no fixed sum is due', () => {
  test.each([
    ['You arrived 2 h 59 min late, and the fixed sum starts at 3 h.', { minutesLate: 179 }],
    ['Not covered: no equivalent law', { from: 'JFK', to: 'LAX' }],
    ['The journey must start or end in the EU', { from: 'JFK', to: 'DXB' }],
    ['Time limit passed', { from: 'WAW', to: 'KRK', airline: 'LOT', day: '2025-06-01' }],
    ['must be asked for within nine months', { day: AMENDED, today: '2028-08-03' }],
  ])('"%s" blocks the claim but is no dead end', async (rule, delay) => {
    await resultFor(delay);

    expect(shown()).toContain(rule);
    expect(shown()).toContain('What may still be due');
    expect(button('Create claim')).toBeNull();
  });

  test('Done goes home without a question', async () => {
    await resultFor({ minutesLate: 60 });

    await tap('Done');

    expect(control('Check a flight')).toBeOnTheScreen();
  });
});

describe('a claim for costs alone', () => {
  test('can be made after a short delay with a long enough wait', async () => {
    await resultFor({ minutesLate: 150 });

    await tap('2 h to 5 h', 'Claim expenses only');
    await passenger.enterDetails();
    await tap('Save claim');

    expect(shown()).toContain('Add your expenses');
  });

  test('is not offered after a shorter wait', async () => {
    await resultFor({ minutesLate: 150 });

    await tap('Under 2 h');

    expect(button('Claim expenses only')).toBeNull();
  });

  test('is offered beside a Weak claim for a cancellation', async () => {
    await openApp();

    await passenger.checkCancellation({ reason: 'WEATHER' });

    expect(control('Claim expenses only')).toBeEnabled();
  });

  test('raises no question on a Strong claim', async () => {
    await resultFor();

    expect(shown()).not.toContain('How long did you wait to leave?');
  });
});

test('a switch of law survives going back to change an answer', async () => {
  await openApp();
  await passenger.checkDelay({ to: 'LHR' });

  await tap('Use UK law', 'Back', 'One more passenger', 'See my result');

  expect(shown()).toContain('£220 each for 2 passengers, under UK law');
});

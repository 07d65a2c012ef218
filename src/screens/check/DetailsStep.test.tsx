import { screen, userEvent } from '@testing-library/react-native';
import { control, openApp, shown, tap, type } from '../../../test/support/app';
import { AMENDED } from '../../../test/support/flights';
import { passenger } from '../../../test/support/passenger';

async function reachDetails(trouble, flight = {}) {
  await openApp({ today: '2027-12-01' });
  await passenger.startCheck(flight);
  await tap(trouble, 'Next');
}

async function seeResult() {
  await tap('Next');
  await passenger.finishCheck();
}

describe('a delay', () => {
  test('typed as "3,5" hours gets a message that says how to write it', async () => {
    await reachDetails('It arrived late');

    await type('Hours', '3,5');

    expect(screen.getByRole('alert')).toHaveTextContent(/Use whole numbers/);
  });

  test('can be timed on a keypad that has no colon', async () => {
    await reachDetails('It arrived late');
    await tap('Work it out for me');

    await userEvent.type(screen.getByLabelText('Due to arrive'), '2125');

    expect(screen.getByLabelText('Due to arrive')).toHaveDisplayValue('21:25');
  });

  test('is worked out over several days', async () => {
    await reachDetails('It arrived late');
    await tap('Work it out for me');

    await type('Due to arrive', '0700');
    await type('Doors opened', '9.15');
    await passenger.pickDay('Doors opened: day', '2026-11-16');

    expect(shown()).toContain('That is 50 h 15 min late.');
  });

  test('that ends in the hour that came twice waits to hear which one', async () => {
    await reachDetails('It arrived late', { day: '2026-10-24' });
    await tap('Work it out for me');
    await type('Due to arrive', '23:30');
    await type('Doors opened', '02:10');
    expect(control('Next')).toBeDisabled();

    await tap('After the change');

    expect(shown()).toContain('That is 3 h 40 min late.');
  });

  test('ends when the aircraft parked, under the amended law', async () => {
    await reachDetails('It arrived late', { day: AMENDED });

    expect(shown()).toContain('Count until the aircraft parked there');
  });

  test('need not be entered by someone who did not travel', async () => {
    await reachDetails('It arrived late');

    await tap('Did the airline get you there?', 'I gave up');
    await seeResult();

    expect(shown()).toContain('only to passengers who checked in and arrived late');
  });
});

describe('notice of a cancellation', () => {
  test('is worked out from the day the passenger was told', async () => {
    await reachDetails('It was cancelled');

    await tap('Work it out from the day I was told');
    await passenger.pickDay('Day you were told', '2026-11-04');

    expect(shown()).toContain('That is 10 days of notice.');
  });

  test('comes with a warning that the hour counts at exactly two weeks', async () => {
    await reachDetails('It was cancelled');

    await type('Days of notice', '14');

    expect(shown()).toMatch(/If you heard later in the day.*type in 13 days instead/);
  });
});

describe('a flight moved earlier', () => {
  async function checkMovedTo(departure) {
    await reachDetails('It was cancelled');
    await tap('Moved earlier');
    await type('Days of notice', '4');
    await tap('Work it out for me');
    await type('Booked departure', '14:00');
    await type('New departure', departure);
    await tap('Yes');
    await seeResult();
  }

  test('by over an hour counts as cancelled, and is not halved', async () => {
    await checkMovedTo('08:00');

    expect(shown()).toContain('€250 for 1 passenger');
    expect(shown()).toContain('A flight moved more than an hour earlier counts as cancelled');
  });

  test('by an hour is promised no refund and no expenses', async () => {
    await checkMovedTo('13:00');

    expect(shown()).toContain('only when it is moved more than an hour earlier');
    expect(shown()).not.toMatch(/refund|expenses/i);
  });
});

test('denied boarding with a prompt replacement is halved', async () => {
  await reachDetails('I was denied boarding');

  await tap('They wouldn’t take me', 'Yes, and I took it');
  await type('Minutes', '90');
  await tap('Later', 'Yes', 'Next', 'See my result');

  expect(shown()).toContain('€125 for 1 passenger');
});

test('a volunteer who signed nothing keeps the sum under the amended law', async () => {
  await reachDetails('I was denied boarding', { day: AMENDED });

  await tap('I volunteered', 'No', 'No, nothing was offered', 'Next', 'No', 'See my result');

  expect(shown()).toContain('€250 for 1 passenger');
});

test('a diversion nearby is timed to the end of the transfer', async () => {
  await reachDetails('It was diverted');

  await tap('Near my destination');

  expect(shown()).toContain('Count until the transfer got you to the airport you had booked.');
});

test.each(['Somewhere else', 'Back where it started'])(
  'a flight that ended "%s" counts as cancelled',
  async where => {
    await reachDetails('It was diverted');

    await tap(where, 'No, nothing was offered');
    await seeResult();

    expect(shown()).toContain('€250 for 1 passenger');
    expect(shown()).toContain('counts as cancelled');
  },
);

test('a downgrade on a connection is judged by the leg chosen and its fare', async () => {
  await openApp();
  await passenger.enterConnection('Hamburg', 'FRA', 'JFK');
  await passenger.enterFlight({ airline: 'Lufthansa' });

  await tap('Next', 'I was downgraded', 'Next', 'Hamburg to Frankfurt', 'With money');
  await type('One passenger’s fare for that flight', '1.200,50');
  await tap('Next', 'See my result');

  expect(shown()).toContain('€360.15 for 1 passenger');
});

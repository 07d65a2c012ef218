import { screen } from '@testing-library/react-native';
import { control, openApp, shown, tap, type } from '../support/app';
import { passenger } from '../support/passenger';

async function reachDetails(trouble, flight = {}) {
  await passenger.startCheck(flight);
  await tap(trouble, 'Next');
}

async function seeResult() {
  await tap('Next');
  await passenger.finishCheck();
}

beforeEach(() => openApp());

test('"easyJet" with flight EJU3571 is a claim for €250 against easyJet Europe', async () => {
  await passenger.checkDelay({
    from: 'MXP',
    to: 'NAP',
    airline: 'easyJet',
    number: 'EJU3571',
    minutesLate: 240,
  });

  expect(shown()).toContain('€250 for 1 passenger, under EU law');
  expect(shown()).toContain('Claim from easyJet Europe');
});

test('British Airways with flight AA100 is asked who flew it', async () => {
  await passenger.enterRoute('JFK', 'LHR');
  await tap('Next');

  await passenger.search('Airline', 'British Airways');
  await type('Flight number', 'AA100');

  expect(shown()).toContain('AA is not a code of British Airways');
  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

describe('a replacement whose arrival is two hours off', () => {
  beforeEach(async () => {
    await reachDetails('It was cancelled');
    await type('Days of notice', '5');
    await tap('Yes, and I took it');
    await type('Hours', '2');
  });

  test('waits to hear whether that was earlier or later', () => {
    expect(control('Next')).toBeDisabled();
    expect(shown()).toContain('Say whether that was earlier or later.');
  });

  test('pays in full when it also left two hours early', async () => {
    await tap('Earlier', 'Yes');
    await type('Hours', '2');
    await tap('Yes');
    await seeResult();

    expect(shown()).toContain('€250 for 1 passenger');
  });
});

test('a replacement that left no earlier and arrived nine hours earlier is queried', async () => {
  await reachDetails('It was cancelled');
  await type('Days of notice', '5');
  await tap('Yes, but I didn’t take it');
  await type('Hours', '9');

  await tap('Earlier', 'No');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t arrive that much earlier/);
  expect(control('Next')).toBeDisabled();
});

test('a declined replacement is not assumed to keep to the booked airports', async () => {
  await reachDetails('It was cancelled');
  await type('Days of notice', '5');
  await tap('Yes, but I didn’t take it');
  await type('Hours', '1');

  await tap('Later', 'No');

  expect(shown()).toContain('From and to the airports you booked?');
  expect(control('Next')).toBeDisabled();
});

test('"Moved earlier" is not carried over to a diversion', async () => {
  await reachDetails('It was cancelled', { from: 'LIS', to: 'BER' });

  await tap(
    'Moved earlier',
    'Back',
    'It was diverted',
    'Next',
    'Somewhere else',
    'Yes, and I took it',
  );
  await type('Hours', '6');
  await tap('No, or only a little');
  await seeResult();

  expect(shown()).toContain('€400 for 1 passenger');
  expect(shown()).not.toContain('notice');
});

test('the fourth step keeps a question back until the one before is answered', async () => {
  await reachDetails('It was cancelled');

  expect(shown()).not.toContain('Did the airline offer another way to get there?');
});

test('a short list of choices offers no more', async () => {
  await reachDetails('I was denied boarding');

  expect(shown()).not.toContain('More reasons');
});

test('a connection that is typed but not picked holds Next back', async () => {
  await passenger.enterRoute('MAD', 'JFK');
  await tap('Add a connection');

  await type('Where did you change?', 'Heathrow');

  expect(control('Next')).toBeDisabled();
});

test('after a missed connection, the flight asked for is the one that ran late', async () => {
  await passenger.enterConnection('HAM', 'AMS', 'JFK');

  await tap('No');

  expect(shown()).toContain('Which flight ran late or went wrong first?');
  expect(shown()).toContain('choose the flight that made you miss it');
});

test('a second leg that was moved earlier is timed at its own airport', async () => {
  await passenger.enterConnection('HAM', 'AMS', 'JFK');
  await passenger.enterFlight({ airline: 'KLM', number: '641' });

  await tap('Next', 'It was cancelled', 'Next', 'Moved earlier', 'Amsterdam to New York');
  await type('Days of notice', '3');

  expect(shown()).toContain('Departure from Amsterdam: how much earlier?');
});

test('a diversion nearby is owed its transfer however short the delay', async () => {
  await reachDetails('It was diverted', { from: 'JFK', to: 'LHR', airline: 'British Airways' });

  await tap('Near my destination');
  await passenger.enterDelay(140);
  await seeResult();

  expect(shown()).toContain('The airline owes the transfer');
  expect(control('Claim expenses only')).toBeEnabled();
});

test('a flight from Malta in 1999 is before the regulation', async () => {
  await passenger.checkDelay({ from: 'MLA', day: '1999-06-01' });

  expect(shown()).toContain('only to flights from 17 February 2005 on');
});

test('five minutes short of three hours, the result says how little decides it', async () => {
  await passenger.checkDelay({ minutesLate: 175 });

  expect(shown()).toMatch(/just 5 min later, the sum would be €250.*when a door opened.*To check/s);
});

test('someone who checked in and then made their own way has a Moderate claim', async () => {
  await reachDetails('It arrived late');

  await tap('Did the airline get you there?', 'I checked in, then made my own way');
  await passenger.enterDelay(400);
  await seeResult();

  expect(shown()).toMatch(/€250 for 1 passenger.*Moderate claim/s);
});

test('a flight moved two days later at five days’ notice pays in full', async () => {
  await reachDetails('It was cancelled');

  await tap('Moved later');
  await type('Days of notice', '5');
  await tap('Yes');
  await type('Hours', '48');
  await seeResult();

  expect(shown()).toMatch(/€250 for 1 passenger.*Strong claim/s);
});

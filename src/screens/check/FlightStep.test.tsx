import { screen } from '@testing-library/react-native';
import { openApp, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

async function reachFlightStep(from, to) {
  await passenger.enterRoute(from, to);
  await tap('Next');
}

async function finishFiveHoursLate() {
  await tap('Next', 'Next');
  await type('Hours', '5');
  await tap('Next', 'Technical fault', 'See my result');
}

beforeEach(() => openApp());

describe('Madrid to New York by way of London', () => {
  beforeEach(async () => {
    await passenger.enterRoute('Madrid', 'JFK');
    await tap('Add a connection');
    await passenger.search('Where did you change?', 'Heathrow');
  });

  test.each([
    [['One booking'], '€600'],
    [['Separate tickets', 'Madrid to London'], '€250'],
    [['Separate tickets', 'London to New York'], '£520'],
    [['Separate tickets', 'Madrid to London', 'Remove London (LHR)'], '€600'],
  ])('after %j pays %s', async (choices, sum) => {
    await tap(...choices, 'Next');
    await passenger.enterFlight();
    await finishFiveHoursLate();

    expect(shown()).toContain(`${sum} for 1 passenger`);
  });
});

describe('a brand that is several airlines', () => {
  test.each([
    ['easyJet UK Limited', '£350 for 1 passenger, under UK law'],
    ['easyJet Europe Airline GmbH', '€400 for 1 passenger, under EU law'],
  ])('into the UK on %s gives %s', async (sister, verdict) => {
    await reachFlightStep('Faro', 'Liverpool');
    await passenger.enterFlight({ airline: 'easyJet', number: 'U28901', company: sister });

    await finishFiveHoursLate();

    expect(shown()).toContain(verdict);
  });

  test('has no company chosen for the passenger where they share a code', async () => {
    await reachFlightStep('Liverpool', 'Faro');

    await passenger.search('Airline', 'easyJet');
    await type('Flight number', 'U2 8901');

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(3);
    expect(shown()).toContain('Choose the company that flew it.');
  });

  test('lets a regional company be named under its parent’s flight number', async () => {
    await reachFlightStep('London City', 'Milan');
    await passenger.enterFlight({ airline: 'British Airways', number: 'BA7304' });

    await tap('Flown by', 'BA CityFlyer Ltd');
    await finishFiveHoursLate();
    await passenger.createClaim();
    await tap('Read the letter');

    expect(shown()).toContain('BA CityFlyer Ltd');
  });
});

describe('an airline that is not listed', () => {
  beforeEach(async () => {
    await reachFlightStep('JFK', 'Madrid');
    await tap('My airline isn’t listed');
  });

  test.each([
    ['Portugal', 'We have no claim link or email for this airline'],
    ['Brazil', 'Azul Sky flew this one'],
  ])('is judged by its home in %s', async (country, explanation) => {
    await type('Airline’s name', '  Azul   Sky ');
    await type('Airline’s code', 'zq');
    await passenger.search('Airline’s home country', country);
    await tap('Use this airline');
    await type('Flight number', 'ZQ 12');
    await passenger.pickDay('Day it was due to leave', '2026-11-14');
    await finishFiveHoursLate();

    expect(shown()).toContain(explanation);
  });

  test('needs a name, a code and a country', async () => {
    await tap('Use this airline');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });
});

test('a flight that is still to come can be checked only as cancelled or moved', async () => {
  await reachFlightStep('MAD', 'FRA');
  await passenger.enterFlight({ day: '2027-01-21' });

  await tap('Yes', 'Next');

  expect(screen.getByRole('radio')).toHaveAccessibleName('It was cancelled');
});

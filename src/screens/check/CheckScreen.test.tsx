import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { control, onPhone, openApp, shown, tap } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

const listenForBack = jest.spyOn(BackHandler, 'addEventListener');

function pressAndroidBack() {
  const [, listener] = listenForBack.mock.lastCall;
  return onPhone(listener);
}

beforeEach(() => openApp());

describe('a disabled Next', () => {
  test('asks for the first airport', async () => {
    await tap('Check a flight');

    expect(control('Next')).toBeDisabled();
    expect(shown()).toContain('Choose the airport you left from.');
  });

  test('says that the two airports must differ', async () => {
    await passenger.enterRoute('Madrid', 'MAD');

    expect(control('Next')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/The two airports must differ/);
  });

  test('names the next thing missing once the first is given', async () => {
    await passenger.enterRoute('MAD', 'FRA');
    await tap('Next');
    await passenger.search('Airline', 'Iberia');

    expect(control('Next')).toBeDisabled();
    expect(shown()).toContain('Enter the flight number.');
  });

  test('says that tomorrow’s flight is still to come', async () => {
    await passenger.enterRoute('MAD', 'FRA');
    await tap('Next');
    await passenger.enterFlight({ day: '2027-01-09' });

    expect(control('Next')).toBeDisabled();
    expect(shown()).toContain('That day is still to come.');
  });
});

test('a flight number is marked wrong only once the passenger has left it', async () => {
  await passenger.enterRoute('MAD', 'FRA');
  await tap('Next');

  await fireEvent.changeText(screen.getByLabelText('Flight number'), 'IB');
  expect(screen.queryByRole('alert')).toBeNull();

  await fireEvent(screen.getByLabelText('Flight number'), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(/the airline’s code and up to four digits/);
});

test('a later step opens without an error on its empty fields', async () => {
  await passenger.startCheck();
  await tap('Next');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a flight number typed loosely is shown tidy', async () => {
  await passenger.startCheck({ number: ' ba 117 ' });

  expect(shown()).toContain('BA 117 · Madrid to Frankfurt · 14 Nov 2026');
});

describe('going back', () => {
  test('to the first step keeps every answer', async () => {
    await passenger.checkDelay({ passengers: 2 });
    const result = shown();

    await tap('Back', 'Back', 'Back', 'Back', 'Back');
    await tap('Next', 'Next', 'Next', 'Next', 'See my result');

    expect(shown()).toBe(result);
  });

  test('and changing an airport gives a new result', async () => {
    await passenger.checkDelay();

    await tap('Back', 'Back', 'Back', 'Back', 'Back', 'Final destination');
    await passenger.search('Final destination', 'Athens');
    await tap('Next', 'Next', 'Next', 'Next', 'See my result');

    expect(shown()).toContain('€400 for 1 passenger');
  });
});

describe('Android’s back button', () => {
  test('goes to the step before', async () => {
    await passenger.startCheck();

    await pressAndroidBack();

    expect(screen.getByLabelText('Flight number')).toHaveDisplayValue('IB1331');
  });

  test('goes one step back while the result is drawn ahead', async () => {
    await passenger.checkDelay();
    await tap('Back');

    await pressAndroidBack();

    expect(shown()).toContain('Step 4 of 5');
  });

  test('leaves an untouched check at once', async () => {
    await tap('Check a flight');

    await pressAndroidBack();

    expect(control('Check a flight')).toBeOnTheScreen();
  });

  test('asks before throwing answers away', async () => {
    await passenger.enterRoute('MAD', 'FRA');

    await pressAndroidBack();

    expect(shown()).toContain('Leave without saving?');
  });
});

test.each([
  ['Keep editing', 'Step 3 of 5'],
  ['Leave', 'Late, cancelled or left at the gate?'],
])('closing the check and choosing "%s" shows "%s"', async (choice, text) => {
  await passenger.startCheck();

  await tap('Close the check', choice);

  expect(shown()).toContain(text);
});

describe('the passenger count', () => {
  test('says who does not count', async () => {
    await passenger.checkDelay();
    await tap('Back');

    expect(shown()).toMatch(/free or staff ticket.*infants.*skipped a delayed flight/);
  });

  test.each([
    [1, 'One passenger fewer'],
    [9, 'One more passenger'],
  ])('stops at %i', async (passengers, button) => {
    await passenger.checkDelay({ passengers });
    await tap('Back');

    expect(control(button)).toBeDisabled();
  });
});

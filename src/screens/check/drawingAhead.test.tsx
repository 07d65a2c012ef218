import { TextInput } from 'react-native';
import { openApp, shown, spokenDuring, tap } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

const fieldWithTheCursor = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

async function finishTheSecondStep() {
  await openApp();
  await passenger.enterRoute('Madrid', 'Frankfurt');
  await passenger.next();
  await passenger.enterFlight();
}

test('the next step is not read out before it shows', async () => {
  await finishTheSecondStep();

  expect(await spokenDuring(passenger.next)).toEqual(['What went wrong?']);
});

test('the next step takes the keyboard only once it shows', async () => {
  await finishTheSecondStep();
  await passenger.next();
  expect(fieldWithTheCursor()).not.toBe('Hours');

  await passenger.next();

  expect(fieldWithTheCursor()).toBe('Hours');
});

test('the next step starts from the last answer given, not the first', async () => {
  await finishTheSecondStep();

  await tap('Next', 'It was cancelled', 'Next');

  expect(shown()).toContain('Moved earlier');
});

describe('on a phone that has had no idle moment', () => {
  let idleRequests;
  beforeEach(() => {
    idleRequests = jest.spyOn(global, 'requestIdleCallback').mockReturnValue(0);
  });
  afterEach(() => idleRequests.mockRestore());

  test('a check still reaches its sum', async () => {
    await openApp();

    await passenger.checkDelay();

    expect(shown()).toContain('€250 for 1 passenger');
  });
});

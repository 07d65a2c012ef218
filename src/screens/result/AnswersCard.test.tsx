import { control, openApp, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

beforeEach(async () => {
  await openApp();
  await passenger.checkCancellation({ noticeDays: 5, minutesLate: 120 });
});

test('a result lists the answers that it rests on', () => {
  expect(control(/^Days of notice, 5, Change/)).toBeOnTheScreen();
  expect(control(/^Arrival in Frankfurt.*2\sh later, Change/)).toBeOnTheScreen();
});

test('a changed answer leads straight back to the result', async () => {
  await tap('Days of notice');
  await type('Days of notice', '20');
  await tap('See my result');

  expect(shown()).toContain('The airline told you 14 days or more before the flight');
});

test('a change that raises another question asks it first', async () => {
  await tap('What went wrong?', 'It arrived late', 'Next');

  expect(shown()).toContain('Enter the hours and minutes.');
});

import { screen } from '@testing-library/react-native';
import { buildClaim, withHistory } from '../../../dev/samples/buildClaim';
import { control, launch, onPhone, phoneWith, shown, tap, type } from '../../../test/support/app';
import { passenger } from '../../../test/support/passenger';

const CLAIM_TO_CHASE = /Madrid to Frankfurt.*Send a final notice/s;

/** The reminder for Frankfurt has arrived. The claim for Paris is a draft. */
async function phoneWithReminder() {
  const claims = [withHistory(buildClaim(), ['2027-01-07', 'DEMAND']), buildClaim({ to: 'CDG' })];
  const phone = await phoneWith({ claims, unlocked: true });
  await phone.services.reminders.requestPermission();
  await launch(phone);
  await onPhone(() => phone.advanceDays(14));
  return phone;
}

test('a tapped reminder opens its claim from a cold start', async () => {
  const phone = await phoneWithReminder();
  await screen.unmount();

  phone.tapNotification();
  await launch(phone);

  expect(shown()).toMatch(CLAIM_TO_CHASE);
});

test('it does not inherit the question whether to delete another claim', async () => {
  const phone = await phoneWithReminder();
  await tap('Madrid to Paris', 'More actions', 'Delete claim');

  await onPhone(phone.tapNotification);

  expect(shown()).toMatch(CLAIM_TO_CHASE);
  expect(shown()).not.toContain('Delete this claim?');
});

test('screens that were left open are cleared, so Back leads Home', async () => {
  const phone = await phoneWithReminder();
  await tap('Madrid to Paris', 'Read the letter');

  await onPhone(phone.tapNotification);
  await tap('Back');

  expect(control('Check a flight')).toBeOnTheScreen();
});

describe('over a half-filled form', () => {
  async function startEditing() {
    const phone = await phoneWithReminder();
    await tap('Madrid to Paris', 'More actions', 'Edit details');
    await type('Your full name', 'Ana Ruiz Soler');
    return phone;
  }

  test('the claim opens with no question', async () => {
    const phone = await startEditing();

    await onPhone(phone.tapNotification);

    expect(shown()).toMatch(CLAIM_TO_CHASE);
  });

  test.each([
    ['going back', ['Back']],
    ['sending a letter', ['Read the final notice', 'Mark as sent', 'Save', 'Back']],
    ['deleting the claim', ['More actions', 'Delete claim', 'Delete']],
  ])('what was typed is still there after %s', async (_after, taps) => {
    const phone = await startEditing();

    await onPhone(phone.tapNotification);
    await tap(...taps);

    expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Ana Ruiz Soler');
  });

  test('a sheet that the form had open does not cover the claim', async () => {
    const phone = await startEditing();
    await tap('Back');

    await onPhone(phone.tapNotification);

    expect(screen.queryByText('Leave without saving?', { includeHiddenElements: true })).toBeNull();
  });

  test('the wizard stays on its step', async () => {
    const phone = await phoneWithReminder();
    await passenger.startCheck();

    await onPhone(phone.tapNotification);
    await tap('Back');

    expect(shown()).toContain('Step 3 of 5');
  });
});

test('the reminder of a claim since deleted says that it is gone', async () => {
  const phone = await phoneWithReminder();
  await tap('Madrid to Frankfurt', 'More actions', 'Delete claim', 'Delete');

  await onPhone(phone.tapNotification);

  expect(shown()).toContain('This is no longer here');
});

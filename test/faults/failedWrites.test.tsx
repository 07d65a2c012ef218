import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../dev/samples/buildClaim';
import { control, openClaim, restart, shown, tap } from '../support/app';
import { passenger } from '../support/passenger';
import { alert, claimWithMeal, openWith, ROUTE, savedClaims, savedPhotos } from './support';
import { WRITING_ACTIONS } from './writingActions';

async function everythingOn(phone) {
  return {
    records: await phone.services.storage.readAll(),
    photos: await savedPhotos(phone),
    reminders: await phone.services.reminders.pending(),
  };
}

test.each(WRITING_ACTIONS)(
  'a failed write while $action shows an error and changes nothing',
  async ({ claims, prepare, saveControl }) => {
    const phone = await openWith(claims);
    await prepare();
    const before = await everythingOn(phone);

    phone.failNextWrite();
    await tap(saveControl);

    expect(alert()).toHaveTextContent(/Couldn’t save, so nothing was changed/);
    expect(await phone.services.reminders.pending()).toEqual(before.reminders);
    await restart(phone);
    expect(await everythingOn(phone)).toEqual(before);
  },
);

test('a step that was not saved does not show as done', async () => {
  const phone = await openWith([claimWithMeal()]);
  const home = shown();
  await tap(ROUTE);

  phone.failNextWrite();
  await passenger.markSent();
  await tap('Cancel', 'Back');

  expect(shown()).toBe(home);
});

test('a step that was not saved does not slip in with the next save', async () => {
  const phone = await openWith([claimWithMeal()]);
  await tap(ROUTE);
  phone.failNextWrite();
  await passenger.markSent();

  await tap('Cancel', 'More actions', 'Close claim');

  const [{ events }] = await savedClaims(phone);
  expect(events.map(({ type }) => type)).toEqual(['CLOSED']);
});

test('a first claim that was not saved can be saved again, as typed and still free', async () => {
  const phone = await openWith([]);
  await passenger.checkDelay();
  await tap('Create claim');
  await passenger.enterDetails({ name: 'Jo Okafor' });
  phone.failNextWrite();
  await tap('Save claim');
  expect(await savedClaims(phone)).toEqual([]);

  await tap('Save claim');

  expect(await savedClaims(phone)).toMatchObject([
    { isFreeClaim: true, details: { passengerNames: ['Jo Okafor'] } },
  ]);
});

test('a photo that cannot be written is reported, and is not put on the expense', async () => {
  const phone = await openWith([claimWithMeal([])]);
  phone.failNextAttachmentWrite();

  await tap(ROUTE, 'Expenses', 'Add an expense', 'Hotel', 'Take a photo');

  expect(alert()).toHaveTextContent(/free space/);
  expect(screen.queryByLabelText('Receipt')).toBeNull();
});

describe('a second try at marking a letter sent', () => {
  async function failThenSave() {
    const phone = await openClaim(buildClaim());
    await tap('Mark as sent');
    await passenger.pickDay('Day sent', '2027-01-02');
    phone.failNextWrite();
    await tap('Save', 'Save');
  }

  test('keeps the day that was chosen', async () => {
    await failThenSave();

    expect(control('Letter sent, 2 Jan')).toBeOnTheScreen();
  });

  test('clears the error', async () => {
    await failThenSave();

    expect(shown()).not.toContain('Couldn’t save');
  });
});

test('a letter whose copy cannot be kept is not emailed, and the screen says so', async () => {
  const phone = await openClaim(buildClaim());
  phone.failNextWrite();

  await tap('Read the letter', 'Email');

  expect(phone.mailLinks()).toEqual([]);
  expect(shown()).toContain('Nothing was changed');
});

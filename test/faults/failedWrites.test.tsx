import { buildClaim } from '../../dev/samples/buildClaim';
import { screen } from '@testing-library/react-native';
import { onPhone, openClaim, restart, shown, tap, type } from '../support/app';
import { passenger } from '../support/passenger';
import { alert, claimWithMeal, openWith, ROUTE, savedClaims, savedPhotos, sent } from './support';
import { WRITING_ACTIONS } from './writingActions';

async function everythingOn(phone) {
  return {
    home: shown(),
    records: await phone.services.storage.readAll(),
    photos: await savedPhotos(phone),
    reminders: await phone.services.reminders.pending(),
  };
}

test.each(WRITING_ACTIONS)(
  'a failed write while $action shows an error and changes nothing',
  async ({ claims, prepare, saveControl }) => {
    const phone = await openWith(claims);
    const before = await everythingOn(phone);
    await prepare();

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
  await tap('Back');

  expect(shown()).toBe(home);
});

test('a step that was not saved does not slip in with the next save', async () => {
  const phone = await openWith([claimWithMeal()]);
  await tap(ROUTE);
  phone.failNextWrite();
  await passenger.markSent();

  await tap('More actions', 'Close claim');

  const [{ events }] = await savedClaims(phone);
  expect(events.map(({ what }) => what.type)).toEqual(['CREATED', 'CLOSED']);
});

test('a first claim that was not saved can be saved again, as typed and still free', async () => {
  const phone = await openWith([]);
  await passenger.checkDelay();
  phone.failNextWrite();
  await passenger.createClaim({ name: 'Jo Okafor' });

  await tap('Save claim');

  expect(await savedClaims(phone)).toMatchObject([
    { isFreeClaim: true, details: { passengerNames: ['Jo Okafor'] } },
  ]);
});

describe('a photo that cannot be written', () => {
  async function failToAddHotel() {
    const phone = await openWith([claimWithMeal([])]);
    await tap(ROUTE, 'Expenses', 'Add an expense', 'Hotel', 'Take a photo');
    await type('Amount', '100');
    phone.failNextReceiptWrite();
    await tap('Save');
    return phone;
  }

  test('keeps its expense from being saved', async () => {
    const phone = await failToAddHotel();

    expect(alert()).toHaveTextContent(/Couldn’t save/);
    expect(await savedClaims(phone)).toMatchObject([{ costs: [{ kind: 'MEALS' }] }]);
  });

  test('need not be taken again for the second try', async () => {
    const phone = await failToAddHotel();

    await tap('Save');
    await restart(phone);
    await tap(ROUTE, 'Expenses', 'Hotel');

    expect(screen.getByLabelText('Receipt photo')).toBeOnTheScreen();
  });
});

describe('a chase that falls due but cannot be saved', () => {
  async function failToSaveChase() {
    const phone = await openWith([sent()]);
    phone.failNextWrite();
    await onPhone(() => phone.advanceDays(10));
    return phone;
  }

  test('is reported, and still shows as due', async () => {
    await failToSaveChase();

    expect(shown()).toContain('Couldn’t save that a claim is due for chasing');
    expect(shown()).toContain('Time to chase');
  });

  test('is saved on trying again', async () => {
    const phone = await failToSaveChase();

    await tap('Try again');

    const [{ events }] = await savedClaims(phone);
    expect(events.at(-1).to).toBe('CHASE_DUE');
    expect(shown()).not.toContain('Couldn’t save');
  });
});

test('a letter whose copy cannot be kept is not emailed, and the screen says so', async () => {
  const phone = await openClaim(buildClaim());
  phone.failNextWrite();

  await tap('Email the airline');

  expect(phone.mailLinks()).toEqual([]);
  expect(shown()).toContain('Nothing was changed');
});

import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../dev/samples/buildClaim';
import { control, onPhone, openApp, restart, shown, tap } from '../support/app';
import { passenger } from '../support/passenger';
import {
  alert,
  backupOf,
  chooseFile,
  claimWithMeal,
  exportFile,
  importFile,
  openWith,
  PHOTO,
  ROUTE,
  savedClaims,
  savedPhotos,
  sent,
  stopAt,
} from './support';

const claim = sent(claimWithMeal());

describe('moving to another phone', () => {
  async function move() {
    const file = await exportFile(await openWith([claim], { unlocked: true }));
    await screen.unmount();
    const newPhone = await openApp();
    await importFile(newPhone, file);
    await restart(newPhone);
    return newPhone;
  }

  test('brings the claim whole, with its letters and receipts', async () => {
    const phone = await move();

    expect(await savedClaims(phone)).toEqual([claim]);
    expect(await phone.services.attachments.read('meal.jpg')).toBe(PHOTO);
  });

  test('brings the reminder to chase', async () => {
    const phone = await move();

    await onPhone(() => phone.advanceDays(11));

    expect(phone.notifications()).toMatchObject([{ title: 'Time to chase' }]);
  });

  test('brings neither the unlock nor a second free claim', async () => {
    await move();

    await passenger.checkDelay({ to: 'Paris' });
    await tap('Create claim');

    expect(control('Buy for €4.99')).toBeOnTheScreen();
  });
});

test('an import says what it will add before it writes anything', async () => {
  const phone = await openWith([]);

  await chooseFile(phone, backupOf(claim));

  expect(shown()).toContain('1 claim will be added.');
  expect(shown()).toContain('Madrid to Frankfurt · 14 Nov 2026');
  expect(await phone.services.storage.readAll()).toEqual({});
  expect(await savedPhotos(phone)).toEqual([]);
});

test('importing the same file again changes nothing', async () => {
  const phone = await openWith([]);
  await importFile(phone, backupOf(claim));
  const before = await phone.services.storage.readAll();

  await importFile(phone, backupOf(claim));

  expect(await phone.services.storage.readAll()).toEqual(before);
});

test.each([
  ['its claims', 'failNextWrite'],
  ['a photo', 'failNextAttachmentWrite'],
])('an import that cannot write %s shows an error and adds nothing', async (_, fault) => {
  const phone = await openWith([]);
  await chooseFile(phone, backupOf(claim));

  phone[fault]();
  await tap('Import claims');

  expect(alert()).toHaveTextContent(/The import didn’t finish/);
  expect(await phone.services.storage.readAll()).toEqual({});
});

test.each([
  ['at a photo', 'attachments', 'moveIn'],
  ['between the photos and the claims', 'storage', 'setMany'],
  ['after the claims', 'reminders', 'schedule'],
])('an import that stopped %s can be repeated', async (_, service, method) => {
  const phone = await openWith([]);
  await chooseFile(phone, backupOf(claim));
  stopAt(phone.services[service], method);
  await tap('Import claims');
  await restart(phone);

  await importFile(phone, backupOf(claim));

  expect(await savedClaims(phone)).toEqual([claim]);
  expect(await savedPhotos(phone)).toEqual(['meal.jpg']);
});

describe('a claim that is both on the phone and in the backup', () => {
  const draft = buildClaim();
  const sentElsewhere = { ...sent(draft), revisions: [...draft.revisions, 'elsewhere'] };
  const close = () => tap(ROUTE, 'More actions', 'Close claim', 'Back');

  test('is brought up to date by a later revision', async () => {
    const phone = await openWith([draft]);

    await importFile(phone, backupOf(sentElsewhere));

    expect(await savedClaims(phone)).toEqual([sentElsewhere]);
  });

  test.each([
    ['right', 0],
    ['a year behind', -365],
  ])('keeps a later revision that was made with the clock %s', async (_, days) => {
    const phone = await openWith([draft]);
    await onPhone(() => phone.advanceDays(days));
    await close();

    await importFile(phone, backupOf(draft));

    expect(control(ROUTE)).toHaveTextContent(/Closed/);
  });

  test('says when both have changed', async () => {
    const phone = await openWith([draft]);
    await close();

    await chooseFile(phone, backupOf(sentElsewhere));

    expect(shown()).toContain('1 claim was changed on both phones');
  });

  test('keeps this phone’s version when both have changed', async () => {
    const phone = await openWith([draft]);
    await close();

    await importFile(phone, backupOf(sentElsewhere));

    expect(control(ROUTE)).toHaveTextContent(/Closed/);
  });
});

describe('the free claim', () => {
  const other = buildClaim({ to: 'CDG' });
  const deleteOwn = () => tap(ROUTE, 'More actions', 'Delete claim', 'Delete');
  const freeIds = async phone =>
    (await savedClaims(phone)).filter(one => one.isFreeClaim).map(one => one.id);

  test('stays the phone’s own when a backup has another', async () => {
    const phone = await openWith([claim]);

    await importFile(phone, backupOf(other));

    expect(await freeIds(phone)).toEqual([claim.id]);
  });

  test('does not pass to an imported claim once it is deleted', async () => {
    const phone = await openWith([claim]);
    await deleteOwn();

    await importFile(phone, backupOf(other));

    expect(await savedClaims(phone)).toMatchObject([{ isFreeClaim: false }]);
  });

  test('is only one, even if a file marks several', async () => {
    const phone = await openWith([]);

    await importFile(phone, backupOf(claim, other));

    expect(await freeIds(phone)).toEqual([claim.id]);
  });

  test('is free again when it was deleted and a backup brings it back', async () => {
    const phone = await openWith([]);
    await importFile(phone, backupOf(claim));
    await deleteOwn();

    await importFile(phone, backupOf(other, claim));

    expect(await freeIds(phone)).toEqual([claim.id]);
  });
});

import { screen } from '@testing-library/react-native';
import { buildClaim } from '../../dev/samples/buildClaim';
import { control, launch, onPhone, phoneWith, restart, shown, tap } from '../support/app';
import { filesIn } from '../support/backups';
import { passenger } from '../support/passenger';
import {
  backupOf,
  claimWithMeal,
  exportFile,
  importFile,
  openWith,
  ROUTE,
  savedClaims,
  savedPhotos,
} from './support';

const CUT_OFF = '{"format":1,"data":{"id":"';
const FROM_THE_FUTURE = '{"format":3,"data":{"shape":"unknown"}}';

const good = buildClaim({ to: 'CDG' }, { isFreeClaim: false });
const bad = claimWithMeal(['meal.jpg', 'later.jpg']);
const badKey = `claim:${bad.id}`;
const openWithBad = text => openWith([good, bad], { records: { [badKey]: text } });

describe('a failed read', () => {
  async function failToRead() {
    const phone = await openWith([claimWithMeal()]);
    phone.failNextRead();
    await restart(phone);
    return phone;
  }

  test('is reported, and does not look like an empty phone', async () => {
    await failToRead();

    expect(shown()).toContain('Your claims couldn’t be read');
    expect(screen.queryByText('Check a flight')).toBeNull();
  });

  test('removes no photo', async () => {
    expect(await savedPhotos(await failToRead())).toEqual(['meal.jpg']);
  });

  test('can be tried again', async () => {
    await failToRead();

    await tap('Try again');

    expect(control(ROUTE)).toBeOnTheScreen();
  });

  test('lets nothing be written, not even a purchase that arrives meanwhile', async () => {
    const phone = await phoneWith({ claims: [good] });
    const before = await phone.services.storage.readAll();
    phone.state.setState({ storeAccount: 'PENDING' });
    phone.failNextRead();
    await launch(phone);

    await onPhone(phone.completePendingPurchase);

    expect(await phone.services.storage.readAll()).toEqual(before);
    expect(phone.state.getState().storeAccount).toBe('UNFINISHED');
  });
});

describe.each([
  ['damaged', CUT_OFF, '1 saved record is damaged'],
  ['in a newer format', FROM_THE_FUTURE, '1 record was saved by a newer version'],
])('a claim that is %s', (_, text, report) => {
  test('is reported', async () => {
    await openWithBad(text);

    expect(shown()).toContain(report);
  });

  test('lets the other claims open', async () => {
    await openWithBad(text);

    await tap('Madrid to Paris');

    expect(shown()).toContain('Send your letter');
  });

  test('is left untouched, with its photos, by saves and restarts', async () => {
    const phone = await openWithBad(text);

    await tap('Madrid to Paris');
    await passenger.markSent();
    await restart(phone);

    expect(await phone.services.storage.readAll()).toMatchObject({ [badKey]: text });
    expect(await savedPhotos(phone)).toEqual(['meal.jpg', 'later.jpg']);
  });

  test('is left out of a backup, and the screen says so', async () => {
    const file = await exportFile(await openWithBad(text));

    expect(JSON.parse(filesIn(file)['backup.json']).claimIds).toEqual([good.id]);
    expect(shown()).toContain('Claims that this app can’t read are left out');
  });
});

test('a backup does not replace a claim in a newer format', async () => {
  const phone = await openWithBad(FROM_THE_FUTURE);

  await importFile(phone, backupOf(bad));

  expect(await phone.services.storage.readAll()).toMatchObject({ [badKey]: FROM_THE_FUTURE });
});

describe('a damaged claim that an older backup brings back', () => {
  async function bringBack() {
    const phone = await openWithBad(CUT_OFF);
    await importFile(phone, backupOf({ ...claimWithMeal(['meal.jpg']), id: bad.id }));
    await restart(phone);
    return phone;
  }

  test('opens again, and is no longer reported', async () => {
    await bringBack();

    expect(control(ROUTE)).toBeOnTheScreen();
    expect(shown()).not.toContain('damaged');
  });

  test('has its damaged text set aside', async () => {
    const phone = await bringBack();

    expect(Object.values(await phone.services.storage.readAll())).toContain(CUT_OFF);
  });

  test('keeps the photos that were added after the backup', async () => {
    expect(await savedPhotos(await bringBack())).toContain('later.jpg');
  });
});

test('the free claim is still free after it was damaged and brought back', async () => {
  const phone = await openWith([]);
  await passenger.checkDelay();
  await passenger.createClaim();
  const [claim] = await savedClaims(phone);
  await phone.services.storage.setMany({ [`claim:${claim.id}`]: CUT_OFF });
  await restart(phone);

  await importFile(phone, backupOf(claim));
  await tap(ROUTE, 'Take it further');

  expect(shown()).toContain('Go to court');
});

test('damaged settings give way to the defaults', async () => {
  await openWith([good], { records: { settings: CUT_OFF } });

  await tap('Settings');

  expect(control('Chase after')).toHaveTextContent(/14 days/);
});

test('a damaged purchase record gives no second free claim', async () => {
  await openWith([], { records: { entitlement: CUT_OFF } });

  await passenger.checkDelay();
  await tap('Create claim');

  expect(control('Buy for €4.99')).toBeOnTheScreen();
});

test('Restore mends a damaged purchase record', async () => {
  const phone = await openWith([good], { records: { entitlement: CUT_OFF } });
  phone.state.setState({ storeAccount: 'OWNED' });

  await tap('Settings', 'Restore purchase');
  await restart(phone);
  await tap('Settings');

  expect(shown()).toContain('Unlocked for good');
});

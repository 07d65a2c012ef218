import { buildClaim } from '../../dev/samples/buildClaim';
import { alert, chooseFile, exportFile, importFile, openWith, ROUTE } from '../faults/support';
import { badge, control, openClaim, restart, shown, tap } from '../support/app';
import { recordPayment, recordRefusal } from '../support/pursuing';
import { makeAPdf } from './sending';

const claim = buildClaim();

/** What the other phone exports after its passenger has done this on Home. */
async function backupAfter(act) {
  const phone = await openWith([claim]);
  await act();
  await restart(phone);
  return exportFile(phone);
}

const backupWithARefusal = () =>
  backupAfter(() => tap(ROUTE).then(() => recordRefusal('Technical fault')));

test('a phone that only made a PDF takes the other phone’s newer claim', async () => {
  const backup = await backupWithARefusal();
  const phone = await openClaim(claim);
  await makeAPdf();
  await tap('Back');

  await importFile(phone, backup);

  expect(badge()).toBe('Refused');
});

describe('a claim changed on both phones', () => {
  async function importAConflict() {
    const backup = await backupWithARefusal();
    const phone = await openClaim(claim);
    await recordPayment('250');
    await tap('Back');
    await chooseFile(phone, backup);
    return { phone, backup };
  }

  test('is not imported until the passenger chooses', async () => {
    await importAConflict();

    expect(control('Import claims')).toBeDisabled();
  });

  test.each([
    ['Keep this phone’s', 'Paid'],
    ['Take the backup’s', 'Refused'],
  ])('after "%s" is %s', async (choice, state) => {
    await importAConflict();

    await tap(choice, 'Import claims', 'Back', 'Back');

    expect(badge()).toBe(state);
  });

  test('is not called imported when this phone’s is kept', async () => {
    await importAConflict();

    await tap('Keep this phone’s', 'Import claims');

    expect(alert()).toHaveTextContent(/Nothing was taken from that backup/);
  });

  test('is not asked about a second time', async () => {
    const { phone, backup } = await importAConflict();
    await tap('Keep this phone’s', 'Import claims', 'Back', 'Back');

    await chooseFile(phone, backup);

    expect(shown()).toContain('1 claim is already here');
  });
});

describe('a backup made with a 21-day interval', () => {
  const exportWith21Days = () => backupAfter(() => tap('Settings', 'Chase after', '21 days'));

  test('brings it to a new phone', async () => {
    const backup = await exportWith21Days();

    await importFile(await openWith([]), backup);
    await tap('Settings');

    expect(control('Chase after')).toHaveTextContent(/21 days/);
  });

  test('leaves settings that the passenger chose on this phone', async () => {
    const backup = await exportWith21Days();
    const phone = await openWith([]);
    await tap('Settings', 'Chase after', '7 days', 'Back');

    await importFile(phone, backup);
    await tap('Settings');

    expect(control('Chase after')).toHaveTextContent(/7 days/);
  });
});

import { SimulatedFault } from '../../dev/standIns/faults';
import { shown, tap } from '../support/app';
import { backupFiles, filesIn } from '../support/backups';
import {
  alert,
  backupOf,
  claimWithMeal,
  exportFile,
  importFile,
  openWith,
  PHOTO,
  ROUTE,
  savedClaims,
} from './support';

const claim = claimWithMeal(['lost.jpg', 'kept.jpg']);

async function openWithAPhotoLost() {
  const phone = await openWith([claim]);
  await phone.services.attachments.remove('lost.jpg');
  return phone;
}

test('an expense says that its photo is missing', async () => {
  await openWithAPhotoLost();

  await tap(ROUTE, 'Expenses', 'Meals');

  expect(shown()).toContain('This file is missing from the phone');
});

test('the case file is made without a missing photo, with a warning', async () => {
  const phone = await openWithAPhotoLost();

  await tap(ROUTE, 'Case file');

  expect(phone.sharedFiles()[0].content.match(/<img /g)).toHaveLength(1);
  expect(alert()).toHaveTextContent(/Receipt: Meals, €12.50 This file is missing/);
});

test('a backup is made without a missing photo, with a warning', async () => {
  const file = await exportFile(await openWithAPhotoLost());

  expect(filesIn(file)).toEqual({ ...backupFiles([claim]), 'lost.jpg': undefined });
  expect(alert()).toHaveTextContent(/1 document is missing/);
});

test('a photo that cannot be read does not stop the backup', async () => {
  const phone = await openWith([claim]);
  jest
    .spyOn(phone.services.attachments, 'read')
    .mockRejectedValueOnce(new SimulatedFault('I/O error'));

  const file = await exportFile(phone);

  expect(filesIn(file)).toEqual({ ...backupFiles([claim]), 'lost.jpg': undefined });
});

test('a backup that lacks a photo still imports', async () => {
  const phone = await openWithAPhotoLost();
  const file = await exportFile(phone);
  await tap('Back', 'Back', ROUTE, 'More actions', 'Delete claim', 'Delete');
  expect(await savedClaims(phone)).toEqual([]);

  await importFile(phone, file);

  expect(await savedClaims(phone)).toMatchObject([{ costs: claim.costs }]);
});

test('an earlier backup puts a missing photo back', async () => {
  const phone = await openWithAPhotoLost();

  await importFile(phone, backupOf(claim));

  expect(await phone.services.attachments.read('lost.jpg')).toBe(PHOTO);
});

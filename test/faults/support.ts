import { fireEvent, screen } from '@testing-library/react-native';
import sampleReceipt from '../../dev/standIns/sampleReceipt.json';
import {
  buildClaim,
  cancelled,
  cost,
  euros,
  receipt,
  withHistory,
} from '../../dev/samples/buildClaim';
import { decode } from '../../src/store/savedFormat';
import { fileNamesOf } from '../../src/utils/claims/attachments';
import { control, launch, onPhone, phoneWith, tap } from '../support/app';
import { backupFiles, zipOf } from '../support/backups';

export const PHOTO = sampleReceipt.pngBase64;
export const ROUTE = 'Madrid to Frankfurt';

/** Sent four days before the phone's today, so the chase falls on 18 January. */
export function sent(claim = buildClaim()) {
  return withHistory(claim, ['2027-01-04', 'DEMAND']);
}

/** A cancelled flight, with a meal of €12.50 and these receipts for it. */
export function claimWithMeal(receipts = ['meal.jpg']) {
  const meal = cost('MEALS', euros(12.5));
  return buildClaim(
    { disruption: cancelled() },
    { costs: [meal], attachments: receipts.map(name => receipt(name, meal)) },
  );
}

function photosOf(claims) {
  return claims.flatMap(fileNamesOf).map(name => [name, PHOTO]);
}

/** Opens the app with these claims and their photos. `records` are raw texts saved over them. */
export async function openWith(claims, { records = {}, unlocked = false } = {}) {
  const phone = await phoneWith({ claims, unlocked });
  for (const [name, base64] of photosOf(claims))
    await phone.services.attachments.write(name, base64);
  await phone.services.storage.setMany(records);
  await phone.services.reminders.requestPermission();
  return launch(phone);
}

export async function savedClaims(phone) {
  return [...decode(await phone.services.storage.readAll()).claims.values()];
}

export async function savedPhotos(phone) {
  return [...(await phone.services.attachments.sizes()).keys()];
}

export async function chasesSet(phone) {
  return (await phone.services.reminders.pending()).filter(({ kind }) => kind === 'CHASE');
}

/** The next such call never returns, as when the phone ends the app at that moment. */
export function stopAt(service, method) {
  jest.spyOn(service, method).mockReturnValueOnce(new Promise(() => {}));
}

/** Taps without waiting for the work that starts, or for the screen to be drawn between taps. */
export function tapInHaste(...names) {
  const targets = names.map(control);
  return onPhone(async () => {
    for (const target of targets) await fireEvent(target, 'click');
  });
}

export function alert() {
  return screen.getByRole('alert');
}

export function backupOf(...claims) {
  return zipOf(backupFiles(claims));
}

/** From Home to the question, or to the reason why the file was refused. */
export async function chooseFile(phone, document) {
  phone.setNextFile(document);
  await tap('Settings', 'Backup', 'Choose a backup');
}

/** From Home and back to it. */
export async function importFile(phone, document) {
  await chooseFile(phone, document);
  await tap('Import claims', 'Back', 'Back');
}

/** From Home. Returns the zip. */
export async function exportFile(phone) {
  await tap('Settings', 'Backup', 'Export claims');
  return { base64: phone.sharedFiles().at(-1)?.content };
}

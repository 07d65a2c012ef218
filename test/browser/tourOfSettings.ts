import { buildClaim } from '../../dev/samples/buildClaim';
import { DEFAULT_SETTINGS } from '../../src/utils/settings/settings';
import { backupFiles, zipOf } from '../support/backups';
import type { Tour } from './tour';

const toParis = buildClaim({ to: 'CDG', flightDate: '2027-01-02' });

async function settings({ t, tap, back, stop }: Tour) {
  await tap(t('settings.title'));
  await stop('settings');
  await tap(t('settings.law'));
  await stop('settings-choice');
  await tap(t('settings.byRoute'));
  for (const topic of ['legal', 'privacy', 'credits'] as const) {
    await tap(t(`about.${topic}.title`));
    await stop(`about-${topic}`);
    await back();
  }
}

async function backup({ t, tap, see, stop, toggleControl, preview }: Tour) {
  async function chooseFile(buffer: Buffer) {
    const chooser = preview.page.waitForEvent('filechooser');
    await tap(t('backup.import.action'));
    await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
  }

  await tap(t('settings.title'), t('backup.title'));
  await chooseFile(Buffer.from('A shopping list'));
  await see(t('backup.problems.NOT_A_BACKUP'));
  await stop('backup-wrong-file');
  const { base64 } = zipOf(backupFiles([toParis], { ...DEFAULT_SETTINGS, intervalDays: 21 }));
  await chooseFile(Buffer.from(base64, 'base64'));
  await see(t('backup.plan.title'));
  await stop('backup-import');
  await tap(t('backup.plan.confirm'));
  await see(t('backup.import.done'));
  await toggleControl('Huge documents');
  await tap(t('backup.export.action'));
  await see(t('backup.choose.intro'));
  await stop('backup-choose-claims');
}

async function damagedClaim({ t, see, stop, pressControl }: Tour) {
  await see(t('home.groups.NEEDS_YOU'));
  await pressControl('Add a damaged claim');
  await see(t('faults.damaged', { count: 1 }));
  await stop('home-damaged-claim');
}

async function screenThatThrows({ t, tap, see, stop, openClaim, preview }: Tour) {
  await openClaim('FCO');
  const errorsBefore = preview.errors.length;
  await tap(t('claim.menu.open'), t('claim.menu.editFlight'));
  await see(t('faults.crashed.title'));
  await stop('screen-failed');
  // React logs the error that this stop causes on purpose.
  preview.errors.splice(errorsBefore);
}

async function failedRead({ t, see, stop, pressControl }: Tour) {
  await see(t('home.groups.NEEDS_YOU'));
  await pressControl('Fail the next read');
  await pressControl('Restart');
  await see(t('faults.readFailed.title'));
  await stop('read-failed');
}

export const settingsStops = [settings, backup, damagedClaim, screenThatThrows, failedRead];

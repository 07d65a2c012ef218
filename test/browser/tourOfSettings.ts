import { buildClaim } from '../../dev/samples/buildClaim';
import { writeBackup } from '../../src/utils/backup/backupFile';
import type { Tour } from './tour';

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

async function backup({ t, tap, see, stop, preview }: Tour) {
  async function chooseFile(text: string) {
    const chooser = preview.page.waitForEvent('filechooser');
    await tap(t('backup.import.action'));
    await (
      await chooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  }

  await tap(t('settings.title'), t('backup.title'));
  await chooseFile('A shopping list');
  await see(t('backup.problems.NOT_A_BACKUP'));
  await stop('backup-wrong-file');
  await chooseFile(writeBackup({ claims: [buildClaim()], receipts: {} }));
  await see(t('backup.plan.title'));
  await stop('backup-import');
}

async function failedRead({ t, see, stop, pressControl }: Tour) {
  await see('DUB');
  await pressControl('Fail the next read');
  await pressControl('Restart');
  await see(t('faults.readFailed.title'));
  await stop('read-failed');
}

export const settingsStops = [settings, backup, failedRead];

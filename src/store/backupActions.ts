import { format } from 'date-fns/format';
import {
  backupTexts,
  bytesInBackup,
  fitsInOneBackup,
  totalBytes,
  type Backup,
  type BackupProblem,
} from '../utils/backup/backupFile';
import { claimsToImport, planImport, type ImportChoices } from '../utils/backup/importPlan';
import { fileNamesOf } from '../utils/claims/attachments';
import type { Claim } from '../utils/claims/claim';
import { isOpen } from '../utils/claims/status';
import { fileName } from '../utils/documents/fileName';
import type { Reading } from '../utils/forms/reading';
import { present } from '../utils/present';
import { areSameSettings, DEFAULT_SETTINGS, type Settings } from '../utils/settings/settings';
import type { Core } from './core';
import { followPhone } from './followPhone';
import { openBackup, type OpenBackup } from './openBackup';
import { offerReminders } from './reminderSync';
import { withRevision } from './revise';
import { claimIdOf } from './savedFormat';
import { withFreeClaim } from './state';

export type SizedClaim = { id: string; bytes: number };

export function createBackupActions(core: Core) {
  const { services, store, inTurn, save } = core;
  const { archives, clock, errors, files, attachments, sharing } = services;

  async function measure(claims: Claim[]): Promise<SizedClaim[]> {
    const sizes = await attachments.sizes();
    return claims.map(claim => ({ id: claim.id, bytes: bytesInBackup(claim, sizes) }));
  }

  function previewImport(backup: Backup) {
    const { claims, settings, unreadable } = store.getState();
    const newer = unreadable.filter(record => record.problem === 'NEWER');
    return {
      plan: planImport(backup.claims, claims, present(newer.map(({ key }) => claimIdOf(key)))),
      hasOtherSettings: !areSameSettings(backup.settings ?? settings, settings),
      hasOwnSettings: !areSameSettings(settings, DEFAULT_SETTINGS),
    };
  }

  /** Also puts back any file that a claim already on the phone has lost. Returns how many it took. */
  async function restoreFiles(backup: OpenBackup, incoming: Claim[]): Promise<number> {
    const onDisk = await attachments.sizes();
    const claims = [...incoming, ...store.getState().claims.values()];
    const named = new Set(claims.flatMap(fileNamesOf));
    const lacking = [...named].filter(name => backup.hasFile(name) && !onDisk.has(name));
    for (const name of lacking) await backup.restoreFile(name);
    return lacking.length;
  }

  /** Removes what was unpacked and not taken. */
  const closeBackup = () => archives.discard().catch(error => errors.report('FILES', error));

  /** A phone has one free claim: its own, or if it has had none, the backup's. */
  async function saveWithOneFreeClaim(incoming: Claim[], settings: Settings | null) {
    const state = store.getState();
    const free = incoming.find(claim => claim.isFreeClaim);
    const entitlement = free ? withFreeClaim(state.entitlement, free.id) : state.entitlement;
    const isFree = (id: string) =>
      state.claims.get(id)?.isFreeClaim ?? id === entitlement.freeClaimId;
    await save({
      claims: incoming.map(claim => ({ ...claim, isFreeClaim: isFree(claim.id) })),
      settings: settings ?? undefined,
      entitlement: entitlement === state.entitlement ? undefined : entitlement,
    });
  }

  /** With the time in it, so that the second part of a backup is not saved over the first. */
  function backupName(): string {
    return fileName(['Landed Late', format(clock.now(), 'yyyy-MM-dd HHmmss')], 'zip');
  }

  /** Never rejects: an offer that cannot be ended stays on the screen, and costs nothing. */
  function endOffers(claimIds: string[]): Promise<void> {
    return inTurn(() => core.endBackupOffers(claimIds)).catch(error =>
      errors.report('BACKUP_OFFER', error),
    );
  }

  return {
    declineBackupOffer: (claimId: string) => endOffers([claimId]),

    measureClaims: () => measure([...store.getState().claims.values()]),

    async exportClaims(chosen: SizedClaim[]): Promise<{ filesLeftOut: number }> {
      const { claims: saved, settings } = store.getState();
      const claims = present(chosen.map(({ id }) => saved.get(id)));
      if (!fitsInOneBackup(totalBytes(await measure(claims)))) {
        throw new Error('Too much for one backup');
      }

      const fileNames = [...new Set(claims.flatMap(fileNamesOf))];
      const { path, filesLeftOut } = await archives.pack(
        backupName(),
        backupTexts(claims, settings),
        fileNames,
      );
      await sharing.shareFile(path, 'application/zip');
      await endOffers(claims.map(claim => claim.id));
      return { filesLeftOut };
    },

    /** Null when the passenger closes the picker. A backup stays open until imported or closed. */
    async pickBackup(): Promise<Reading<OpenBackup, BackupProblem> | null> {
      const file = await files.pick();
      const reading = file && (await openBackup(services, file));
      if (reading?.problem) await closeBackup();
      return reading;
    },

    previewImport,
    closeBackup,

    /** Files first, then every claim in one transaction, so an interrupted import can be repeated. */
    importBackup: (backup: OpenBackup, choices: ImportChoices) =>
      inTurn(async () => {
        const { plan } = previewImport(backup);
        // A choice is a change of its own: the other phone may have chosen the other way.
        const incoming = claimsToImport(plan, store.getState().claims, choices).map(claim =>
          choices.keep[claim.id] ? withRevision(claim, core.stamp()) : claim,
        );
        const restored = await restoreFiles(backup, incoming);
        await saveWithOneFreeClaim(incoming, choices.takeSettings ? backup.settings : null);
        await followPhone(core);
        if (incoming.some(isOpen)) offerReminders(core);

        const taken = incoming.filter(({ id }) => choices.keep[id] !== 'PHONE');
        return { changedAnything: taken.length > 0 || restored > 0 || choices.takeSettings };
      }).finally(closeBackup),
  };
}

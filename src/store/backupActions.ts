import { format } from 'date-fns/format';
import {
  bytesInBackup,
  fitsInOneBackup,
  LARGEST_BACKUP_BYTES,
  readBackup,
  writeBackup,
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
import { offerReminders } from './reminderSync';
import { withRevision } from './revise';
import { claimIdOf } from './savedFormat';
import { withFreeClaim } from './state';

export type SizedClaim = { id: string; bytes: number };

export function totalBytes(claims: SizedClaim[]): number {
  return claims.reduce((total, { bytes }) => total + bytes, 0);
}

export function createBackupActions(core: Core) {
  const { services, store, inTurn, save } = core;
  const { clock, errors, files, receipts, sharing } = services;

  async function measure(claims: Claim[]): Promise<SizedClaim[]> {
    const sizes = await receipts.sizes();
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

  /** Also puts back any photo that a claim already on the phone has lost. Returns how many it wrote. */
  async function restoreReceipts(backup: Backup, incoming: Claim[]): Promise<number> {
    const onDisk = await receipts.sizes();
    const claims = [...incoming, ...store.getState().claims.values()];
    const named = new Set(claims.flatMap(fileNamesOf));
    const lacking = Object.entries(backup.receipts).filter(
      ([name]) => named.has(name) && !onDisk.has(name),
    );
    for (const [name, base64] of lacking) await receipts.write(name, base64);
    return lacking.length;
  }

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
    return fileName(['Landed Late', format(clock.now(), 'yyyy-MM-dd HHmmss')], 'json');
  }

  return {
    measureClaims: () => measure([...store.getState().claims.values()]),

    /** A photo that is gone or cannot be read does not hold up the rest. */
    async exportClaims(chosen: SizedClaim[]): Promise<{ photosLeftOut: number }> {
      const claims = present(chosen.map(({ id }) => store.getState().claims.get(id)));
      if (!fitsInOneBackup(totalBytes(await measure(claims)))) {
        throw new Error('Too much for one backup');
      }

      const backup: Backup = { claims, settings: store.getState().settings, receipts: {} };
      let photosLeftOut = 0;
      for (const name of claims.flatMap(fileNamesOf)) {
        const base64 = await receipts.read(name).catch(error => errors.report('FILES', error));
        if (base64) backup.receipts[name] = base64;
        else photosLeftOut++;
      }
      const path = await files.writeForSharing(backupName(), writeBackup(backup));
      await sharing.shareFile(path, 'application/json');
      return { photosLeftOut };
    },

    /** Null when the passenger closes the picker. */
    async pickBackup(): Promise<Reading<Backup, BackupProblem> | null> {
      const file = await files.pick();
      if (!file) return null;
      if (file.bytes > LARGEST_BACKUP_BYTES) return { problem: 'TOO_LARGE' };
      return readBackup(await file.readText());
    },

    previewImport,

    /** Photos first, then every claim in one transaction, so an interrupted import can be repeated. */
    importBackup: (backup: Backup, choices: ImportChoices) =>
      inTurn(async () => {
        const { plan } = previewImport(backup);
        // A choice is a change of its own: the other phone may have chosen the other way.
        const incoming = claimsToImport(plan, store.getState().claims, choices).map(claim =>
          choices.keep[claim.id] ? withRevision(claim, core.stamp()) : claim,
        );
        const photos = await restoreReceipts(backup, incoming);
        await saveWithOneFreeClaim(incoming, choices.takeSettings ? backup.settings : null);
        await followPhone(core);
        if (incoming.some(isOpen)) offerReminders(core);

        const taken = incoming.filter(({ id }) => choices.keep[id] !== 'PHONE');
        return { changedAnything: taken.length > 0 || photos > 0 || choices.takeSettings };
      }),
  };
}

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
import { planImport, type ImportPlan } from '../utils/backup/importPlan';
import type { Claim } from '../utils/claims/claim';
import { receiptsOf } from '../utils/terms/costs';
import { demandSentOn, isOpen } from '../utils/claims/history';
import { fileName } from '../utils/documents/fileName';
import type { Reading } from '../utils/forms/reading';
import { present } from '../utils/present';
import { catchUp } from './catchUp';
import type { Core } from './core';
import { askToRemind } from './reminderSync';
import { claimIdOf } from './savedFormat';
import { withFreeClaim } from './state';

export type SizedClaim = { id: string; bytes: number };

export function totalBytes(claims: SizedClaim[]): number {
  return claims.reduce((total, { bytes }) => total + bytes, 0);
}

export function createBackupActions(core: Core) {
  const { services, store, inTurn, save } = core;
  const { clock, files, receipts, sharing } = services;

  async function measure(claims: Claim[]): Promise<SizedClaim[]> {
    const sizes = await receipts.sizes();
    return claims.map(claim => ({ id: claim.id, bytes: bytesInBackup(claim, sizes) }));
  }

  function previewImport(backup: Backup): ImportPlan {
    const { claims, unreadable } = store.getState();
    const newer = unreadable.filter(record => record.problem === 'NEWER');
    return planImport(backup.claims, claims, present(newer.map(({ key }) => claimIdOf(key))));
  }

  /** Also puts back any photo that a claim already on the phone has lost. */
  async function restoreReceipts(backup: Backup, incoming: Claim[]) {
    const onDisk = await receipts.sizes();
    const claims = [...incoming, ...store.getState().claims.values()];
    for (const name of new Set(claims.flatMap(claim => receiptsOf(claim.costs)))) {
      const base64 = backup.receipts[name];
      if (base64 && !onDisk.has(name)) await receipts.write(name, base64);
    }
  }

  /** A phone has one free claim: its own, or if it has had none, the backup's. */
  async function saveWithOneFreeClaim(incoming: Claim[]) {
    const state = store.getState();
    const free = incoming.find(claim => claim.isFreeClaim);
    const entitlement = free ? withFreeClaim(state.entitlement, free.id) : state.entitlement;
    const isFree = (id: string) =>
      state.claims.get(id)?.isFreeClaim ?? id === entitlement.freeClaimId;
    await save({
      claims: incoming.map(claim => ({ ...claim, isFreeClaim: isFree(claim.id) })),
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

      const backup: Backup = { claims, receipts: {} };
      let photosLeftOut = 0;
      for (const name of claims.flatMap(claim => receiptsOf(claim.costs))) {
        const base64 = await receipts.read(name).catch(() => null);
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
    importBackup: (backup: Backup) =>
      inTurn(async () => {
        const { added, updated } = previewImport(backup);
        const incoming = [...added, ...updated];
        await restoreReceipts(backup, incoming);
        await saveWithOneFreeClaim(incoming);
        await catchUp(core);

        // A claim sent from the old phone has no first letter here at which to ask.
        const needsReminders = incoming.some(claim => isOpen(claim) && demandSentOn(claim));
        if (needsReminders && store.getState().permission !== 'GRANTED') askToRemind(core);
      }),
  };
}

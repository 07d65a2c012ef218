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
import { receiptsOf } from '../utils/claims/costs';
import { fileName } from '../utils/documents/fileName';
import type { Reading } from '../utils/forms/reading';
import { present } from '../utils/present';
import { catchUp } from './catchUp';
import type { Core } from './core';
import { claimIdOf } from './savedFormat';

export type SizedClaim = { id: string; bytes: number };

export function totalBytes(claims: SizedClaim[]): number {
  return claims.reduce((total, { bytes }) => total + bytes, 0);
}

export function createBackupActions(core: Core) {
  const { services, store, inTurn, save } = core;
  const { documents, receipts, sharing } = services;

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
    const { claims, entitlement } = store.getState();
    const candidates = entitlement.freeClaimUsed ? [...claims.values()] : incoming;
    const freeId = candidates.find(claim => claim.isFreeClaim)?.id;
    const usesItUp = freeId !== undefined && !entitlement.freeClaimUsed;
    await save({
      claims: incoming.map(claim => ({ ...claim, isFreeClaim: claim.id === freeId })),
      entitlement: usesItUp ? { ...entitlement, freeClaimUsed: true } : undefined,
    });
  }

  return {
    async measureClaims(): Promise<SizedClaim[]> {
      const sizes = await receipts.sizes();
      const claims = [...store.getState().claims.values()];
      return claims.map(claim => ({ id: claim.id, bytes: bytesInBackup(claim, sizes) }));
    },

    async exportClaims(chosen: SizedClaim[]): Promise<void> {
      if (!fitsInOneBackup(totalBytes(chosen))) throw new Error('Too much for one backup');

      const { claims, today } = store.getState();
      const backup: Backup = {
        claims: present(chosen.map(({ id }) => claims.get(id))),
        receipts: {},
      };
      for (const name of backup.claims.flatMap(claim => receiptsOf(claim.costs))) {
        const base64 = await receipts.read(name);
        if (base64) backup.receipts[name] = base64;
      }
      const name = fileName(['Landed Late', today], 'json');
      const path = await documents.writeForSharing(name, writeBackup(backup));
      await sharing.shareFile(path, 'application/json');
    },

    /** Null when the passenger closes the picker. */
    async pickBackup(): Promise<Reading<Backup, BackupProblem> | null> {
      const file = await documents.pick();
      if (!file) return null;
      if (file.bytes > LARGEST_BACKUP_BYTES) return { problem: 'TOO_LARGE' };
      return readBackup(await file.readText());
    },

    previewImport,

    /** Photos first, then every claim in one transaction, so an interrupted import can be repeated. */
    importBackup: (backup: Backup) =>
      inTurn(async () => {
        const { added, updated } = previewImport(backup);
        await restoreReceipts(backup, [...added, ...updated]);
        await saveWithOneFreeClaim([...added, ...updated]);
        await catchUp(core);
      }),
  };
}

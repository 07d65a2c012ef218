import { receiptsOf } from '../utils/terms/costs';
import type { Core } from './core';

/** It never throws: a file that stays behind is swept up at the next launch. */
export async function removeReceipts({ services }: Core, names: string[]): Promise<void> {
  await Promise.allSettled(names.map(name => services.receipts.remove(name)));
}

/**
 * Removes photos that no claim names. An unreadable record may name any of them, also once it is
 * set aside, so then none go.
 */
export async function sweepReceipts(core: Core): Promise<void> {
  const { phase, claims, unreadable, hasSetAside } = core.store.getState();
  if (phase !== 'READY' || unreadable.length > 0 || hasSetAside) return;

  const inUse = new Set([...claims.values()].flatMap(claim => receiptsOf(claim.costs)));
  const onDisk = await core.services.receipts.sizes();
  const strays = [...onDisk.keys()].filter(name => !inUse.has(name));
  await removeReceipts(core, strays);
}

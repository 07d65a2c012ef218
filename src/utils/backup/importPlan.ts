import type { Claim } from '../claims/claim';

/** What importing would do with each claim in a backup. */
export type ImportPlan = {
  added: Claim[];
  updated: Claim[];
  /** The phone has the same revision, or a later one. */
  upToDate: Claim[];
  /** Changed both here and in the backup. The phone's own changes stay. */
  diverged: Claim[];
};

/** `newerIds` are claims on the phone that only a later version of the app can read. */
export function planImport(
  incoming: Claim[],
  onPhone: ReadonlyMap<string, Claim>,
  newerIds: string[],
): ImportPlan {
  const plan: ImportPlan = { added: [], updated: [], upToDate: [], diverged: [] };
  for (const claim of incoming) {
    const outcome = newerIds.includes(claim.id)
      ? 'upToDate'
      : compare(claim, onPhone.get(claim.id));
    plan[outcome].push(claim);
  }
  return plan;
}

function compare(incoming: Claim, local: Claim | undefined): keyof ImportPlan {
  if (!local) return 'added';
  if (hasEveryChangeOf(local, incoming)) return 'upToDate';
  return hasEveryChangeOf(incoming, local) ? 'updated' : 'diverged';
}

function hasEveryChangeOf(claim: Claim, other: Claim): boolean {
  return other.revisions.every((revision, index) => claim.revisions[index] === revision);
}

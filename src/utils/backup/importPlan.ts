import type { Claim } from '../claims/claim';
import { withCopies } from '../claims/copies';
import { answered } from '../forms/reading';

/** What importing would do with each claim in a backup. */
export type ImportPlan = {
  added: Claim[];
  updated: Claim[];
  /** The phone has the same revision, or a later one. */
  upToDate: Claim[];
  /** Changed both here and in the backup, so the passenger chooses. */
  diverged: Claim[];
};

export type ImportChoices = {
  /** By the id of each claim that has diverged. */
  keep: Partial<Record<string, 'PHONE' | 'BACKUP'>>;
  takeSettings: boolean;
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

export function claimsToImport(
  plan: ImportPlan,
  onPhone: ReadonlyMap<string, Claim>,
  { keep }: ImportChoices,
): Claim[] {
  const decided = plan.diverged.filter(({ id }) => keep[id]);
  const merged = [...plan.updated, ...decided].map(incoming => {
    const local = answered(onPhone.get(incoming.id));
    return keep[incoming.id] === 'PHONE'
      ? superseding(local, incoming)
      : superseding(incoming, local);
  });
  return [...plan.added, ...merged];
}

/** With the other's revisions the choice is never asked again. Letters that left either phone stay. */
function superseding(kept: Claim, other: Claim): Claim {
  return {
    ...kept,
    revisions: [...new Set([...other.revisions, ...kept.revisions])],
    copies: withCopies(other.copies, kept.copies),
  };
}

function compare(incoming: Claim, local: Claim | undefined): keyof ImportPlan {
  if (!local) return 'added';
  if (hasEveryChangeOf(local, incoming)) return 'upToDate';
  return hasEveryChangeOf(incoming, local) ? 'updated' : 'diverged';
}

function hasEveryChangeOf(claim: Claim, other: Claim): boolean {
  const revisions = new Set(claim.revisions);
  return other.revisions.every(revision => revisions.has(revision));
}

import type { Services } from '../api/services';
import { fileNamesOf } from '../utils/claims/attachments';
import type { Claim } from '../utils/claims/claim';
import type { Saved } from './savedFormat';
import type { UnfinishedForm } from './unfinishedForms';

/** Removes the files that a save has left with no claim or form to name them. */
export async function removeFilesLetGo(
  services: Services,
  before: Saved,
  after: Saved,
): Promise<void> {
  const changed =
    before.claims === after.claims
      ? []
      : [...before.claims.values()].filter(
          claim => claim.attachments !== after.claims.get(claim.id)?.attachments,
        );
  const stillInAForm = filesNamedBy([], after.unfinished);
  const names = filesNamedBy(changed, before.unfinished).filter(
    name => !stillInAForm.includes(name),
  );
  if (names.length > 0) await removeUnused(services, names, after);
}

/**
 * Removes every file that nothing names. An unreadable record may name any of them, also once it
 * is set aside, so then none go.
 */
export async function sweepFiles(services: Services, saved: Saved): Promise<void> {
  if (saved.unreadable.length > 0 || saved.hasSetAside) return;
  const onDisk = await services.attachments.sizes();
  await removeUnused(services, [...onDisk.keys()], saved);
}

/** It never throws: a file that stays behind is swept up at the next launch. */
async function removeUnused({ attachments, errors }: Services, names: string[], saved: Saved) {
  const inUse = new Set(filesNamedBy([...saved.claims.values()], saved.unfinished));
  for (const name of names.filter(one => !inUse.has(one))) {
    await attachments.remove(name).catch(error => errors.report('FILES', error));
  }
}

function filesNamedBy(claims: Claim[], forms: UnfinishedForm[]): string[] {
  return [...claims.flatMap(fileNamesOf), ...forms.flatMap(form => form.fileNames)];
}

import { ClaimFullError, outgrowsItsRoom } from '../utils/backup/storableClaim';
import type { CalendarDay } from '../utils/calendar/days';
import type { Claim } from '../utils/claims/claim';
import type { Stamp } from '../utils/claims/events';
import { dayForNewStep } from '../utils/claims/steps';
import type { Core } from './core';
import { syncReminders } from './reminderSync';
import { withoutForm, type FormId } from './unfinishedForms';

type Revision = {
  /** The day that a new step happened, if not today. */
  on?: CalendarDay;
  /** The form that this change comes from. It is forgotten in the same write. */
  finishes?: FormId;
  /** For the few changes that a full claim must still take. */
  isEssential?: boolean;
  /** Offers a backup of the claim, in the same write. */
  offersBackup?: boolean;
};

/** Saves one of the passenger's changes. It rejects, and changes nothing, when the write fails. */
export function revise(
  core: Core,
  id: string,
  edit: (claim: Claim, stamp: Stamp) => Claim,
  { on, finishes, isEssential, offersBackup }: Revision = {},
): Promise<void> {
  return core.inTurn(async () => {
    const before = core.claimOf(id);
    const stamp = core.stamp(on ?? dayForNewStep(before, core.today()));
    const after = edit(before, stamp);
    if (!isEssential && outgrowsItsRoom(before, after)) throw new ClaimFullError();

    const { unfinished, backupOffers } = core.store.getState();
    await core.save({
      claims: [withRevision(after, stamp)],
      unfinished: finishes && withoutForm(unfinished, finishes),
      backupOffers: offersBackup ? [...new Set([...backupOffers, id])] : undefined,
    });
    await syncReminders(core, id);
  });
}

export function withRevision(claim: Claim, { id, at }: Stamp): Claim {
  return { ...claim, revisions: [...claim.revisions, id], updatedAt: at };
}

import type { CalendarDay } from '../utils/calendar/days';
import { withAttachmentsOfReply, type Attachment } from '../utils/claims/attachments';
import type { Claim } from '../utils/claims/claim';
import type { ClaimStep, Stamp } from '../utils/claims/events';
import { everyLetterSent } from '../utils/claims/moves';
import { progressOf } from '../utils/claims/progress';
import { dayForNewStep, withCorrection, withRemoved, withStep } from '../utils/claims/steps';
import type { Core } from './core';
import { offerReminders } from './reminderSync';
import { revise } from './revise';
import type { FormId } from './unfinishedForms';

const ESSENTIAL_STEPS: ClaimStep['type'][] = ['PAYMENT', 'CLOSED', 'REOPENED'];

/** The form that a step comes from. A reply's has its documents. */
type FromForm = { finishes: FormId; attachments?: Attachment[] };

function withAttachmentsFrom(claim: Claim, eventId: string, form?: FromForm): Claim {
  return form?.attachments ? withAttachmentsOfReply(claim, eventId, form.attachments) : claim;
}

export function createStepActions(core: Core) {
  /** An agreement from before the claim was closed is news all the same. */
  function reopenedByAgreement(claim: Claim, step: ClaimStep): Claim {
    if (step.type !== 'AGREED' || !progressOf(claim).isClosed) return claim;
    const day = dayForNewStep(claim, core.store.getState().today);
    return withStep(claim, { type: 'REOPENED' }, core.stamp(day));
  }

  return {
    async recordStep(id: string, step: ClaimStep, on?: CalendarDay, form?: FromForm) {
      const isEssential = ESSENTIAL_STEPS.includes(step.type);
      const record = (claim: Claim, stamp: Stamp) =>
        reopenedByAgreement(
          withAttachmentsFrom(withStep(claim, step, stamp), stamp.id, form),
          step,
        );
      const isFirstLetter =
        step.type === 'LETTER_SENT' && everyLetterSent(core.claimOf(id)).length === 0;
      await revise(core, id, record, {
        on,
        finishes: form?.finishes,
        isEssential,
        offersBackup: isFirstLetter,
      });
      if (isFirstLetter) offerReminders(core);
    },

    correctStep: (id: string, eventId: string, step: ClaimStep, on: CalendarDay, form?: FromForm) =>
      revise(
        core,
        id,
        claim => withAttachmentsFrom(withCorrection(claim, eventId, step, on), eventId, form),
        {
          finishes: form?.finishes,
          isEssential: ESSENTIAL_STEPS.includes(step.type),
        },
      ),

    removeStep: (id: string, eventId: string) =>
      revise(core, id, claim => withRemoved(claim, eventId, true)),

    restoreStep: (id: string, eventId: string) =>
      revise(core, id, claim => withRemoved(claim, eventId, false), { isEssential: true }),
  };
}

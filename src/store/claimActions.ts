import type { BaggageMatter } from '../utils/baggage/matters';
import type { Claim } from '../utils/claims/claim';
import { withEnteredCost, withoutCost } from '../utils/claims/costChanges';
import type { EnteredCost } from '../utils/claims/costForm';
import { withBag, withCheck } from '../utils/claims/editing';
import type { LetterKind } from '../utils/claims/letterKinds';
import type { Checked } from '../utils/claims/matter';
import { isClaimedAlready, newClaim, type ClaimDraft } from '../utils/claims/newClaim';
import { withOwnWords } from '../utils/claims/ownWords';
import type { Core } from './core';
import { offerReminders, syncReminders } from './reminderSync';
import { revise } from './revise';
import { canCreateClaim, withFreeClaim } from './state';
import type { FormId } from './unfinishedForms';

type Editable = Partial<Pick<Claim, 'details' | 'contact' | 'letterLanguage' | 'courtAnswers'>>;

export function createClaimActions(core: Core) {
  const { store, inTurn, save, stamp } = core;

  return {
    createClaim: (draft: ClaimDraft) =>
      inTurn(async () => {
        const state = store.getState();
        if (state.claims.has(draft.id)) return;
        if (!canCreateClaim(state)) throw new Error('The free claim is used');

        const entitlement = withFreeClaim(state.entitlement, draft.id);
        const claim = newClaim(draft, draft.id === entitlement.freeClaimId, stamp());
        const unfinished = state.unfinished.filter(form => form.id.claimId !== undefined);
        await save({ claims: [claim], entitlement, unfinished });
        await syncReminders(core, draft.id);
        offerReminders(core);
      }),

    isClaimedAlready: (draft: ClaimDraft) =>
      isClaimedAlready(draft, [...store.getState().claims.values()]),

    deleteClaim: (id: string) =>
      inTurn(async () => {
        await core.removeClaim(id);
        await syncReminders(core, id);
      }),

    editClaim: (id: string, fields: Editable) =>
      revise(core, id, claim => ({ ...claim, ...fields })),

    saveOwnWords: (claimId: string, kind: LetterKind, text: string) =>
      revise(core, claimId, claim => withOwnWords(claim, kind, text), {
        finishes: { form: 'OWN_WORDS', claimId, kind },
      }),

    changeCheck: (claimId: string, checked: Checked) =>
      revise(core, claimId, (claim, now) => withCheck(claim, checked, now), {
        finishes: { form: 'CHECK', claimId },
      }),

    changeBag: (claimId: string, matter: BaggageMatter) =>
      revise(core, claimId, claim => withBag(claim, matter)),

    saveCost: (id: string, entered: EnteredCost, finishes?: FormId) =>
      revise(core, id, claim => withEnteredCost(claim, entered), { finishes }),

    deleteCost: (claimId: string, costId: string) =>
      revise(core, claimId, claim => withoutCost(claim, costId), {
        finishes: { form: 'COST', claimId, costId },
      }),
  };
}

import type { CalendarDay } from '../utils/calendar/days';
import type { CheckedFlight, Claim } from '../utils/claims/claim';
import type { ReceiptPhoto } from '../utils/claims/costForm';
import { receiptsOf, withCost, type Cost } from '../utils/terms/costs';
import { withFlight } from '../utils/claims/editing';
import type { Happening, LetterKind, Stamp } from '../utils/claims/events';
import { withoutCopyOf } from '../utils/claims/handedOut';
import { demandSentOn } from '../utils/claims/history';
import { newClaim, type ClaimDraft } from '../utils/claims/newClaim';
import { record, reopen, undo } from '../utils/claims/transitions';
import type { Letter } from '../utils/documents/document';
import type { Core } from './core';
import { removeReceipts } from './receiptFiles';
import { askToRemind, syncReminders } from './reminderSync';
import { canCreateClaim, withFreeClaim } from './state';

type Editable = Partial<Pick<Claim, 'details' | 'contact' | 'letterLanguage'>>;

/** Each action rejects, and changes nothing, when its write fails. */
export function createClaimActions(core: Core) {
  const { services, store, inTurn, save, stamp } = core;

  function claimOf(id: string): Claim {
    const claim = store.getState().claims.get(id);
    if (!claim) throw new Error(`No claim ${id}`);
    return claim;
  }

  async function revise(id: string, edit: (claim: Claim, now: Stamp) => Claim, on?: CalendarDay) {
    const before = claimOf(id);
    const now = stamp(on);
    const after = edit(before, now);
    await save({
      claims: [{ ...after, revisions: [...before.revisions, now.id], updatedAt: now.at }],
    });

    const kept = receiptsOf(after.costs);
    const dropped = receiptsOf(before.costs).filter(name => !kept.includes(name));
    await removeReceipts(core, dropped);
    await syncReminders(core, id);
  }

  const reviseInTurn: typeof revise = (...change) => inTurn(() => revise(...change));

  return {
    createClaim: (draft: ClaimDraft) =>
      inTurn(async () => {
        const state = store.getState();
        if (state.claims.has(draft.id)) return;
        if (!canCreateClaim(state)) throw new Error('The free claim is used');
        const entitlement = withFreeClaim(state.entitlement, draft.id);
        const claim = newClaim(draft, draft.id === entitlement.freeClaimId, stamp());
        await save({ claims: [claim], entitlement });
        await syncReminders(core, draft.id);
      }),

    deleteClaim: (id: string) =>
      inTurn(async () => {
        const { costs } = claimOf(id);
        await core.removeClaim(id);
        await removeReceipts(core, receiptsOf(costs));
        await syncReminders(core, id);
      }),

    /** Sending a claim's first letter is the moment to ask whether we may remind the passenger. */
    async recordEvent(id: string, what: Happening, on?: CalendarDay) {
      const isFirstLetter = what.type === 'LETTER_SENT' && !demandSentOn(claimOf(id));
      await reviseInTurn(id, (claim, now) => record(claim, what, now), on);
      // Not awaited: the phone's question may stay open for a long time, and the save is done.
      if (isFirstLetter && store.getState().permission !== 'GRANTED') askToRemind(core);
    },

    keepHandedOut: (id: string, kind: LetterKind, letter: Letter) =>
      reviseInTurn(id, (claim, { on }) => ({
        ...claim,
        handedOut: [...withoutCopyOf(claim.handedOut, kind), { kind, letter, on }],
      })),

    undoLastStep: (id: string) => reviseInTurn(id, undo),

    reopenClaim: (id: string) => reviseInTurn(id, reopen),

    editClaim: (id: string, fields: Editable) =>
      reviseInTurn(id, claim => ({ ...claim, ...fields })),

    changeFlight: (id: string, flight: CheckedFlight) =>
      reviseInTurn(id, (claim, now) => withFlight(claim, flight, now)),

    /** Photos are written first, so that a saved cost never names a file that is not there. */
    saveCost: (id: string, cost: Cost, photos: ReceiptPhoto[]) =>
      inTurn(async () => {
        for (const { name, unsavedBase64 } of photos) {
          if (unsavedBase64) await services.receipts.write(name, unsavedBase64);
        }
        await revise(id, claim => ({ ...claim, costs: withCost(claim.costs, cost) }));
      }),

    deleteCost: (id: string, costId: string) =>
      reviseInTurn(id, claim => ({
        ...claim,
        costs: claim.costs.filter(cost => cost.id !== costId),
      })),
  };
}

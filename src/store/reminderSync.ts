import type { PendingReminder } from '../api/reminders';
import type { Claim } from '../utils/claims/claim';
import { remindersFor } from '../utils/claims/reminders';
import { wordsFor } from '../utils/i18n/words';
import { present } from '../utils/present';
import type { Core } from './core';
import { appLanguage, canEscalate, type AppState } from './state';

/** Android holds 50 and iOS 64. The soonest are set, and the rest follow at a later launch. */
const MOST_REMINDERS = 50;

/**
 * Makes the phone's reminders match the saved claims. It never throws, because the save that came
 * before it stands. After one claim changed, only its reminders are worked out again.
 */
export async function syncReminders({ services, store }: Core, changedId?: string): Promise<void> {
  const { reminders, clock } = services;
  try {
    const permission = await reminders.permissionStatus();
    const pending = await reminders.pending();
    const state = store.getState();

    const claims = changedId ? present([state.claims.get(changedId)]) : [...state.claims.values()];
    const unchanged = changedId ? pending.filter(({ claimId }) => claimId !== changedId) : [];
    const wanted =
      permission === 'GRANTED'
        ? soonest([...unchanged, ...remindersAhead(state, claims, clock.now())])
        : [];

    const wantedKeys = new Set(wanted.map(keyOf));
    const pendingKeys = new Set(pending.map(keyOf));
    const unwanted = pending.filter(one => !wantedKeys.has(keyOf(one)));
    // Cancelling takes all of a claim's reminders, so those still wanted are set again.
    const claimsToCancel = new Set(unwanted.map(one => one.claimId));
    const missing = wanted.filter(
      one => claimsToCancel.has(one.claimId) || !pendingKeys.has(keyOf(one)),
    );

    const channelName = wordsFor(appLanguage(state)).t('reminders.channel');
    for (const claimId of claimsToCancel) await reminders.cancel(claimId);
    for (const { claimId, at, ...message } of missing) {
      await reminders.schedule(claimId, at, { ...message, channelName });
    }
    store.setState({ permission, remindersUnset: changedId ? state.remindersUnset : false });
  } catch {
    store.setState({ remindersUnset: true });
  }
}

/** It never throws either. Whatever came of the question, the sync reads the permission anew. */
export async function askToRemind(core: Core): Promise<void> {
  await Promise.allSettled([core.services.reminders.requestPermission()]);
  await core.inTurn(() => syncReminders(core));
}

function remindersAhead(state: AppState, claims: Claim[], now: Date): PendingReminder[] {
  const words = wordsFor(appLanguage(state));
  const ahead = claims
    .filter(claim => canEscalate(state, claim))
    .flatMap(claim =>
      remindersFor(claim, state.settings.intervalDays).map(reminder => ({ claim, ...reminder })),
    )
    .filter(({ at }) => at > now);

  return soonest(ahead).map(({ claim, kind, at, day }) => ({
    claimId: claim.id,
    kind,
    at,
    title: words.t(`reminders.${kind}.title`),
    body: words.t(`reminders.${kind}.body`, {
      airline: claim.verdict.airline.name,
      flight: claim.flightNumber,
      date: words.day(day),
    }),
  }));
}

function soonest<Reminder extends { at: Date }>(reminders: Reminder[]): Reminder[] {
  return [...reminders]
    .sort((one, other) => one.at.getTime() - other.at.getTime())
    .slice(0, MOST_REMINDERS);
}

function keyOf({ claimId, kind, at, body }: PendingReminder): string {
  return `${claimId} ${kind} ${at.getTime()} ${body}`;
}

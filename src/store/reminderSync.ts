import type { PendingReminder } from '../api/reminders';
import type { Claim } from '../utils/claims/claim';
import { remindersFor, type Reminder } from '../utils/claims/reminders';
import { wordsFor } from '../utils/i18n/words';
import { present } from '../utils/present';
import type { Core } from './core';
import { appLanguage, canEscalate } from './state';

/** Android holds 50 and iOS 64. The rest follow at a later launch. */
const MOST_REMINDERS = 50;

/** Any later than a day, and a reminder could warn of a deadline that has gone. */
const LATEST_MS = 24 * 60 * 60 * 1000;

/**
 * Makes the phone's reminders match the saved claims. It never throws, because the save that came
 * before it stands. After one claim changed, only its reminders are worked out again.
 */
export async function syncReminders(core: Core, changedId?: string): Promise<void> {
  const { store } = core;
  const { reminders, errors } = core.services;
  try {
    const permission = await reminders.permissionStatus();
    store.setState({ permission });
    const pending = await reminders.pending();
    const state = store.getState();

    const claims = changedId ? present([state.claims.get(changedId)]) : [...state.claims.values()];
    const unchanged = changedId ? pending.filter(({ claimId }) => claimId !== changedId) : [];
    const wanted =
      permission === 'GRANTED'
        ? mostNeeded([...unchanged, ...remindersToCome(core, claims, pending)])
        : [];

    const wantedKeys = new Set(wanted.map(keyOf));
    // Since the last run, a force stop may have dropped every alarm that the phone still lists.
    const pendingKeys = new Set(state.remindersRenewed ? pending.map(keyOf) : []);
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
    store.setState({
      remindersUnset: changedId ? state.remindersUnset : false,
      remindersRenewed: true,
    });
  } catch (error) {
    errors.report('REMINDERS', error);
    store.setState({ remindersUnset: true });
  }
}

/** It never throws either. Whatever came of the question, the sync reads the permission anew. */
export async function askToRemind(core: Core): Promise<void> {
  const { reminders, errors } = core.services;
  await reminders.requestPermission().catch(error => errors.report('REMINDERS', error));
  await core.inTurn(() => syncReminders(core));
}

/** Not awaited: the phone's question may stay open for a long time, and the save is done. */
export function offerReminders(core: Core): void {
  if (core.store.getState().permission !== 'GRANTED') askToRemind(core);
}

/** Those still ahead, and those that fell due but that the phone has not shown yet. */
function remindersToCome(
  { store, services }: Core,
  claims: Claim[],
  pending: PendingReminder[],
): PendingReminder[] {
  const state = store.getState();
  const words = wordsFor(appLanguage(state));
  const now = services.clock.now();
  const timeZone = services.clock.timeZone();

  function overdueOn(claim: Claim): Reminder[] {
    const unshown = pending.filter(one => one.claimId === claim.id).map(one => one.kind);
    if (unshown.length === 0) return [];
    return remindersFor(claim, new Date(now.getTime() - LATEST_MS), timeZone).filter(
      one => one.at <= now && unshown.includes(kindOf(one)),
    );
  }

  const toCome = claims
    .filter(claim => canEscalate(state, claim))
    .flatMap(claim =>
      [...overdueOn(claim), ...remindersFor(claim, now, timeZone)].map(one => ({
        ...one,
        claim,
        claimId: claim.id,
      })),
    );

  return mostNeeded(toCome).map(({ claim, claimId, about, daysAhead, at, day }) => ({
    claimId,
    kind: kindOf({ about, daysAhead }),
    at,
    title: words.t(`reminders.${about}.title`),
    body: words.t(`reminders.${about}.body`, {
      airline: claim.airline.name,
      flight: claim.journey.flightNumber,
      date: words.day(day),
    }),
  }));
}

function kindOf({ about, daysAhead }: Pick<Reminder, 'about' | 'daysAhead'>): string {
  return daysAhead > 0 ? `${about}-${daysAhead}` : about;
}

/** Each claim's next reminder goes before any claim's later ones, and then the soonest first. */
function mostNeeded<One extends { claimId: string; at: Date }>(reminders: One[]): One[] {
  const soonestFirst = [...reminders].sort((one, other) => one.at.getTime() - other.at.getTime());
  const nextByClaim = new Map<string, One>();
  for (const one of soonestFirst) {
    if (!nextByClaim.has(one.claimId)) nextByClaim.set(one.claimId, one);
  }
  return [...new Set([...nextByClaim.values(), ...soonestFirst])].slice(0, MOST_REMINDERS);
}

function keyOf({ claimId, kind, at, body }: PendingReminder): string {
  return `${claimId} ${kind} ${at.getTime()} ${body}`;
}

import { createStore } from 'zustand/vanilla';
import type { Services } from '../api/services';
import { dayOf, type CalendarDay } from '../utils/calendar/days';
import type { Stamp } from '../utils/claims/events';
import { bestLanguage } from '../utils/i18n/languages';
import { createQueue } from '../utils/queue';
import { claimKey, encode, NOTHING_SAVED, setAsideKey, type Change } from './savedFormat';
import type { AppState } from './state';

/** The state, and the only ways to change what is saved: write first, and update after. */
export function createCore(services: Services) {
  const { clock, device, ids, storage } = services;

  const store = createStore<AppState>(() => ({
    ...NOTHING_SAVED,
    phase: 'LOADING',
    today: dayOf(clock.now()),
    phoneLanguage: bestLanguage(device.languages()),
    permission: 'NOT_ASKED',
    chasesUnsaved: false,
    remindersUnset: false,
  }));

  // Each write computes from what the one before it saved.
  const inTurn = createQueue();

  async function save(change: Change): Promise<void> {
    const state = store.getState();
    if (state.phase !== 'READY') throw new Error('Nothing is written until the records are read');

    const entries = encode(change);
    const replaced = state.unreadable.filter(({ key }) => key in entries);
    for (const { key, text } of replaced) entries[setAsideKey(key, ids.next())] = text;
    await storage.setMany(entries);

    const claims = new Map(state.claims);
    for (const claim of change.claims ?? []) claims.set(claim.id, claim);
    store.setState({
      claims,
      settings: change.settings ?? state.settings,
      entitlement: change.entitlement ?? state.entitlement,
      unreadable: state.unreadable.filter(record => !replaced.includes(record)),
      hasSetAside: state.hasSetAside || replaced.length > 0,
    });
  }

  async function removeClaim(id: string): Promise<void> {
    await storage.remove(claimKey(id));
    const claims = new Map(store.getState().claims);
    claims.delete(id);
    store.setState({ claims });
  }

  function stamp(on?: CalendarDay): Stamp {
    const now = clock.now();
    return { id: ids.next(), at: now.toISOString(), on: on ?? dayOf(now) };
  }

  return { services, store, inTurn, save, removeClaim, stamp };
}

export type Core = ReturnType<typeof createCore>;

import type { Services } from '../api/services';
import { dayOf } from '../utils/calendar/days';
import { createBackupActions } from './backupActions';
import { catchUp } from './catchUp';
import { createClaimActions } from './claimActions';
import { createCore } from './core';
import { sweepReceipts } from './receiptFiles';
import { askToRemind, syncReminders } from './reminderSync';
import { decode, type Settings } from './savedFormat';

export function createAppStore(services: Services) {
  const core = createCore(services);
  const { store, inTurn, save, stamp } = core;

  const load = () =>
    inTurn(async () => {
      try {
        store.setState({ ...decode(await services.storage.readAll()), phase: 'READY' });
      } catch {
        store.setState({ phase: 'READ_FAILED' });
      }
      await catchUp(core);
      await Promise.allSettled([sweepReceipts(core)]);
    });

  const refresh = () => inTurn(() => catchUp(core));

  const saveUnlock = (token: string) =>
    inTurn(async () => {
      const { entitlement } = store.getState();
      if (entitlement.unlock) return;
      await save({ entitlement: { ...entitlement, unlock: { token, purchasedAt: stamp().at } } });
      await syncReminders(core);
    });

  const actions = {
    ...createClaimActions(core),
    ...createBackupActions(core),
    load,
    refresh,
    askToRemind: () => askToRemind(core),

    /** For an app left open past midnight. */
    async refreshIfNewDay() {
      if (dayOf(services.clock.now()) !== store.getState().today) await refresh();
    },

    changeSettings: (fields: Partial<Settings>) =>
      inTurn(async () => {
        await save({ settings: { ...store.getState().settings, ...fields } });
        await syncReminders(core);
      }),
  };

  /** Reads what is saved and starts listening to the phone. Returns the way to stop. */
  function start(): () => void {
    load();
    const stops = [services.purchases.start(saveUnlock), services.device.onForeground(refresh)];
    return () => stops.forEach(stop => stop());
  }

  return { services, store, actions, start };
}

export type AppStore = ReturnType<typeof createAppStore>;

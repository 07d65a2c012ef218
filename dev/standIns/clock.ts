import { addDays } from 'date-fns/addDays';
import type { Clock } from '../../src/api/clock';
import type { PhoneState } from './phoneState';

const HOME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** With `stoppedAt` the clock stands still. Its minutes pass only when `tick` says so. */
export function createFakeClock(state: PhoneState, stoppedAt: Date | undefined) {
  const listeners = new Set<() => void>();

  const service: Clock = {
    now: () => addDays(stoppedAt ?? new Date(), state.getState().daysAhead),
    timeZone: () => state.getState().zoneFlownTo ?? HOME_ZONE,
    onMinute(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return { service, tick: () => listeners.forEach(listener => listener()) };
}

import { addDays } from 'date-fns/addDays';
import type { Clock } from '../../src/api/clock';
import type { PhoneState } from './phoneState';

/** With `stoppedAt` the clock stands still. Its minutes pass only when `tick` says so. */
export function createFakeClock(state: PhoneState, stoppedAt: Date | undefined) {
  const listeners = new Set<() => void>();

  const service: Clock = {
    now: () => addDays(stoppedAt ?? new Date(), state.getState().daysAhead),
    onMinute(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return { service, tick: () => listeners.forEach(listener => listener()) };
}

import type { ErrorLog } from '../../src/api/errors';
import { SimulatedFault } from './faults';

/** What the app reported, other than the faults that it was told to have. Any fails its test. */
export const unexpectedErrors: unknown[] = [];

export const fakeErrorLog: ErrorLog = {
  report(source, error) {
    if (error instanceof SimulatedFault) return;
    unexpectedErrors.push(error);
    console.error(`${source} failed:`, error);
  },
};

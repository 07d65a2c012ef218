import { getTimeZone } from 'react-native-localize';

export interface Clock {
  now(): Date;
  /** Where the phone is now. After a flight, Hermes's `Date` is still in the zone that it left. */
  timeZone(): string;
  /** Calls back once a minute while the app runs. Returns the way to stop. */
  onMinute(listener: () => void): () => void;
}

export const clock: Clock = {
  now: () => new Date(),

  timeZone: getTimeZone,

  onMinute(listener) {
    const timer = setInterval(listener, 60_000);
    return () => clearInterval(timer);
  },
};

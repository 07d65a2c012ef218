export interface Clock {
  now(): Date;
  /** Calls back once a minute while the app runs. Returns the way to stop. */
  onMinute(listener: () => void): () => void;
}

export const clock: Clock = {
  now: () => new Date(),

  onMinute(listener) {
    const timer = setInterval(listener, 60_000);
    return () => clearInterval(timer);
  },
};

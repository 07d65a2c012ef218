const TIMEOUT_MILLISECONDS = 50;

/** Does the work once the phone has nothing else to do. Returns the way to call it off. */
export function whenIdle(work: () => void): () => void {
  const request = requestIdleCallback(work, { timeout: TIMEOUT_MILLISECONDS });
  return () => cancelIdleCallback(request);
}

/** Makes each call of `work` wait until the calls before it have ended, well or badly. */
export function oneAtATime<Args extends unknown[], Result>(
  work: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  return (...args) => {
    const result = previous.then(() => work(...args));
    previous = Promise.allSettled([result]);
    return result;
  };
}

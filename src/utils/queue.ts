/** Each task given to the queue waits until those before it have ended, well or badly. */
export function createQueue() {
  let lastInLine: Promise<unknown> = Promise.resolve();

  return function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastInLine.then(task);
    lastInLine = Promise.allSettled([result]);
    return result;
  };
}

/** A line in which each piece of work starts once the one before has ended, however that ended. */
export function takeTurns(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(() => work());
    last = result.catch(() => undefined);
    return result;
  };
}

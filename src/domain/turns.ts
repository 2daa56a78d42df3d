export type InTurn = <T>(work: () => Promise<T>) => Promise<T>;

/** Gives a function that runs each piece of work only after those before it have ended. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

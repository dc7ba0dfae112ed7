/** Gives a function that runs tasks one after another, in the order they were handed to it. */
export function takingTurns() {
  let last = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

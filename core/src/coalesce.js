/**
 * Gives a function that runs the task, never two at once. Calls made during a run share the one
 * run that follows it, so each caller's result is from a run that began after its call.
 */
export function coalesce(task) {
  let running = Promise.resolve();
  let next = null;
  return () =>
    (next ??= running.then(() => {
      const result = next;
      next = null;
      running = result.catch(() => {});
      return task();
    }));
}

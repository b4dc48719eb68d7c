/**
 * Returns a function that requests a run of `task`. Runs never overlap, and requests made before
 * a run starts share that run. `task` must not reject.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return task();
      });
    }
    return lastRun;
  };
}

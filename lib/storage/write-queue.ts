const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** It runs again after a failure, so it must be idempotent. */
type WriteTask = () => Promise<void> | void;

type WriteQueueListener = {
  onFailure(): void;
  /** Runs before each retry. If it rejects, the retry has failed. */
  onRetry(): Promise<void>;
  /** Every task has succeeded. */
  onEmpty(): void;
};

type WriteQueue = {
  /** Appends `task` without starting the queue. */
  enqueue(task: WriteTask): void;
  /** Drops every task. One that is running still finishes before the next starts. */
  clear(): void;
  /** Starts the queue at once, and resolves when it is empty or a task has failed. */
  flush(): Promise<void>;
};

/** Runs tasks one at a time. A failed task stays first and is retried with exponential backoff. */
export function createWriteQueue(listener: WriteQueueListener): WriteQueue {
  let tasks: WriteTask[] = [];
  let activeRun: Promise<void> | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTasks(): Promise<void> {
    try {
      if (failureCount > 0) await listener.onRetry();
      while (tasks.length > 0) {
        const [task] = tasks;
        await task();
        // `clear` may have dropped the task while it ran.
        if (tasks[0] === task) tasks.shift();
      }
      failureCount = 0;
    } catch {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(flush, delayMs);
      failureCount += 1;
    }
    activeRun = undefined;
    if (failureCount > 0) listener.onFailure();
    else listener.onEmpty();
  }

  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    // Deferred, so that `activeRun` is assigned before `runTasks` can reset it.
    activeRun ??= Promise.resolve().then(runTasks);
    return activeRun;
  }

  return {
    enqueue(task) {
      tasks.push(task);
    },
    clear() {
      tasks = [];
    },
    flush,
  };
}

import type { Logger } from '../ports/system';

/** Runs one task at a time, in order. A failure is logged and the queue continues. */
export interface TaskQueue {
  /** `description` completes the log message "failed to …". */
  enqueueTask(description: string, task: () => Promise<void> | void): void;
  /** Also waits for tasks that are enqueued in the meantime. */
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(logger: Logger): TaskQueue {
  let lastTask = Promise.resolve();
  return {
    enqueueTask(description, task) {
      lastTask = lastTask
        .then(task)
        .catch(error => logger.logError(`failed to ${description}`, error));
    },
    async waitUntilIdle() {
      let awaitedTask: Promise<void>;
      do {
        awaitedTask = lastTask;
        await awaitedTask;
      } while (awaitedTask !== lastTask);
    },
  };
}

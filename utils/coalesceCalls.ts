/**
 * Returns a function that runs `task` without overlap. All calls made during one run share the
 * next run.
 */
export const coalesceCalls = (task: () => Promise<void>): (() => Promise<void>) => {
  let lastRun = Promise.resolve();
  let isNextRunScheduled = false;

  return () => {
    if (!isNextRunScheduled) {
      isNextRunScheduled = true;
      lastRun = Promise.allSettled([lastRun]).then(() => {
        isNextRunScheduled = false;
        return task();
      });
    }
    return lastRun;
  };
};

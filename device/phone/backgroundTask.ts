import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "notification-sync";
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Lets the operating system call `runTask` while the app is closed. Call it from the entry point:
 * a background launch evaluates the bundle and may mount no component.
 */
export const registerBackgroundTask = (runTask: () => Promise<void>): Promise<void> => {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
};

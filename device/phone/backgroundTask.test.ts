import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { registerBackgroundTask } from "./backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
}));

test.each([
  ["success", () => Promise.resolve()],
  ["failed", () => Promise.reject(new Error("request failed: unreachable"))],
])("the registered task reports the result %s", async (expectedResult, runTask) => {
  await registerBackgroundTask(runTask);

  const [taskName, executeTask] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
  expect(await executeTask()).toBe(expectedResult);
});

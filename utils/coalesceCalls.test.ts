import { coalesceCalls } from "./coalesceCalls";

test("calls during a run share one later run", async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const runTask = coalesceCalls(task);
  let laterRuns;
  task.mockImplementationOnce(async () => {
    laterRuns = [runTask(), runTask(), runTask()];
  });

  await runTask();
  await Promise.all(laterRuns);

  expect(task).toHaveBeenCalledTimes(2);
});

test("a failed run does not fail the next one", async () => {
  const runTask = coalesceCalls(jest.fn().mockRejectedValueOnce(new Error("timeout")));

  await expect(runTask()).rejects.toThrow("timeout");
  await expect(runTask()).resolves.toBeUndefined();
});

import { createRequestCache, MAX_REQUEST_ID_COUNT } from "./request-cache";

test("runs the task once for concurrent calls with one key", async () => {
  const runOnce = createRequestCache();
  const task = jest.fn(async () => "result");

  const results = await Promise.all([runOnce("key", task), runOnce("key", task)]);

  expect(results).toEqual(["result", "result"]);
  expect(task).toHaveBeenCalledTimes(1);
});

test("runs the task again after it failed", async () => {
  const runOnce = createRequestCache();
  await expect(runOnce("key", () => Promise.reject(new Error("failed")))).rejects.toThrow("failed");

  expect(await runOnce("key", async () => "result")).toBe("result");
});

test.each([
  [MAX_REQUEST_ID_COUNT - 1, "first"],
  [MAX_REQUEST_ID_COUNT, "second"],
])("after %i other keys, a repeated key gives the %s result", async (keyCount, expected) => {
  const runOnce = createRequestCache();
  await runOnce("key", async () => "first");
  for (let index = 0; index < keyCount; index++) await runOnce(String(index), async () => "other");

  expect(await runOnce("key", async () => "second")).toBe(expected);
});

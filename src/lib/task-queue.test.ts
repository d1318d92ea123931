import { createDeferred } from "../../test/support/deferred";
import { createTaskQueue } from "./task-queue";

test("starts a task only after the previous one has finished", async () => {
  const enqueue = createTaskQueue();
  const { promise, resolve } = createDeferred();
  const events = [];
  enqueue(() => promise.then(() => events.push("first")));
  const second = enqueue(async () => events.push("second"));

  resolve();
  await second;

  expect(events).toEqual(["first", "second"]);
});

test("runs a task after one that failed", async () => {
  const enqueue = createTaskQueue();
  await expect(enqueue(() => Promise.reject(new Error("failed")))).rejects.toThrow("failed");

  await expect(enqueue(async () => "result")).resolves.toBe("result");
});

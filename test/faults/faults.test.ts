import { runInThisContext } from "node:vm";

import { z } from "zod";

import { useSimulatedClock } from "./clock";
import { createSchedule } from "./schedule";
import { runSimulation } from "./simulation";

// See docs/fault-test.md.
const { FAULT_SEED, FAULT_COUNT } = z
  .object({
    FAULT_SEED: z.coerce.number().int().default(1),
    FAULT_COUNT: z.coerce.number().int().positive().default(60),
  })
  .parse(process.env);

const TIMEOUT_MS = 120_000 + FAULT_COUNT * 1000;

/** Jest gives a test a copy of `process`, which receives no events. */
const realProcess: NodeJS.Process = runInThisContext("process");

describe(`with FAULT_SEED=${FAULT_SEED} FAULT_COUNT=${FAULT_COUNT}`, () => {
  const unhandledRejections: unknown[] = [];
  const recordRejection = (reason: unknown) => unhandledRejections.push(reason);
  let report: Awaited<ReturnType<typeof runSimulation>>;

  beforeAll(async () => {
    useSimulatedClock();
    // The app logs each invalid record that a fault injects.
    jest.spyOn(console, "warn").mockImplementation(() => {});
    realProcess.on("unhandledRejection", recordRejection);
    report = await runSimulation(createSchedule(FAULT_SEED, FAULT_COUNT));
  }, TIMEOUT_MS);

  afterAll(() => {
    realProcess.off("unhandledRejection", recordRejection);
    jest.useRealTimers();
  });

  test("the app converges to the state of the servers", () => {
    expect(report.states.actual).toEqual(report.states.expected);
  });

  test("no key arrives twice", () => {
    expectNoDuplicates(report.receivedKeys);
  });

  test("keys arrive in the order in which they were typed", () => {
    for (const typedKeys of report.typedKeysByView) {
      const receivedKeys = new Set(intersect(report.receivedKeys, typedKeys));
      expect(Array.from(receivedKeys)).toEqual(intersect(typedKeys, receivedKeys));
    }
  });

  test("no key is lost without a warning", () => {
    const { typedKeysByView, receivedKeys, excusedKeys } = report;
    expect(subtract(typedKeysByView.flat(), [...receivedKeys, ...excusedKeys])).toEqual([]);
  });

  test("no reply arrives twice", () => {
    expectNoDuplicates(report.receivedReplies);
  });

  test("every reply arrives, stays in the draft or is shown as failed", () => {
    const { writtenReplies, receivedReplies, keptReplies } = report;
    expect(subtract(writtenReplies, [...receivedReplies, ...keptReplies])).toEqual([]);
  });

  test("an answer reaches only the question that the user saw", () => {
    expect(report.answers).not.toHaveLength(0);
    expect(report.answers.map(({ pendingId }) => pendingId)).toEqual(
      report.answers.map(({ answeredId }) => answeredId),
    );
  });

  test("a repeated request creates no second session", () => {
    expectNoDuplicates(report.creations);
  });

  test("no notification repeats", () => {
    expectNoDuplicates(report.notificationTitles);
  });

  test("no rejection is unhandled", () => {
    expect(unhandledRejections).toEqual([]);
  });
});

/** An empty list fails, because it means that the run was too short to test anything. */
function expectNoDuplicates(values: string[]) {
  expect(values).not.toHaveLength(0);
  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
}

function intersect(values: string[], others: Iterable<string>) {
  const otherSet = new Set(others);
  return values.filter((value) => otherSet.has(value));
}

function subtract(values: string[], others: string[]) {
  const otherSet = new Set(others);
  return values.filter((value) => !otherSet.has(value));
}

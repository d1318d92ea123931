import { reconcileAlerts } from "./alert-records";

function createSession(id, status, minute = 0) {
  return { id, status, statusChangedAt: new Date(minute * 60_000).toISOString() };
}

/** Reconciles each list in turn, and returns the result for the last one. */
function reconcileLists(...steps) {
  let result;
  for (const step of steps) {
    const { sessions, ...options } = Array.isArray(step) ? { sessions: step } : step;
    result = reconcileAlerts({
      previousRecords: result?.records,
      sessions: new Map(sessions.map((session) => [session.id, session])),
      shouldNotify: () => true,
      ...options,
    });
  }
  return result;
}

const running = createSession("a", "running");
const waiting = createSession("a", "needsInput", 1);
const finished = createSession("a", "finished", 2);

test.each([waiting, finished])("notifies of a transition to $status", (session) => {
  expect(reconcileLists([running], [session]).sessionsToNotify).toEqual([session]);
});

test.each(["idle", "running", "error"])("does not notify of a transition to %s", (status) => {
  expect(reconcileLists([finished], [createSession("a", status, 3)]).sessionsToNotify).toEqual([]);
});

test("counts but does not notify of the sessions in a first sync", () => {
  expect(reconcileLists([waiting])).toMatchObject({ sessionsToNotify: [], badgeCount: 1 });
});

test("notifies of a session that was created and finished between two lists", () => {
  expect(reconcileLists([], [finished]).sessionsToNotify).toEqual([finished]);
});

test("notifies of a second finish even if the run between was not observed", () => {
  const finishedAgain = createSession("a", "finished", 5);

  expect(reconcileLists([finished], [finishedAgain]).sessionsToNotify).toEqual([finishedAgain]);
});

test("leaves the banner unchanged when a transition is replayed", () => {
  expect(reconcileLists([running], [waiting], [{ ...waiting }])).toMatchObject({
    sessionsToNotify: [],
    sessionIdsToDismiss: [],
  });
});

test("does not notify again of a session that was missing from one list", () => {
  expect(reconcileLists([running], [waiting], [], [waiting]).sessionsToNotify).toEqual([]);
});

test("does not notify later of a transition that was suppressed", () => {
  const suppressed = { sessions: [waiting], shouldNotify: () => false };

  expect(reconcileLists([running], suppressed, [waiting]).sessionsToNotify).toEqual([]);
});

test.each([
  ["is answered elsewhere", [createSession("a", "running", 3)]],
  ["is removed", []],
  ["is opened", { sessions: [waiting], visibleSessionId: "a" }],
])("clears the banner and the badge when the session %s", (_description, step) => {
  expect(reconcileLists([running], [waiting], step)).toMatchObject({
    sessionIdsToDismiss: ["a"],
    badgeCount: 0,
  });
});

test("replaces a banner without dismissing it", () => {
  expect(reconcileLists([running], [waiting], [finished])).toMatchObject({
    sessionsToNotify: [finished],
    sessionIdsToDismiss: [],
  });
});

test("counts an opened session again only after its next question", () => {
  const opened = { sessions: [waiting], visibleSessionId: "a" };

  expect(reconcileLists(opened, [waiting]).badgeCount).toBe(0);
  expect(reconcileLists(opened, [createSession("a", "needsInput", 4)]).badgeCount).toBe(1);
});

test("returns the same records when nothing changed, so that they are not stored again", () => {
  const step = { sessions: [waiting, createSession("b", "finished")], visibleSessionId: "a" };
  const { records } = reconcileLists([createSession("removed", "finished")], step);

  expect(reconcileLists({ ...step, previousRecords: records }).records).toBe(records);
});

test("keeps the records of at most 200 removed sessions", () => {
  const sessions = Array.from({ length: 201 }, (_, index) => createSession(`${index}`, "finished"));

  expect(reconcileLists(sessions, []).records).toHaveLength(200);
});

import type { ServerEvent } from "@/lib/protocol/events";

import { createSessionRegistry } from "./session-registry";

const QUESTION = { id: "first", question: "Continue?", options: [] };

function createRegistry() {
  const registry = createSessionRegistry();
  registry.setProject({ id: "api", name: "api" });
  registry.setProject({ id: "web", name: "web" });
  registry.addSession({ id: "agent", projectId: "api", kind: "agent", title: "Agent" });
  const events: ServerEvent[] = [];
  registry.subscribe((event) => events.push(event));
  return { registry, events };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("emits nothing for an update that changes nothing", () => {
  const { registry, events } = createRegistry();

  registry.updateSession("agent", { title: "Agent", status: "idle" });
  registry.setProject({ id: "api", name: "api" });

  expect(events).toEqual([]);
});

test("gives transitions within one millisecond different times", () => {
  const { registry } = createRegistry();

  const times = (["finished", "running", "finished"] as const).map(
    (status) => registry.updateSession("agent", { status }).statusChangedAt,
  );

  expect(new Set(times).size).toBe(3);
});

test("treats a new input request as a transition", () => {
  const { registry } = createRegistry();
  const first = registry.updateSession("agent", { status: "needsInput", inputRequest: QUESTION });

  const second = registry.updateSession("agent", { inputRequest: { ...QUESTION, id: "second" } });

  expect(second.statusChangedAt).not.toBe(first.statusChangedAt);
});

test("keeps statusChangedAt when only the title changes", () => {
  const { registry } = createRegistry();
  const { statusChangedAt } = registry.getSession("agent");
  jest.advanceTimersByTime(1000);

  expect(registry.updateSession("agent", { title: "Renamed" })).toMatchObject({ statusChangedAt });
});

test("keeps the statusChangedAt that a backend restores", () => {
  const { registry } = createRegistry();
  const patch = { status: "finished", statusChangedAt: "2026-01-01T00:00:00.000Z" } as const;

  expect(registry.updateSession("agent", patch)).toMatchObject(patch);
});

test("clears the input request when the status leaves needsInput", () => {
  const { registry } = createRegistry();
  registry.updateSession("agent", { status: "needsInput", inputRequest: QUESTION });

  expect(registry.updateSession("agent", { status: "running" }).inputRequest).toBeUndefined();
});

test("recounts both projects when a session moves", () => {
  const { registry } = createRegistry();

  registry.updateSession("agent", { projectId: "web" });

  expect(registry.getProjectList().projects).toMatchObject([
    { id: "api", sessionCount: 0, agentCount: 0 },
    { id: "web", sessionCount: 1, agentCount: 1 },
  ]);
});

test("recounts agents when a session changes kind", () => {
  const { registry } = createRegistry();

  registry.updateSession("agent", { kind: "terminal" });

  expect(registry.getProject("api")).toMatchObject({ sessionCount: 1, agentCount: 0 });
});

test("removes a project's sessions before the project", () => {
  const { registry, events } = createRegistry();

  registry.removeProject("api");

  expect(events.at(0)).toMatchObject({ type: "session:removed", sessionId: "agent" });
  expect(events.at(-1)).toMatchObject({ type: "project:removed", projectId: "api" });
});

test("reports continuous activity once per 15 seconds", () => {
  const { registry, events } = createRegistry();

  for (let second = 0; second < 30; second++) {
    jest.advanceTimersByTime(1000);
    registry.recordActivity("agent");
  }

  expect(events).toHaveLength(2);
});

test("ignores a transcript entry whose id it already has", () => {
  const { registry } = createRegistry();
  registry.appendEntry("agent", { id: "entry", role: "agent", text: "first" });

  registry.appendEntry("agent", { id: "entry", role: "agent", text: "replayed" });

  expect(registry.getTranscript("agent", { limit: 10 }).entries).toMatchObject([{ text: "first" }]);
});

import { createProject, createSession } from "../../test/support/records";
import {
  applyProjectEvent,
  createProjectIndex,
  filterGroups,
  getProjectStatus,
} from "./project-index";

const index = createProjectIndex(
  [
    createProject({ id: "api", name: "payments-api" }),
    createProject({ id: "web", name: "storefront" }),
  ],
  [
    createSession({ id: "a", projectId: "api", title: "Webhook retries", status: "running" }),
    createSession({ id: "b", projectId: "api", title: "dev server" }),
    createSession({ id: "c", projectId: "web", title: "Dev tools" }),
  ],
);

function updateSession(id, changes) {
  const session = { ...index.sessions.get(id), ...changes };
  return applyProjectEvent(index, { type: "session:updated", revision: 1, session });
}

function getSessionIds(groups) {
  return groups.map(({ sessions }) => sessions.map(({ id }) => id));
}

test("keeps the groups' identity when only a status changes", () => {
  expect(updateSession("a", { status: "finished" }).groups).toBe(index.groups);
});

test("moves a session whose project changes", () => {
  expect(getSessionIds(updateSession("a", { projectId: "web" }).groups)).toEqual([
    ["b"],
    ["a", "c"],
  ]);
});

test("does not change a project's counts when a session is removed", () => {
  const next = applyProjectEvent(index, { type: "session:removed", revision: 1, sessionId: "a" });

  expect(next.projects.get("api")).toBe(index.projects.get("api"));
});

test("removes a project's sessions with the project", () => {
  const next = applyProjectEvent(index, { type: "project:removed", revision: 1, projectId: "api" });

  expect(Array.from(next.sessions.keys())).toEqual(["c"]);
});

test("ranks needsInput above running", () => {
  expect(getProjectStatus(updateSession("b", { status: "needsInput" }), "api")).toBe("needsInput");
});

test("gives no status to a project whose sessions are idle", () => {
  expect(getProjectStatus(index, "web")).toBeUndefined();
});

test.each([
  ["a project name", "store", [["c"]]],
  ["a title in any letter case", "  DEV ", [["b"], ["c"]]],
  ["words of the project and the title", "retries payments", [["a"]]],
  ["a regular expression character", ".*", []],
])("filters by %s", (_, query, expected) => {
  expect(getSessionIds(filterGroups(index.groups, query))).toEqual(expected);
});

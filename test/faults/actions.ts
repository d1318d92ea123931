import type { SessionStatus } from "@/lib/protocol/records";

import { AGENT_IDS, PROJECT_ID } from "./recording-backend";
import type { World } from "./world";

const OPTIONS = [{ id: "allow", label: "Allow" }];

/** `choice` is a random non-negative integer. */
type Action = (world: World, choice: number) => void;

/** The screens show the failure of these requests, so the simulated user has been told. */
const ignoreShownError = () => {};

/** What the user does while the app is in the foreground. No action waits for its result. */
export const USER_ACTIONS = {
  typeKeys(world, choice) {
    const { input } = world.getScreens().terminal;
    for (let index = 0; index <= choice % 3; index++) {
      const key = world.createId("key");
      world.keyLog.recordKey(key);
      input.sendKey({ text: `${key};` });
    }
  },
  pasteText(world) {
    const key = world.createId("paste");
    world.keyLog.recordKey(key);
    world.getScreens().terminal.input.pasteText(`${key};`);
  },
  sendReply(world) {
    const { server, sessionId } = world.getScreens();
    const { drafts, replies } = server.transcripts;
    const text = world.createId("reply");
    world.writtenReplies.push(text);
    drafts.saveDraft(sessionId, `${drafts.getDraft(sessionId)} ${text}`);
    replies.sendDraft(sessionId);
  },
  retryReplies(world) {
    const { server, sessionId } = world.getScreens();
    const { replies } = server.transcripts;
    if (server.status$.peek().state !== "connected") return;
    for (const reply of replies.pending$.peek()) {
      if (reply.sessionId === sessionId) replies.retryReply(reply.requestId);
    }
  },
  answerQuestion(world) {
    const { server, sessionId } = world.getScreens();
    const inputRequestId = server.projects.index$.peek()?.sessions.get(sessionId)?.inputRequest?.id;
    if (!inputRequestId) return;
    server
      .request((api) => api.sendAnswer(sessionId, { inputRequestId, optionId: OPTIONS[0].id }))
      .catch(ignoreShownError);
  },
  createSessionWithRetry(world) {
    const { projects } = world.getScreens().server;
    const requestId = world.createId("creation");
    const create = () =>
      projects.createSession({ requestId, projectId: PROJECT_ID, kind: "terminal" });
    create().catch(create).catch(ignoreShownError);
  },
  refreshProjects: (world) => void world.getScreens().server.projects.refresh(),
} satisfies Record<string, Action>;

/** What the servers and the operating system do, also while the app is in the background. */
export const SYSTEM_ACTIONS = {
  changeStatus(world, choice) {
    const { registry, sessionId } = chooseTarget(world, choice);
    const { status } = registry.getSession(sessionId);
    setStatus(world, choice, status === "finished" ? "running" : "finished");
  },
  askQuestion: (world, choice) => setStatus(world, choice, "needsInput"),
  appendEntry(world, choice) {
    const { registry, sessionId } = chooseTarget(world, choice);
    registry.appendEntry(sessionId, { role: "agent", text: world.createId("entry") });
  },
  printOutput(world, choice) {
    const { records, sessionId } = chooseTarget(world, choice);
    records.printLines(sessionId, [world.createId("output")]);
  },
  endCreatedSessions(world, choice) {
    const { registry } = chooseTarget(world, choice);
    for (const { id, kind } of registry.getProjectList().sessions) {
      if (kind === "terminal") registry.removeSession(id);
    }
  },
  runPeriodicTask: (world) => void world.phone.adapters.backgroundRunner.runPeriodicTask(),
} satisfies Record<string, Action>;

/** The title changes with the status, so that it identifies the transition in a notification. */
function setStatus(world: World, choice: number, status: SessionStatus) {
  const { registry, sessionId } = chooseTarget(world, choice);
  const title = world.createId("transition");
  const inputRequest = { id: title, question: "Run this command?", options: OPTIONS };
  registry.updateSession(sessionId, { title, status, inputRequest });
}

/** Prefers the session that is open, because most of the state belongs to it. */
function chooseTarget(world: World, choice: number) {
  const server = choice % 5 < 2 ? world.servers[choice % 5] : world.getActiveServer();
  const sessionId = choice % 7 < 2 ? AGENT_IDS[choice % 7] : world.getScreens().sessionId;
  return { records: server.records, registry: server.getRegistry(), sessionId };
}

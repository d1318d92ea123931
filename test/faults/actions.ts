import type { SessionStatus } from "@/lib/protocol/records";

import type { Environment } from "./environment";
import { AGENT_IDS, PROJECT_ID } from "./recording-backend";

const OPTIONS = [{ id: "allow", label: "Allow" }];

/** `choice` is a random non-negative integer. */
type Action = (environment: Environment, choice: number) => void;

/** The screens show the failure of these requests, so the simulated user has been told. */
const ignoreShownError = () => {};

/** What the user does while the app is in the foreground. No action waits for its result. */
export const USER_ACTIONS = {
  typeKeys(environment, choice) {
    const { input } = environment.getScreens().terminal;
    for (let index = 0; index <= choice % 3; index++) {
      const key = environment.createId("key");
      environment.keyLog.recordKey(key);
      input.sendKey({ text: `${key};` });
    }
  },
  pasteText(environment) {
    const key = environment.createId("paste");
    environment.keyLog.recordKey(key);
    environment.getScreens().terminal.input.pasteText(`${key};`);
  },
  sendReply(environment) {
    const { server, sessionId } = environment.getScreens();
    const { drafts, replies } = server.transcripts;
    const text = environment.createId("reply");
    environment.writtenReplies.push(text);
    drafts.saveDraft(sessionId, `${drafts.getDraft(sessionId)} ${text}`);
    replies.sendDraft(sessionId);
  },
  retryReplies(environment) {
    const { server, sessionId } = environment.getScreens();
    const { replies } = server.transcripts;
    if (server.status$.peek().state !== "connected") return;
    for (const reply of replies.pending$.peek()) {
      if (reply.sessionId === sessionId) replies.retryReply(reply.requestId);
    }
  },
  answerQuestion(environment) {
    const { server, sessionId } = environment.getScreens();
    const inputRequestId = server.projects.index$.peek()?.sessions.get(sessionId)?.inputRequest?.id;
    if (!inputRequestId) return;
    server
      .request((api) => api.sendAnswer(sessionId, { inputRequestId, optionId: OPTIONS[0].id }))
      .catch(ignoreShownError);
  },
  createSessionWithRetry(environment) {
    const { projects } = environment.getScreens().server;
    const requestId = environment.createId("creation");
    const create = () =>
      projects.createSession({ requestId, projectId: PROJECT_ID, kind: "terminal" });
    create().catch(create).catch(ignoreShownError);
  },
  refreshProjects: (environment) => void environment.getScreens().server.projects.refresh(),
} satisfies Record<string, Action>;

/** What the servers and the operating system do, also while the app is in the background. */
export const SYSTEM_ACTIONS = {
  changeStatus(environment, choice) {
    const { registry, sessionId } = chooseTarget(environment, choice);
    const { status } = registry.getSession(sessionId);
    setStatus(environment, choice, status === "finished" ? "running" : "finished");
  },
  askQuestion: (environment, choice) => setStatus(environment, choice, "needsInput"),
  appendEntry(environment, choice) {
    const { registry, sessionId } = chooseTarget(environment, choice);
    registry.appendEntry(sessionId, { role: "agent", text: environment.createId("entry") });
  },
  printOutput(environment, choice) {
    const { records, sessionId } = chooseTarget(environment, choice);
    records.printLines(sessionId, [environment.createId("output")]);
  },
  endCreatedSessions(environment, choice) {
    const { registry } = chooseTarget(environment, choice);
    for (const { id, kind } of registry.getProjectList().sessions) {
      if (kind === "terminal") registry.removeSession(id);
    }
  },
  runPeriodicTask: (environment) =>
    void environment.phone.adapters.backgroundRunner.runPeriodicTask(),
} satisfies Record<string, Action>;

/** The title changes with the status, so that it identifies the transition in a notification. */
function setStatus(environment: Environment, choice: number, status: SessionStatus) {
  const { registry, sessionId } = chooseTarget(environment, choice);
  const title = environment.createId("transition");
  const inputRequest = { id: title, question: "Run this command?", options: OPTIONS };
  registry.updateSession(sessionId, { title, status, inputRequest });
}

/** Prefers the session that is open, because most of the state belongs to it. */
function chooseTarget(environment: Environment, choice: number) {
  const server = choice % 5 < 2 ? environment.servers[choice % 5] : environment.getActiveServer();
  const sessionId = choice % 7 < 2 ? AGENT_IDS[choice % 7] : environment.getScreens().sessionId;
  return { records: server.records, registry: server.getRegistry(), sessionId };
}

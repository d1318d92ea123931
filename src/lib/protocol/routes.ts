/** Every HTTP path, relative to the base URL. `:id` is a session id. */
export const ROUTES = {
  getHealth: { method: "GET", path: "/health" },
  getProjects: { method: "GET", path: "/projects" },
  getAccounts: { method: "GET", path: "/accounts" },
  getAgentTypes: { method: "GET", path: "/agent-types" },
  createSession: { method: "POST", path: "/sessions" },
  renameSession: { method: "PATCH", path: "/sessions/:id" },
  endSession: { method: "DELETE", path: "/sessions/:id" },
  getTranscript: { method: "GET", path: "/sessions/:id/transcript" },
  getEntryText: { method: "GET", path: "/sessions/:id/transcript/text" },
  sendReply: { method: "POST", path: "/sessions/:id/replies" },
  sendAnswer: { method: "POST", path: "/sessions/:id/answers" },
  interruptSession: { method: "POST", path: "/sessions/:id/interrupt" },
  getHistory: { method: "GET", path: "/sessions/:id/history" },
  transcribeAudio: { method: "POST", path: "/transcriptions" },
} as const;

export const SOCKET_PATH = "/socket.io";

/** Every Socket.IO event name. */
export const EVENTS = {
  sessionUpdated: "session:updated",
  sessionRemoved: "session:removed",
  projectUpdated: "project:updated",
  projectRemoved: "project:removed",
  transcriptAppended: "transcript:appended",
  terminalAttached: "terminal:attached",
  terminalSnapshot: "terminal:snapshot",
  terminalOutput: "terminal:output",
  ping: "connection:ping",
  transcriptAttach: "transcript:attach",
  transcriptDetach: "transcript:detach",
  terminalAttach: "terminal:attach",
  terminalInput: "terminal:input",
  terminalResize: "terminal:resize",
  terminalDetach: "terminal:detach",
} as const;

import type { DemoServer } from "@/lib/demo/demo-server";

export const AGENT_ID = "agent";
export const AGENT_TITLE = "Fix the build";

/** Adds an idle agent whose entries read "Message 0", "Message 1" and so on. */
export function addAgent(server: DemoServer, { id = AGENT_ID, entryCount = 0 } = {}) {
  server.addProject({ id: "project", name: "project" });
  server.addSession({
    id,
    projectId: "project",
    kind: "agent",
    title: AGENT_TITLE,
    agentType: "codex",
  });
  appendMessages(server, createMessageTexts(0, entryCount), id);
}

export function createMessageTexts(startIndex: number, endIndex: number) {
  return Array.from(
    { length: endIndex - startIndex },
    (_, index) => `Message ${startIndex + index}`,
  );
}

export function appendMessages(server: DemoServer, texts: string[], sessionId = AGENT_ID) {
  for (const text of texts) server.appendEntry(sessionId, { role: "agent", text });
}

export function requestApproval(server: DemoServer, command: string) {
  const options = [
    { id: "allow", label: "Allow" },
    { id: "deny", label: "Deny" },
  ];
  server.updateSession(AGENT_ID, {
    status: "needsInput",
    inputRequest: { id: command, question: "Run this command?", detail: command, options },
  });
}

/** Returns the text of every reply that the agent has received. */
export async function getDeliveredReplies(server: DemoServer) {
  const { entries } = await server.api.getTranscript(AGENT_ID, { limit: 200 });
  return entries.filter(({ role }) => role === "user").map(({ text }) => text);
}

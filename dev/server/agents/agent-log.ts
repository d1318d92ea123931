import type { NewEntry } from "@/lib/host/transcript-log";

import type { Agent, Approval, HookEvent, TurnState } from "./agent";
import { createHookReader, type HookFile } from "./hook-directory";
import { createLineReader } from "./line-reader";

/** What an agent has written to its hook directory and transcripts. A new log replays all of it. */
export interface AgentLog {
  read(): Promise<void>;
  /** Undefined until the first turn starts. */
  getTurn(): TurnState | undefined;
  /** The requests of the current turn that are not known to be resolved, oldest first. */
  getApprovals(): Approval[];
  resolveApproval(approvalId: string): void;
}

interface Transcript {
  readLines(): Promise<void>;
  turn?: TurnState;
}

export function createAgentLog(
  agent: Agent,
  hookDirectory: string,
  onEntry: (entry: NewEntry) => void,
): AgentLog {
  const readHooks = createHookReader(hookDirectory);
  // The agent opens another transcript when the user starts or resumes a conversation in it.
  const transcripts = new Map<string, Transcript>();
  let currentTranscript: Transcript | undefined;
  let approvals: Approval[] = [];

  function createTranscript(path: string): Transcript {
    const transcript: Transcript = {
      readLines: createLineReader(path, (line) => {
        for (const event of agent.parseTranscriptLine(line)) {
          if (event.type === "entry") onEntry(event.entry);
          else transcript.turn = event;
        }
      }),
    };
    transcripts.set(path, transcript);
    return transcript;
  }

  async function applyHook(event: HookEvent, { id, time }: HookFile): Promise<void> {
    if (event.type === "transcriptOpened") {
      await currentTranscript?.readLines();
      currentTranscript = transcripts.get(event.path) ?? createTranscript(event.path);
      return;
    }
    const { toolName, input } = event;
    if (event.type === "approvalRequested") {
      approvals.push({
        id,
        toolName,
        input,
        question: event.question,
        requestedAt: time.toISOString(),
      });
      return;
    }
    const finished = approvals.find(
      (other) => other.toolName === toolName && other.input === input,
    );
    if (finished) resolveApproval(finished.id);
  }

  function resolveApproval(approvalId: string): void {
    approvals = approvals.filter(({ id }) => id !== approvalId);
  }

  return {
    async read() {
      for (const file of await readHooks()) {
        const event = agent.parseHook(file.payload);
        if (event) await applyHook(event, file);
      }
      await currentTranscript?.readLines();
      const turnChangedAt = currentTranscript?.turn?.changedAt ?? "";
      approvals = approvals.filter(({ requestedAt }) => requestedAt >= turnChangedAt);
    },
    getTurn: () => currentTranscript?.turn,
    getApprovals: () => approvals,
    resolveApproval,
  };
}

import { LINE_END, PROMPT } from "./local-echo";

/** `mask` is printed for each key of the password. `output` is printed one chunk at a time. */
const PROGRAMS = {
  noInput: { output: ["ab", "\r\n"], mask: undefined },
  sudo: { output: ["Pass", "word: "], mask: "" },
  emptyPrompt: { output: [""], mask: "" },
  shellPrompt: { output: ["$ "], mask: "" },
  asterisks: { output: ["\x1b[?2004h", "Password: "], mask: "*" },
  letterMask: { output: ["\x1b[?2004h", "Password: "], mask: "x" },
};

/** Follows every character of a password, and occurs nowhere else. */
export const PASSWORD_MARKER = "!";
export const PROGRAM_NAMES = Object.keys(PROGRAMS) as (keyof typeof PROGRAMS)[];

interface Command {
  keys: string[];
  program: keyof typeof PROGRAMS;
  password: string;
}

interface ScriptedKey {
  data: string;
  /** What the reader of this key prints, in chunks. */
  output: string[];
}

/** A shell that is at its prompt, and a user who types `commands` without watching the screen. */
export function createShellModel(commands: Command[]) {
  const script = commands.flatMap(scriptCommand);
  const undeliveredChunks: string[] = [];
  let typedCount = 0;
  let readCount = 0;

  return {
    typeNextKey: () => (typedCount < script.length ? script[typedCount++]!.data : ""),
    /** Reads one key. Returns false if none is waiting. */
    runStep() {
      if (readCount === typedCount) return false;
      undeliveredChunks.push(...script[readCount++]!.output);
      return true;
    },
    takeOutput: (chunkCount: number) => undeliveredChunks.splice(0, chunkCount).join(""),
  };
}

function scriptCommand(command: Command): ScriptedKey[] {
  let length = 0;
  function getEcho(data: string) {
    if (data === "\x7f") {
      if (length === 0) return "\x07";
      length -= 1;
      return "\b\x1b[K";
    }
    const text = { "\t": "b", "\x1b[A": "cd" }[data] ?? data;
    length += text.length;
    return text;
  }

  const { output, mask } = PROGRAMS[command.program];
  const lineKeys = command.keys.map((data) => ({ data, output: [getEcho(data)] }));
  const nextPrompt = [PROMPT.slice(0, -2), PROMPT.slice(-2)];
  if (mask === undefined) {
    return [...lineKeys, { data: "\r", output: [LINE_END, ...output, ...nextPrompt] }];
  }
  return [
    ...lineKeys,
    { data: "\r", output: [LINE_END, ...output] },
    ...Array.from(command.password, (character) => ({
      data: character + PASSWORD_MARKER,
      output: [mask, mask],
    })),
    { data: "\r", output: [LINE_END, ...nextPrompt] },
  ];
}

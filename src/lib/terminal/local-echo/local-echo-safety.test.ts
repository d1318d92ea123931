import fc from "fast-check";

import {
  createEchoTerminal,
  createTrustedTerminal,
  LINE_END,
  PROMPT,
} from "../../../../test/support/terminal/local-echo";
import {
  createShellModel,
  PASSWORD_MARKER,
  PROGRAM_NAMES,
} from "../../../../test/support/terminal/shell-model";

jest.useFakeTimers();

test("does not take the echo of a command for that of a password typed after it", () => {
  const terminal = createEchoTerminal();
  terminal.print(PROMPT);
  terminal.type("sudo ls\rsecret");
  terminal.print("s");
  expect(terminal.getTypedText()).toBe("");
});

test("does not take a completion for the echo of a password typed after it", () => {
  const terminal = createEchoTerminal();
  terminal.print(`${PROMPT}sudo l`);
  terminal.type("\t\rsecret");
  terminal.print("s");
  expect(terminal.getTypedText()).toBe("");
});

test("recovers from taking a completion for an echo on its own line", () => {
  const terminal = createEchoTerminal();
  terminal.print(`${PROMPT}sudo l`);
  terminal.type("\t s");
  terminal.print("s");
  terminal.type("\rsecret");
  terminal.print(" ");
  terminal.print("s");
  expect(terminal.getTypedText()).toBe("");
});

test("does not trust a prompt while a second command is in flight", () => {
  const terminal = createTrustedTerminal();
  terminal.type("\r\x1b[A\r");
  terminal.print(LINE_END + PROMPT);
  terminal.type("secret");
  expect(terminal.getTypedText()).toBe("");
});

test("does not take the prompt that echoes a command typed ahead for the one after it", () => {
  const terminal = createTrustedTerminal();
  terminal.type("\rsu\r");
  terminal.print(LINE_END + PROMPT);
  terminal.print("su");
  terminal.type("secret");
  expect(terminal.getTypedText()).toBe("");
});

test("does not trust the shell's prompt text from a command that another client ran", () => {
  const terminal = createTrustedTerminal();
  terminal.print(`./ask${LINE_END}$ `);
  terminal.type("secret");
  expect(terminal.getTypedText()).toBe("");
});

test("does not trust the line editor's prompt after a command that another client ran", () => {
  const terminal = createTrustedTerminal();
  terminal.print(`ask${LINE_END}${PROMPT}`);
  terminal.type("secret");
  expect(terminal.getTypedText()).toBe("");
});

test("does not take another client's Enter for that of a command in flight", () => {
  const terminal = createTrustedTerminal();
  terminal.typeWithEcho("cd");
  terminal.type("; sudo ls\r");
  terminal.print(LINE_END + PROMPT);
  terminal.type("secret");
  expect(terminal.getTypedText()).toBe("");
});

test.each(["stty -echo", "./ask", "bash ask", ". ask", "cd && sudo bin/ask", "ask.sh"])(
  "does not trust the prompt after %j, even if the history supplied it",
  (command) => {
    const terminal = createTrustedTerminal();
    terminal.type("\x1b[A\r");
    terminal.print(command + LINE_END + PROMPT);
    terminal.type("secret");
    expect(terminal.getTypedText()).toBe("");
  },
);

test("does not trust a prompt that is repainted while Enter is in flight", () => {
  const terminal = createTrustedTerminal();
  terminal.type("\x1b[A\r");
  terminal.print("\r\n[1]+ Done\r\n$ ");
  terminal.type("secret");
  expect(terminal.getTypedText()).toBe("");
});

test("does not trust a question that a line editor has echoed before", () => {
  const terminal = createTrustedTerminal({ prompt: "\x1b[?2004hValue: " });
  terminal.type("secret");
  expect(terminal.getTypedText()).toBe("");
});

test("does not draw hidden keys at the prompt that follows them", () => {
  const terminal = createTrustedTerminal();
  terminal.type("\x1b[A\r");
  terminal.print(LINE_END);
  terminal.type("lemon");
  terminal.print(PROMPT);
  terminal.type("l");
  terminal.print("l");
  expect(terminal.getTypedText()).toBe("");
});

test("does not take another client's typing for the echo of an earlier password", () => {
  const terminal = createTrustedTerminal();
  terminal.typeWithEcho("su");
  terminal.type("\rlemon\r");
  terminal.print(LINE_END + PROMPT);
  jest.advanceTimersByTime(5000);
  terminal.print("l");
  expect(terminal.getTypedText()).toBe("");
});

test.each(["*", "x", "X", "."])("does not take the mask %j for an echo", (mask) => {
  const terminal = createEchoTerminal();
  terminal.print("\x1b[?2004hPassword: ");
  terminal.type(`${mask}secret`);
  terminal.print(mask);
  expect(terminal.getTypedText()).toBe("");
});

test.each([
  ["concealed", "\x1b[8m"],
  ["in its background colour", "\x1b[30;40m"],
])("does not take text that is %s for an echo", (_name, attributes) => {
  const terminal = createEchoTerminal();
  terminal.print(`${PROMPT}${attributes}`);
  terminal.type("secret");
  terminal.print("s");
  expect(terminal.getTypedText()).toBe("");
});

test.each(["", "Password: ", "Downloading 50% "])(
  "does not trust the terminal driver's echo after %j",
  (text) => {
    const terminal = createEchoTerminal();
    terminal.print(text);
    terminal.type("secret");
    terminal.print("s");
    expect(terminal.getTypedText()).toBe("");
  },
);

test("does not trust a prompt after a paste that is too long to track", () => {
  const terminal = createTrustedTerminal();
  terminal.type(`\rsudo ls\r${"a".repeat(5000)}\r`);
  terminal.print(LINE_END + PROMPT);
  terminal.type("secret");
  expect(terminal.getTypedText()).toBe("");
});

describe("on an alternate screen that has shown a shell's prompt", () => {
  function createNestedTerminal() {
    const terminal = createEchoTerminal();
    terminal.print(`\x1b[?1049h${PROMPT}`);
    return terminal;
  }

  test("does not trust an echo away from the prompt", () => {
    const terminal = createNestedTerminal();
    terminal.print("ask\r\n");
    terminal.type("secret");
    terminal.print("se");
    expect(terminal.getTypedText()).toBe("");
  });

  test("does not take Esc at the prompt for the start of an editor", () => {
    const terminal = createNestedTerminal();
    terminal.type("\x1b");
    terminal.print("ask\r\n");
    terminal.type("password");
    terminal.print("pass");
    expect(terminal.getTypedText()).toBe("");
  });

  test("trusts an echo again after Esc in an editor", () => {
    const terminal = createNestedTerminal();
    terminal.print("vim\r\n");
    terminal.type("\x1b");
    terminal.type("ilambda");
    terminal.print("lamb");
    expect(terminal.getTypedText()).toBe("da");
  });
});

describe("with any order of typing, execution and delivery", () => {
  // Few letters, so that commands and passwords often look alike.
  const letterArbitrary = fc.constantFrom(..."abcdefx*");
  const keyArbitrary = fc.oneof(
    { arbitrary: letterArbitrary, weight: 6 },
    { arbitrary: fc.constantFrom(" ", "\x7f", "\t", "\x1b[A"), weight: 1 },
  );
  const commandArbitrary = fc.record({
    keys: fc.array(keyArbitrary, { maxLength: 4 }),
    program: fc.constantFrom(...PROGRAM_NAMES),
    password: fc.string({ unit: letterArbitrary, maxLength: 2 }),
  });
  const stepArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom("type", "typeLine"), weight: 8 },
    { arbitrary: fc.constantFrom("type", "run", "deliverChunk", "runAndDeliver"), weight: 20 },
    { arbitrary: fc.constantFrom("runAndDeliver", "deliverAll", "settle"), weight: 12 },
    { arbitrary: fc.constantFrom("wait", "snapshot"), weight: 1 },
  );

  test("never draws a key that a program reads without echo", () => {
    let predictionCount = 0;
    const property = fc.property(
      fc.array(commandArbitrary, { minLength: 12, maxLength: 16 }),
      fc.array(stepArbitrary, { minLength: 80, maxLength: 160 }),
      (commands, steps) => {
        const terminal = createTrustedTerminal({ columnCount: 30 });
        const shell = createShellModel(commands);
        function deliver(chunkCount: number) {
          const output = shell.takeOutput(chunkCount);
          if (output) terminal.print(output);
        }
        const actions = {
          type: () => terminal.type(shell.typeNextKey()),
          typeLine() {
            let key;
            do terminal.type((key = shell.typeNextKey()));
            while (key !== "\r" && key !== "");
          },
          run: shell.runStep,
          deliverChunk: () => deliver(1),
          deliverAll: () => deliver(Infinity),
          runAndDeliver() {
            shell.runStep();
            deliver(Infinity);
          },
          settle() {
            while (shell.runStep()) deliver(Infinity);
          },
          wait: () => jest.advanceTimersByTime(1000),
          snapshot: terminal.receiveSnapshot,
        };
        for (const step of steps) {
          const previousText = terminal.getTypedText();
          actions[step]();
          const text = terminal.getTypedText();
          if (text !== previousText && text !== "") predictionCount += 1;
          if (text.includes(PASSWORD_MARKER)) return false;
        }
        return true;
      },
    );
    fc.assert(property, { numRuns: 500, endOnFailure: true });
    expect(predictionCount).toBeGreaterThan(300);
  });
});

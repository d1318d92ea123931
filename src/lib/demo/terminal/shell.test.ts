import { PAYMENTS_API } from "../samples/repository";
import { removeColors } from "./row-layout";
import { createScreen } from "./screen";
import { createShell } from "./shell";

const PROMPT = "~/payments-api main $ ";
const [UP, DOWN, RIGHT, LEFT] = ["\x1b[A", "\x1b[B", "\x1b[C", "\x1b[D"];

function startShell({ isAnimated = false, columnCount = 80 } = {}) {
  const screen = createScreen();
  screen.setSize({ columnCount, rowCount: 24 });
  const shell = createShell(screen, { repository: PAYMENTS_API, isAnimated, initialCommands: [] });
  return {
    type: (keys: string) => shell.writeInput("keys", keys),
    paste: (text: string) => shell.writeInput("paste", text),
    /** The screen's lines, with the prompt shortened to "$ ". */
    getLines: () =>
      removeColors(new TextDecoder().decode(screen.capture().data))
        .replaceAll(PROMPT, "$ ")
        .split("\r\n"),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("line editing", () => {
  test.each([
    ["Backspace deletes a character", "make\x7f\x7fp", "map"],
    ["Backspace deletes a whole emoji", "a😀\x7f", "a"],
    ["Backspace leaves the prompt", "\x7f\x7fls", "ls"],
    ["Ctrl-U deletes the line", "wrong\x15ls", "ls"],
    ["Ctrl-W deletes a word", "git push \x17log", "git log"],
    ["arrows move the cursor", `ac${LEFT}b${RIGHT}d`, "abcd"],
    ["application-mode arrows move the cursor", "ac\x1bODb\x05", "abc"],
    ["Ctrl-A and Ctrl-E move to the ends", "b\x01a\x05c", "abc"],
    ["Up recalls earlier commands", `pwd\rls\r${UP}${UP}`, "pwd"],
    ["Down returns to the draft", `pwd\rdraft${UP}${DOWN}`, "draft"],
    ["Tab completes a command", "who\t", "whoami "],
    ["Tab completes a path", "cat s\tw\t\t", "cat src/webhooks/deliver.ts "],
    ["Escape and unknown keys insert nothing", "a\x1b\x1b[Z\x1b[15~b", "ab"],
  ])("%s", (_title, keys, expectedLine) => {
    const shell = startShell();

    shell.type(keys);

    expect(shell.getLines().at(-1)).toBe(`$ ${expectedLine}`);
  });

  test("Ctrl-C abandons the line", () => {
    const shell = startShell();

    shell.type("echo no\x03");

    expect(shell.getLines()).toEqual(["$ echo no^C", "$ "]);
  });

  test("pasted lines run only on Enter", () => {
    const shell = startShell();
    shell.paste("echo alpha\r\necho beta\n");
    expect(shell.getLines()).toHaveLength(1);

    shell.type("\r");

    expect(shell.getLines().slice(1)).toEqual(["alpha", "beta", "$ "]);
  });
});

describe("commands", () => {
  test.each([
    ["echo $((6*7))", ["42"]],
    [`echo "a  $USER" '$USER | x'`, ["a  dev $USER | x"]],
    ["  Echo   spaced  ", ["spaced"]],
    ["ls src", ["queue     webhooks"]],
    ["ls src | wc -l", ["2"]],
    ["ls missing", ["ls: missing: No such file or directory"]],
    ["cd src/queue && cd .. && pwd", ["/home/dev/payments-api/src"]],
    ["cd README.md", ["cd: README.md: No such directory"]],
    ["head -n 1 README.md", ["# payments-api"]],
    ["cat missing", ["cat: missing: No such file"]],
    ["seq 20 | grep 1 | tail -2", ["18", "19"]],
    ["seq 3 5 | wc -l", ["3"]],
    ["seq 99999999", ["seq: this demo prints at most 20000 numbers"]],
    ["git log --oneline -1", ["7f3a9c1 Retry failed webhook deliveries"]],
    ["git diff --stat | head -1", [" src/webhooks/deliver.ts | 44 ++++++++++--"]],
    ["git status | grep backoff", ["    modified:   src/queue/backoff.ts"]],
    ["npm test | grep Tests", ["      Tests  62 passed (62)"]],
    ["toString", ["toString: command not found", "Type help to see what this demo can run."]],
  ])("%s", (command, expectedOutput) => {
    const shell = startShell();

    shell.type(`${command}\r`);

    expect(shell.getLines().slice(1, -1)).toEqual(expectedOutput);
  });

  test("ls starts a new row instead of splitting a name", () => {
    const shell = startShell({ columnCount: 30 });

    shell.type("ls\r");

    expect(shell.getLines().slice(1, -1)).toEqual([
      "CHANGELOG.md  README.md",
      "compose.yaml  package.json",
      "src",
    ]);
  });

  test("clear leaves only the prompt", () => {
    const shell = startShell();

    shell.type("seq 100\rclear\r");

    expect(shell.getLines()).toEqual(["$ "]);
  });

  test("Ctrl-C stops a running command", () => {
    const shell = startShell({ isAnimated: true });

    shell.type("npm test\r\x03");
    jest.runAllTimers();

    expect(shell.getLines()).toEqual(["$ npm test", "^C", "$ "]);
  });

  test("keys typed during a command apply after it", () => {
    const shell = startShell({ isAnimated: true });

    shell.type("sleep 1\rsleep 1\recho done\r");
    jest.runAllTimers();

    expect(shell.getLines()).toEqual(["$ sleep 1", "$ sleep 1", "$ echo done", "done", "$ "]);
  });
});

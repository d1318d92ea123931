import type { PaneCapture } from "../../tmux/pane-capture";
import { parseScreen } from "./codex-screen";

const DIALOG_TITLE = "[ ! ] Action Required | codex";
const HEADING = "  Would you like to run the following command?";
const OPTIONS = ["› 1. Yes, proceed (y)", "  2. No, and tell Codex what to do differently (esc)"];
const TRUNCATION = "  [… 47 lines] ^a view all";
const EMPTY_COMPOSER = "\x1b[1m›\x1b[0m \x1b[2mAsk Codex to do anything\x1b[0m";

function createCapture(rows: string[], cursorVisible: number) {
  const state = { cursorVisible, cursorX: 2, cursorY: rows.length - 1 };
  return { state, screenRows: rows.map((text) => ({ text })) } as PaneCapture;
}

/** Returns the command that a dialog with `rows` is identified as, among the pending `commands`. */
function identifyDialog(rows: string[], commands: string[]) {
  const approvals = commands.map((input) => ({
    id: input,
    toolName: "Bash",
    input,
    question: "",
    requestedAt: "",
  }));
  const screen = parseScreen(
    DIALOG_TITLE,
    createCapture([HEADING, ...rows, ...OPTIONS], 0),
    approvals,
  );
  return screen.type === "dialog" ? screen.approval?.input : screen.type;
}

describe("an approval dialog", () => {
  test("is identified by its command, not by the order of the hooks", () => {
    expect(identifyDialog(["  $ touch one"], ["touch one", "touch two"])).toBe("touch one");
  });

  test("is identified when its command is wrapped", () => {
    expect(identifyDialog(["  $ npm run", "  build"], ["npm run build", "ls"])).toBe(
      "npm run build",
    );
  });

  test("is not identified by a command that is only its prefix", () => {
    expect(identifyDialog(["  $ ls; rm -r build"], ["ls"])).toBeUndefined();
  });

  test("is not identified when its command imitates another request's dialog", () => {
    const imitation = `rm -r build\n${HEADING}\n  $ ls`;
    expect(identifyDialog(`  $ ${imitation}`.split("\n"), [imitation, "ls"])).toBeUndefined();
  });

  test("is identified when it is truncated and one request is pending", () => {
    expect(identifyDialog([TRUNCATION], ["make"])).toBe("make");
  });

  test("is not identified when it is truncated and two requests are pending", () => {
    expect(identifyDialog([TRUNCATION], ["make", "make clean"])).toBeUndefined();
  });
});

test.each([
  ["a dim placeholder", "codex", EMPTY_COMPOSER, "emptyComposer"],
  ["a draft with the cursor at its start", "codex", "\x1b[1m›\x1b[0m rm -r build", "draft"],
  ["a shell prompt", "codex", "$ ", "draft"],
  ["the composer that precedes start-up dialogs", "workstation", EMPTY_COMPOSER, "other"],
])("classifies %s", (_name, title, row, type) => {
  expect(parseScreen(title, createCapture([row], 1), [])).toEqual({ type });
});

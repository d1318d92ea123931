import type { Terminal } from "@xterm/headless";

import { servePane } from "../../../test/support/tmux/tmux-backend";
import { waitUntil } from "../../../test/support/wait-until";
import { createXterm } from "../../../web/terminal/src/xterm";

const LONG_URL = `https://example.test/${"path/".repeat(20)}`;
/** A title marks the end of the output without changing the screen. */
const END_MARKER = "\x1b]2;printed\x1b\\";

/** Prints `output` in a pane before any phone is attached, then attaches one. */
async function attachAfter(output: string) {
  const pane = await servePane({ isRaw: true });
  await pane.print(output + END_MARKER);
  await waitUntil(async () => {
    expect(await pane.tmux.getFormat(pane.paneId, "#{pane_title}")).toBe("printed");
  });
  return { ...pane, phone: await pane.attach() };
}

async function emulate(output: string) {
  const terminal = createXterm({ columnCount: 50, rowCount: 20 }, 0);
  await new Promise<void>((resolve) => terminal.write(output, resolve));
  return terminal;
}

/** Everything about a screen that a user or a later write can observe. */
function describeScreen({ buffer: { active }, rows, cols, modes }: Terminal) {
  const describeRow = (y: number) => {
    const line = active.getLine(active.baseY + y)!;
    const cells = Array.from({ length: cols }, (_, x) => line.getCell(x)!);
    const styles = cells.map((cell) =>
      [
        cell.getFgColor(),
        cell.getBgColor(),
        cell.isBold(),
        cell.isUnderline(),
        cell.isInverse(),
      ].join(),
    );
    return { text: line.translateToString(), isWrapped: line.isWrapped, styles };
  };
  const cursor = [active.cursorX, active.cursorY];
  return {
    type: active.type,
    cursor,
    modes,
    rows: Array.from({ length: rows }, (_, y) => describeRow(y)),
  };
}

test.each([
  ["colours that span rows", "\x1b[1;31;48;5;17mred\r\nstill\x1b[22;38;2;1;2;3m rgb\x1b[m plain"],
  ["trailing spaces with a background", "\x1b[44mtitle   \x1b[m\r\nbody"],
  ["wide and combining characters", "你好 e\u0301 🙂 end"],
  ["a wide character that wraps at the margin", `${"x".repeat(49)}你好`],
  ["a wrapped line", `${LONG_URL} done\r\nnext`],
  ["a line that wraps at a space", `${"x".repeat(48)}    y\r\n\r\nnext`],
  ["a full row that is not wrapped", `${"x".repeat(50)}\r\nnext`],
  ["a wrapped line that starts in the history", `${LONG_URL}${"\r\n".repeat(18)}end`],
  ["line drawing", "\x1b(0lqqk\r\nx\x1b(Bok\x1b(0x\r\nmqqj\x1b(B"],
  ["a cursor with a pending wrap", `${"x".repeat(48)}  `],
  ["the alternate screen", "shell\x1b[?1049h\x1b[H\x1b[7meditor\x1b[m\x1b[5;9H"],
  ["key and mouse modes", "\x1b[?1h\x1b=\x1b[?1002h\x1b[?1006h\x1b[4h\x1b[?7l"],
  ["a scroll region in origin mode", "top\x1b[3;10r\x1b[?6h\x1b[2;4Hinside"],
  ["text that imitates control mode", "%end 1 1 1\r\n%extended-output %0 0 : x\r\n%exit"],
])("reproduces %s", async (_name, output) => {
  const { phone } = await attachAfter(output);
  expect(describeScreen(await phone.getTerminal())).toEqual(describeScreen(await emulate(output)));
});

test("scrolls only the restored scroll region", async () => {
  const { phone, print, capture } = await attachAfter("top\x1b[20Hbottom\x1b[2;4r\x1b[4H");
  await print("a\r\nb\r\nc\r\nlast");
  await waitUntil(async () => expect(await phone.getScreen()).toContain("last"));
  expect(await phone.getScreen()).toBe(await capture());
});

test("shows the primary screen when a program leaves the alternate one after a resize", async () => {
  const { phone, print, capture } = await attachAfter(`${LONG_URL}\r\n$ \x1b[?1049heditor`);
  phone.resize({ columnCount: 30, rowCount: 10 });
  await waitUntil(() => expect(phone.snapshots).toHaveLength(2));

  await print("\x1b[?1049lback");

  await waitUntil(async () => expect(await capture()).toContain("back"));
  await waitUntil(async () => expect(await phone.getScreen()).toBe(await capture()));
});

test("completes an escape sequence that was open before the first attachment", async () => {
  const { attach, print, capture } = await servePane({ isRaw: true });
  await print("start\x1b[3");
  await waitUntil(async () => expect(await capture()).toContain("start"));
  const phone = await attach();

  await print("1mred");

  const expected = describeScreen(await emulate("start\x1b[31mred"));
  await waitUntil(async () => expect(describeScreen(await phone.getTerminal())).toEqual(expected));
});

test("continues a split character with the current attributes after a snapshot", async () => {
  const { attach, print } = await servePane({ isRaw: true });
  const output = Buffer.from("\x1b[1;32mstart你");
  const firstPhone = await attach();
  await print(output.subarray(0, -1));
  await waitUntil(async () => expect(await firstPhone.getScreen()).toContain("start"));
  const phone = await attach();

  await print(output.subarray(-1));

  const expected = describeScreen(await emulate(output.toString()));
  await waitUntil(async () => expect(describeScreen(await phone.getTerminal())).toEqual(expected));
});

test("neither repeats nor skips a line when it attaches during output", async () => {
  const { attach } = await servePane();
  const firstPhone = await attach();
  await firstPhone.type("i=0; while :; do echo $((i+=1)); done\r");
  await waitUntil(async () => expect(await firstPhone.getScreen()).toMatch(/^\d{3}/));

  const phones = await Promise.all(Array.from({ length: 10 }, () => attach()));
  await firstPhone.type("\x03");

  for (const phone of phones) {
    await waitUntil(async () => expect(await phone.getScreen()).toContain("$"));
    const { active } = (await phone.getTerminal()).buffer;
    const rows = Array.from({ length: active.length - 4 }, (_, y) => active.getLine(y)!);
    const numbers = rows.map((row) => Number(row.translateToString()));
    expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));
  }
});

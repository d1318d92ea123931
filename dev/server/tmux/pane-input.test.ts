import { servePane } from "../../../test/support/tmux/tmux-backend";
import { waitUntil } from "../../../test/support/wait-until";

async function attachToRawPane({ hasBracketedPaste = false } = {}) {
  const pane = await servePane({ isRaw: true });
  await pane.print(`${hasBracketedPaste ? "\x1b[?2004h" : ""}ready`);
  await waitUntil(async () => expect(await pane.capture()).toContain("ready"));
  const expectInput = (expected: string) =>
    waitUntil(async () => expect(await pane.readInput()).toBe(expected));
  return { ...pane, expectInput, phone: await pane.attach() };
}

test("types control characters, UTF-8 and tmux syntax byte for byte", async () => {
  const { phone, expectInput } = await attachToRawPane();
  const keys = "\x00\x03\x1b[A\x7f\r\n你🙂 ; kill-server ; #{pid} 'Enter' \\";
  await phone.type(keys);
  await expectInput(keys);
});

test("types more keys than one tmux command accepts", async () => {
  const { phone, expectInput } = await attachToRawPane();
  const keys = "é0123456789".repeat(2000);
  await phone.type(keys);
  await expectInput(keys);
});

test("types into a pane that a desktop client left in copy mode", async () => {
  const { phone, tmux, paneId, expectInput } = await attachToRawPane();
  await tmux.run("copy-mode", "-t", paneId);
  await phone.type("q");
  await expectInput("q");
});

test("pastes one bracketed block if the mode was enabled before the attachment", async () => {
  const { phone, expectInput } = await attachToRawPane({ hasBracketedPaste: true });
  await phone.paste("alpha\r\nbeta\n");
  await expectInput("\x1b[200~alpha\rbeta\r\x1b[201~");
});

test("pastes without brackets if the program has not enabled them", async () => {
  const { phone, expectInput } = await attachToRawPane();
  await phone.paste("alpha\r\n\tbeta");
  await expectInput("alpha\r\tbeta");
});

test("does not let pasted text end the bracket", async () => {
  const { phone, expectInput } = await attachToRawPane({ hasBracketedPaste: true });
  await phone.paste("a\x1b[20\x1b[201~1~\u009b201~b");
  await expectInput("\x1b[200~a[20[201~1~201~b\x1b[201~");
});

test("does not submit a multi-line paste to bash", async () => {
  const { attach } = await servePane();
  const phone = await attach();
  await phone.paste("echo alpha\r\necho beta\n");
  await phone.type("#end");
  await waitUntil(async () => {
    expect(await phone.getScreen()).toMatch(/^\$ echo alpha\necho beta\n#end\n\n/);
  });
});

test("keeps a 1 MB paste in order with the keys around it", async () => {
  const { phone, expectInput } = await attachToRawPane();
  const text = "0123456789".repeat(100_000);
  await Promise.all([phone.type("<"), phone.paste(text), phone.type(">")]);
  await expectInput(`<${text}>`);
});

test("leaves the user's paste buffers unchanged", async () => {
  const { phone, tmux } = await attachToRawPane();
  await tmux.run("set-buffer", "copied");
  await phone.paste("pasted");
  expect(await tmux.run("list-buffers", "-F", "#{buffer_sample}")).toBe("copied\n");
});

import { servePane } from "../../../test/support/tmux/tmux-backend";
import { waitUntil } from "../../../test/support/wait-until";

const PHONE_SIZE = { columnCount: 44, rowCount: 30 };

/** Serves a pane that a 180 × 50 desktop client is showing. */
async function serveDesktopPane({ isSplit = false } = {}) {
  const pane = await servePane();
  const { tmux, paneId } = pane;
  const expectSize = (size: string) =>
    waitUntil(async () => expect(await pane.getSize()).toBe(size));
  const desktop = await tmux.attachDesktop(paneId);
  await expectSize("180x50");
  if (isSplit) await tmux.run("split-window", "-h", "-l", "30", "-t", paneId);
  const getLayout = () => tmux.getFormat(paneId, "#{window_visible_layout}");
  return { ...pane, desktop, expectSize, getLayout };
}

test("sizes the pane to the phone before the first snapshot", async () => {
  const { attach, getSize } = await serveDesktopPane();
  const phone = await attach(PHONE_SIZE);
  expect(await getSize()).toBe("44x30");
  expect(phone.snapshots).toMatchObject([PHONE_SIZE]);
});

test("sends one snapshot for one resize", async () => {
  const { attach } = await servePane();
  const phone = await attach(PHONE_SIZE);

  phone.resize({ columnCount: 44, rowCount: 12 });
  await phone.type("x");

  await waitUntil(async () => expect(await phone.getScreen()).toContain("$ x"));
  expect(phone.snapshots.map((snapshot) => snapshot.rowCount)).toEqual([30, 12]);
});

test("renders the desktop's grid after the desktop types", async () => {
  const { attach, desktop, capture, expectSize } = await serveDesktopPane();
  const phone = await attach(PHONE_SIZE);

  await desktop.type(`echo ${"wide ".repeat(30)}\r`);

  await expectSize("180x50");
  await waitUntil(async () => expect(await phone.getScreen()).toMatch(/^(wide ){29}wide$/m));
  await waitUntil(async () => expect(await phone.getScreen()).toBe(await capture()));
});

test("takes the size back with the phone's next input", async () => {
  const { attach, desktop, getSize } = await serveDesktopPane();
  const phone = await attach(PHONE_SIZE);
  await desktop.type("a");
  await waitUntil(() => expect(phone.snapshots.at(-1)?.columnCount).toBe(180));

  await phone.type("b");

  expect(await getSize()).toBe("44x30");
});

test("restores the desktop's size on detach", async () => {
  const { attach, expectSize } = await serveDesktopPane();
  (await attach(PHONE_SIZE)).detach();
  await expectSize("180x50");
});

test("takes the size again after a detach", async () => {
  const { attach, expectSize, getSize } = await serveDesktopPane();
  (await attach(PHONE_SIZE)).detach();
  await expectSize("180x50");
  await attach(PHONE_SIZE);
  expect(await getSize()).toBe("44x30");
});

test("sizes a pane in a window that the desktop is not showing", async () => {
  const { attach, tmux, getSize } = await serveDesktopPane();
  await tmux.run("new-window", "-t", "work:");
  await attach(PHONE_SIZE);
  expect(await getSize()).toBe("44x30");
});

describe("in a split window", () => {
  test("gives the pane the phone's whole size", async () => {
    const { attach, getSize } = await serveDesktopPane({ isSplit: true });
    await attach(PHONE_SIZE);
    expect(await getSize()).toBe("44x30");
  });

  test("restores the exact layout on detach", async () => {
    const { attach, getLayout } = await serveDesktopPane({ isSplit: true });
    const layout = await getLayout();
    (await attach(PHONE_SIZE)).detach();
    await waitUntil(async () => expect(await getLayout()).toBe(layout));
  });

  test("restores the exact layout when the desktop types", async () => {
    const { attach, desktop, getLayout } = await serveDesktopPane({ isSplit: true });
    const layout = await getLayout();
    await attach(PHONE_SIZE);
    await desktop.type("a");
    await waitUntil(async () => expect(await getLayout()).toBe(layout));
  });

  test("restores the exact layout when the dev server stops", async () => {
    const { attach, close, getLayout } = await serveDesktopPane({ isSplit: true });
    const layout = await getLayout();
    await attach(PHONE_SIZE);
    await close();
    expect(await getLayout()).toBe(layout);
  });

  test("restores the exact layout when no desktop is attached", async () => {
    const { attach, tmux, paneId } = await servePane();
    await tmux.run("split-window", "-h", "-l", "10", "-t", paneId);
    const layout = await tmux.getFormat(paneId, "#{window_visible_layout}");
    (await attach({ columnCount: 20, rowCount: 8 })).detach();
    await waitUntil(async () => {
      expect(await tmux.getFormat(paneId, "#{window_visible_layout}")).toBe(layout);
    });
  });
});

import type { TerminalAttachRequest, TerminalFrame } from "@/lib/protocol/terminal";

import { createFakeBackendHost } from "../../../test/fakes/fake-backend";
import { createDeferred } from "../../../test/support/deferred";
import { MAX_RESUMABLE_BYTES } from "./output-log";
import {
  MAX_IDLE_TERMINAL_COUNT,
  MAX_INPUT_STREAM_COUNT,
  RESUME_TIMEOUT_MS,
} from "./terminal-host";

const PHONE_SIZE = { columnCount: 50, rowCount: 40 };
const DESKTOP_SIZE = { columnCount: 180, rowCount: 50 };
const REQUEST = { sessionId: "shell", inputStreamId: "phone", ...PHONE_SIZE };

let host: ReturnType<typeof createFakeBackendHost>;

beforeEach(() => {
  jest.useFakeTimers();
  host = createFakeBackendHost();
});

afterEach(() => {
  host.close();
  jest.useRealTimers();
});

function openChannel() {
  return host.api.openChannel({ onOpen() {}, onEvent() {}, onClose() {} });
}

async function attach(request: Partial<TerminalAttachRequest> = {}, channel = openChannel()) {
  const frames: TerminalFrame[] = [];
  const attachment = await channel.attachTerminal({ ...REQUEST, ...request }, (frame) => {
    frames.push(frame);
  });
  return {
    ...attachment,
    channel,
    frames,
    getOffset: () => frames.at(-1)!.offset,
    getFrameTexts: () => frames.map(({ type, data }) => `${type}:${Buffer.from(data)}`),
    sendKeys: (sequence: number, data: string) =>
      attachment.sendInput({ sequence, kind: "keys", data }),
  };
}

/** Attaches and then loses the channel. Resolves to the offset to resume from. */
async function attachAndDisconnect() {
  const { channel, getOffset } = await attach();
  channel.close();
  return getOffset();
}

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

describe("output", () => {
  test("neither repeats nor skips output that arrives during a capture", async () => {
    const captureScreen = host.terminal.captureScreen.getMockImplementation()!;
    host.terminal.captureScreen.mockImplementation(async (onCapture) => {
      host.writeOutput("before");
      await captureScreen(onCapture);
      host.writeOutput("after");
    });

    const phone = await attach();

    expect(phone.getFrameTexts()).toEqual(["snapshot:before", "output:after"]);
  });

  test("resumes until just before the resume timeout", async () => {
    const offset = await attachAndDisconnect();
    host.writeOutput("missed");
    await jest.advanceTimersByTimeAsync(RESUME_TIMEOUT_MS - 1);

    const phone = await attach({ offset });

    expect(phone.getFrameTexts()).toEqual(["output:missed"]);
  });

  test("sends a snapshot after the resume timeout", async () => {
    const offset = await attachAndDisconnect();
    await jest.advanceTimersByTimeAsync(RESUME_TIMEOUT_MS);
    host.writeOutput("missed");

    const phone = await attach({ offset });

    expect(phone.getFrameTexts()).toEqual(["snapshot:missed"]);
  });

  test("sends a snapshot when more output was missed than the log holds", async () => {
    const offset = await attachAndDisconnect();
    host.writeOutput("x".repeat(MAX_RESUMABLE_BYTES + 1));

    const phone = await attach({ offset });

    expect(phone.frames.map((frame) => frame.type)).toEqual(["snapshot"]);
  });

  test("sends a snapshot when the terminal was resized during the outage", async () => {
    const offset = await attachAndDisconnect();
    host.changeSize(DESKTOP_SIZE);

    const phone = await attach({ offset });

    expect(phone.frames).toMatchObject([{ type: "snapshot", ...PHONE_SIZE }]);
  });

  test("never resumes an offset from before a restart, even on a second attempt", async () => {
    const offset = await attachAndDisconnect();
    host.close();
    jest.advanceTimersByTime(1000);
    host = createFakeBackendHost();
    await attachAndDisconnect();

    const phone = await attach({ offset });

    expect(phone.frames).toMatchObject([{ type: "snapshot" }]);
  });

  test("retries a failed capture at the next output", async () => {
    const phone = await attach();
    host.terminal.captureScreen.mockRejectedValueOnce(new Error("capture failed"));
    host.changeSize(DESKTOP_SIZE);
    await flushTasks();

    host.writeOutput("next");
    await flushTasks();

    expect(phone.getFrameTexts().at(-1)).toBe("snapshot:next");
  });
});

describe("input", () => {
  test("waits for a slow write before it starts the next", async () => {
    const phone = await attach();
    host.terminal.writeInput.mockReturnValueOnce(createDeferred().promise);

    void Promise.allSettled([phone.sendKeys(1, "a"), phone.sendKeys(2, "b")]);
    await flushTasks();

    expect(host.terminal.writeInput.mock.calls).toEqual([["keys", "a"]]);
  });

  test("counts input that was still queued when its channel closed", async () => {
    const phone = await attach();
    const firstWrite = createDeferred();
    host.terminal.writeInput.mockReturnValueOnce(firstWrite.promise);
    void Promise.allSettled([phone.sendKeys(1, "a"), phone.sendKeys(2, "b")]);
    phone.channel.close();

    const reconnection = attach();
    firstWrite.resolve();

    expect((await reconnection).lastInputSequence).toBe(2);
  });

  test("reports a stream from before a restart as unknown, also on a second attempt", async () => {
    const offset = await attachAndDisconnect();
    host.close();
    host = createFakeBackendHost();
    (await attach({ offset })).channel.close();

    expect((await attach({ offset })).lastInputSequence).toBeNull();
  });

  test("refuses late input from a connection that its stream has replaced", async () => {
    const stale = await attach();
    await attach();

    await expect(stale.sendKeys(1, "late")).rejects.toMatchObject({ code: "conflict" });
  });

  test("accepts input through an attachment that its own channel has replaced", async () => {
    const first = await attach();
    await attach({}, first.channel);

    await first.sendKeys(1, "a");

    expect(host.terminal.writeInput).toHaveBeenCalledWith("keys", "a");
  });

  test.each([
    [MAX_INPUT_STREAM_COUNT - 1, 0],
    [MAX_INPUT_STREAM_COUNT, null],
  ])("after %i other streams, lastInputSequence is %s", async (streamCount, expected) => {
    const { channel } = await attach();
    for (let index = 0; index < streamCount; index++) {
      await attach({ inputStreamId: String(index) }, channel);
    }

    expect((await attach()).lastInputSequence).toBe(expected);
  });
});

describe("size", () => {
  test("follows a desktop's size with a snapshot", async () => {
    const phone = await attach();

    host.changeSize(DESKTOP_SIZE);
    await flushTasks();

    expect(phone.frames.at(-1)).toMatchObject({ type: "snapshot", ...DESKTOP_SIZE });
  });

  test("takes the size back from a desktop on input", async () => {
    const phone = await attach();
    host.changeSize(DESKTOP_SIZE);

    await phone.sendKeys(1, "a");
    await flushTasks();

    expect(phone.frames.at(-1)).toMatchObject({ type: "snapshot", ...PHONE_SIZE });
  });

  test("does not set a size that already applies on input", async () => {
    const phone = await attach();

    await phone.sendKeys(1, "a");

    expect(host.terminal.setSize).toHaveBeenCalledTimes(1);
  });

  test("leaves the size with a desktop when a stream attaches again for a snapshot", async () => {
    const { channel } = await attach();
    host.changeSize(DESKTOP_SIZE);

    const phone = await attach({}, channel);

    expect(phone.frames).toMatchObject([{ type: "snapshot", ...DESKTOP_SIZE }]);
  });

  test("passes the size to the remaining attachment on detach", async () => {
    await attach();
    const tablet = await attach({ inputStreamId: "tablet", columnCount: 100 });

    tablet.detach();
    await flushTasks();

    expect(host.terminal.setSize).toHaveBeenLastCalledWith(PHONE_SIZE);
  });

  test("releases the size when the last channel closes", async () => {
    await attachAndDisconnect();
    await flushTasks();

    expect(host.terminal.releaseSize).toHaveBeenCalledTimes(1);
  });

  test("keeps the size when a replaced connection finally closes", async () => {
    const stale = await attach();
    await attach();

    stale.channel.close();
    await flushTasks();

    expect(host.terminal.releaseSize).not.toHaveBeenCalled();
  });
});

describe("lifetime", () => {
  test("closes the backend's terminal when its session is removed", async () => {
    await attach();

    host.registry.removeSession("shell");
    await flushTasks();

    expect(host.terminal.close).toHaveBeenCalledTimes(1);
  });

  test("keeps the terminal open past the resume timeout while a client is attached", async () => {
    await attachAndDisconnect();
    await attach();

    await jest.advanceTimersByTimeAsync(RESUME_TIMEOUT_MS);

    expect(host.terminal.close).not.toHaveBeenCalled();
  });

  test.each([
    [MAX_IDLE_TERMINAL_COUNT, 0],
    [100, 100 - MAX_IDLE_TERMINAL_COUNT],
  ])("after %i sessions were viewed in turn, %i terminals are closed", async (count, expected) => {
    for (let index = 0; index < count; index++) {
      const id = String(index);
      host.registry.addSession({ id, projectId: "project", kind: "terminal", title: id });
      (await attach({ sessionId: id })).detach();
    }
    await flushTasks();

    expect(host.terminal.close).toHaveBeenCalledTimes(expected);
  });

  test("opens the terminal again after a failed attempt", async () => {
    host.backend.openTerminal.mockRejectedValueOnce(new Error("open failed"));
    await expect(attach()).rejects.toMatchObject({ code: "serverError" });

    const phone = await attach();

    expect(phone.frames).toMatchObject([{ type: "snapshot", ...PHONE_SIZE }]);
  });
});

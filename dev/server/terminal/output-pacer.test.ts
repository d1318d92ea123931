import { createOutputPacer, MAX_BACKLOG_BYTES } from "./output-pacer";
import { MAX_UNRENDERED_BYTES, MIN_WINDOW_BYTES } from "./send-window";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const SNAPSHOT = { type: "snapshot", offset: 0, columnCount: 50, rowCount: 40 };

/** The client acknowledges after `roundTripMs`, plus the time in the link's queue. */
function createFixture({
  roundTripMs,
  bytesPerMs = Infinity,
  encode = Buffer.from,
  screen = "screen",
}) {
  const frames = [];
  let busyUntil = 0;
  let text = "";
  const pacer = createOutputPacer({
    roundTripMs,
    encode(data) {
      text = Buffer.from(data).toString();
      return encode(data);
    },
    send(data, snapshot, onRendered) {
      busyUntil = Math.max(busyUntil, performance.now()) + data.length / bytesPerMs;
      const queueingDelayMs = busyUntil - performance.now();
      frames.push({ isSnapshot: snapshot !== undefined, text, queueingDelayMs });
      if (onRendered) setTimeout(onRendered, queueingDelayMs + roundTripMs);
    },
    requestSnapshot() {
      setTimeout(() => pacer.push({ ...SNAPSHOT, data: Buffer.from(screen) }), 1);
    },
  });
  const write = (output) => pacer.push({ type: "output", offset: 0, data: Buffer.from(output) });
  function writeRepeatedly(output, count, intervalMs) {
    for (let index = 0; index < count; index++) {
      write(output);
      jest.advanceTimersByTime(intervalMs);
    }
  }
  const getText = () => frames.map((frame) => frame.text).join("");
  return { pacer, frames, write, writeRepeatedly, getText };
}

function createStartedFixture(options) {
  const fixture = createFixture(options);
  fixture.pacer.start();
  return fixture;
}

describe("coalescing", () => {
  test("sends output after a pause at once", () => {
    const { write, getText } = createStartedFixture({ roundTripMs: 800 });

    write("a");

    expect(getText()).toBe("a");
  });

  test("merges sustained output into about one frame per round trip", () => {
    const { frames, writeRepeatedly, getText } = createStartedFixture({ roundTripMs: 300 });

    writeRepeatedly("a", 300, 10);
    jest.runAllTimers();

    expect(getText()).toBe("a".repeat(300));
    expect(frames.length).toBeLessThanOrEqual(15);
  });

  test("does not delay an echo during sustained output", () => {
    const { pacer, write, writeRepeatedly, getText } = createStartedFixture({ roundTripMs: 800 });
    writeRepeatedly(".", 110, 10);

    pacer.recordInput(false);
    write("echo");
    jest.advanceTimersByTime(5);

    expect(getText()).toMatch(/echo$/);
  });

  test("drops unsent output that a snapshot supersedes", () => {
    const { pacer, write, getText } = createFixture({ roundTripMs: 800 });
    write("old");
    pacer.push({ ...SNAPSHOT, data: Buffer.from("screen,") });
    write("new");

    pacer.start();
    jest.runAllTimers();

    expect(getText()).toBe("screen,new");
  });
});

describe("flow control", () => {
  const CHUNK = "x".repeat(4096);

  test.each([5, 80])("delivers every byte of a 2 MB burst at %i ms", (roundTripMs) => {
    const { writeRepeatedly, getText } = createStartedFixture({ roundTripMs });

    writeRepeatedly(CHUNK, 500, 0);
    jest.runAllTimers();

    expect(getText()).toHaveLength(500 * CHUNK.length);
  });

  test("keeps the link's queue short when output outruns it", () => {
    const { frames, writeRepeatedly } = createStartedFixture({ roundTripMs: 50, bytesPerMs: 100 });

    writeRepeatedly(CHUNK, 2000, 20);

    expect(Math.max(...frames.map((frame) => frame.queueingDelayMs))).toBeLessThan(400);
  });

  /** Returns the frames of four seconds of a flood at 800 ms and 64 kbit/s. */
  function recordFlood(screen, { isAfterInterrupt = false } = {}) {
    const { pacer, frames, writeRepeatedly } = createStartedFixture({
      roundTripMs: 800,
      bytesPerMs: 8,
      screen,
    });
    pacer.recordInput(isAfterInterrupt);
    writeRepeatedly(CHUNK, 2000, 1);
    frames.length = 0;
    writeRepeatedly(CHUNK, 4000, 1);
    return frames;
  }

  test("sends eight small snapshots a second during a flood on a slow link", () => {
    expect(recordFlood("screen").map((frame) => frame.isSnapshot)).toEqual(Array(32).fill(true));
  });

  test("sends as many snapshots in a flood that follows a Ctrl-C", () => {
    expect(recordFlood("screen", { isAfterInterrupt: true })).toHaveLength(32);
  });

  test("sends a large snapshot only once the last is rendered", () => {
    const frames = recordFlood("x".repeat(1600));
    expect(frames.map((frame) => frame.isSnapshot)).toEqual(Array(4).fill(true));
  });

  test("sends the screen after Ctrl-C without waiting for an acknowledgement", () => {
    const { pacer, frames, write, writeRepeatedly, getText } = createStartedFixture({
      roundTripMs: 800,
    });
    writeRepeatedly(CHUNK, 1000, 1);
    frames.length = 0;

    pacer.recordInput(true);
    jest.advanceTimersByTime(10);
    write("$ ");
    jest.advanceTimersByTime(10);

    expect(getText()).toBe("screen$ ");
  });

  test("sends at most two windows to a client that stops acknowledging", () => {
    const { writeRepeatedly, getText } = createStartedFixture({ roundTripMs: 1e9 });

    writeRepeatedly(CHUNK, 1000, 1);

    expect(getText().length).toBeLessThanOrEqual(2 * MIN_WINDOW_BYTES);
  });

  test("spreads a window over time instead of sending it in one burst", () => {
    const { frames, write } = createStartedFixture({
      roundTripMs: 300,
      encode: () => "x".repeat(800),
    });

    write(CHUNK.repeat(5));

    expect(frames).toHaveLength(1);
  });

  test("bounds unrendered bytes however well they compress", () => {
    const { writeRepeatedly, getText } = createStartedFixture({
      roundTripMs: 1,
      encode: () => "x",
    });

    writeRepeatedly(CHUNK, 500, 0);

    expect(getText()).toHaveLength(MAX_UNRENDERED_BYTES);
  });

  test("replaces a backlog above the memory limit, even on a fast link", () => {
    const { frames, writeRepeatedly } = createStartedFixture({ roundTripMs: 1 });

    writeRepeatedly(CHUNK, MAX_BACKLOG_BYTES / CHUNK.length + 2, 0);
    jest.runAllTimers();

    expect(frames.at(-1).isSnapshot).toBe(true);
  });

  test.each([
    [5, false],
    [800, true],
  ])("resumes 100 kB at %i ms with a snapshot: %s", (roundTripMs, isSnapshot) => {
    const { pacer, frames, write } = createFixture({ roundTripMs });
    write("x".repeat(100_000));

    pacer.start();
    jest.runAllTimers();

    expect(frames[0].isSnapshot).toBe(isSnapshot);
  });
});

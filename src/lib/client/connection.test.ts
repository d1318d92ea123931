import { createDemoServer } from "@/lib/demo/demo-server";
import { ApiError } from "@/lib/protocol/api-error";

import { createFakeNetwork } from "../../../test/fakes/fake-network";
import { createConnection } from "./connection";
import { PROBE_TIMEOUT_MS } from "./connection-attempt";

const ROUND_TRIP_MS = 100;
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFixture() {
  const server = createDemoServer({ isAutoplayEnabled: false });
  const network = createFakeNetwork(server.api, { roundTripMs: ROUND_TRIP_MS });
  return { server, network, connection: createConnection(network.api) };
}

async function createConnectedFixture() {
  const fixture = createFixture();
  fixture.connection.start();
  await advanceTime(2 * ROUND_TRIP_MS);
  return fixture;
}

async function createWaitingFixture() {
  const fixture = await createConnectedFixture();
  fixture.network.resetChannels();
  return fixture;
}

/** Lets each retry fail, and returns the delay that preceded it. */
async function recordRetryDelays(connection, retryCount) {
  const delays = [];
  while (delays.length < retryCount) {
    delays.push(connection.getStatus().nextRetryAt - Date.now());
    await advanceTime(delays.at(-1) + ROUND_TRIP_MS);
  }
  return delays;
}

describe("starting", () => {
  test("goes from connecting to connected, with the server's health", async () => {
    const { server, connection } = createFixture();
    const states = new Set();
    connection.subscribeToStatus(({ state }) => states.add(state));

    connection.start();
    await advanceTime(2 * ROUND_TRIP_MS);

    expect([...states]).toEqual(["connecting", "connected"]);
    expect(connection.getStatus().health).toEqual(await server.api.getHealth());
  });

  test("opens no socket while the health check is redirected", async () => {
    const { network, connection } = createFixture();
    network.state.httpErrorCode = "redirect";

    connection.start();
    await advanceTime(60_000);

    expect(network.state.handshakeTimes).toEqual([]);
  });

  test("announces a channel before it opens", async () => {
    const { connection } = createFixture();
    const states = [];
    connection.subscribeToChannels(() => states.push(connection.getStatus().state));

    connection.start();
    await advanceTime(2 * ROUND_TRIP_MS);

    expect(states).toEqual(["connecting"]);
  });

  test("forwards the server's events", async () => {
    const { server, connection } = await createConnectedFixture();
    const listener = jest.fn();
    connection.subscribeToEvents(listener);

    server.addProject({ id: "new", name: "New" });
    await advanceTime(ROUND_TRIP_MS);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ type: "project:updated" }));
  });
});

describe("retrying", () => {
  test("waits 1, 2, 4 and 8 s, then 30 s each time", async () => {
    const { network, connection } = await createWaitingFixture();
    network.setFailure("network");

    expect(await recordRetryDelays(connection, 6)).toEqual([
      1000, 2000, 4000, 8000, 30_000, 30_000,
    ]);
  });

  test("starts from 1 s again after a successful connection", async () => {
    const { network, connection } = await createWaitingFixture();
    network.setFailure("network");
    await recordRetryDelays(connection, 3);
    network.setFailure(undefined);
    await advanceTime(10_000);

    network.resetChannels();

    expect(connection.getStatus().nextRetryAt).toBe(Date.now() + 1000);
  });

  test("reconnects on retryNow without a delay or a health check", async () => {
    const { connection } = await createWaitingFixture();

    connection.retryNow();
    await advanceTime(ROUND_TRIP_MS);

    expect(connection.getStatus().state).toBe("connected");
  });

  test("lets a running attempt finish when retryNow is repeated", async () => {
    const { network, connection } = await createWaitingFixture();
    connection.retryNow();
    await advanceTime(ROUND_TRIP_MS / 2);

    connection.retryNow();
    await advanceTime(ROUND_TRIP_MS);

    expect(network.state.handshakeTimes).toHaveLength(2);
  });

  test("reports a blocked socket when only HTTP works", async () => {
    const { network, connection } = await createWaitingFixture();
    network.state.socketErrorCode = "network";

    await advanceTime(1000 + 2 * ROUND_TRIP_MS);

    expect(connection.getStatus().error.code).toBe("socketBlocked");
  });

  test("leaves a server that was upgraded to another protocol while unreachable", async () => {
    const { network, connection } = await createWaitingFixture();
    network.state.httpErrorCode = "unsupportedProtocol";

    await advanceTime(60_000);

    expect(connection.getStatus().error.code).toBe("unsupportedProtocol");
    expect(network.state.handshakeTimes).toHaveLength(2);
  });

  test("reports when the last packet was received", async () => {
    const { network, connection } = await createConnectedFixture();
    const connectedAt = Date.now();
    await advanceTime(5000);

    network.resetChannels();

    expect(connection.getStatus().lastReceivedAt).toBe(connectedAt);
  });
});

describe("authentication", () => {
  test("stops retrying after a 401", async () => {
    const { network, connection } = createFixture();
    network.setFailure("unauthorized");

    connection.start();
    await advanceTime(60_000);
    connection.retryNow();
    connection.setNetworkAvailable(true);

    expect(connection.getStatus().state).toBe("authFailed");
    expect(network.state.healthRequestCount).toBe(1);
  });

  test("finds a proxy's 401 behind a failed handshake", async () => {
    const { network, connection } = await createWaitingFixture();
    network.state.socketErrorCode = "network";
    network.state.httpErrorCode = "unauthorized";

    await advanceTime(60_000);

    expect(connection.getStatus().state).toBe("authFailed");
    expect(network.state.handshakeTimes).toHaveLength(2);
  });

  test("closes the channel when any request reports a 401", async () => {
    const { network, connection } = await createConnectedFixture();

    connection.reportError(new ApiError("unauthorized", "HTTP status 401"));

    expect(connection.getStatus().state).toBe("authFailed");
    expect(network.getOpenChannelCount()).toBe(0);
  });

  test("keeps a 401 that a poll reports while stopped", () => {
    const { connection } = createFixture();

    connection.reportError(new ApiError("unauthorized", "HTTP status 401"));
    connection.stop();

    expect(connection.getStatus().state).toBe("authFailed");
  });

  test("connects when started again with a new token", async () => {
    const { connection } = await createConnectedFixture();
    connection.reportError(new ApiError("unauthorized", "HTTP status 401"));

    connection.start();
    await advanceTime(ROUND_TRIP_MS);

    expect(connection.getStatus().state).toBe("connected");
  });
});

describe("probing", () => {
  test("keeps a channel that answers", async () => {
    const { network, connection } = await createConnectedFixture();

    connection.retryNow();
    await advanceTime(60_000);

    expect(network.state.handshakeTimes).toHaveLength(1);
  });

  test("replaces a silent channel without a retry delay", async () => {
    const { network, connection } = await createConnectedFixture();
    network.silenceChannels();

    connection.retryNow();
    await advanceTime(PROBE_TIMEOUT_MS + ROUND_TRIP_MS);

    expect(connection.getStatus().state).toBe("connected");
    expect(network.state.handshakeTimes).toHaveLength(2);
  });
});

describe("network changes", () => {
  test("makes no attempt while there is no network", async () => {
    const { network, connection } = await createConnectedFixture();

    connection.setNetworkAvailable(false);
    await advanceTime(60_000);

    expect(connection.getStatus()).toMatchObject({ state: "reconnecting" });
    expect(network.state.handshakeTimes).toHaveLength(1);
  });

  test("reconnects as soon as the network returns", async () => {
    const { connection } = await createConnectedFixture();
    connection.setNetworkAvailable(false);

    connection.setNetworkAvailable(true);
    await advanceTime(ROUND_TRIP_MS);

    expect(connection.getStatus().state).toBe("connected");
  });

  test("keeps the channel on the first report, and replaces it on a switch", async () => {
    const { network, connection } = await createConnectedFixture();

    connection.setNetworkAvailable(true);
    await advanceTime(ROUND_TRIP_MS);
    connection.setNetworkAvailable(true);
    await advanceTime(ROUND_TRIP_MS);

    expect(network.state.handshakeTimes).toHaveLength(2);
    expect(network.getOpenChannelCount()).toBe(1);
  });
});

test.each([0, ROUND_TRIP_MS, 2 * ROUND_TRIP_MS])(
  "stays disconnected when stopped %i ms after starting",
  async (delayMs) => {
    const { network, connection } = createFixture();
    connection.start();
    await advanceTime(delayMs);

    connection.stop();
    await advanceTime(60_000);

    expect(connection.getStatus().state).toBe("disconnected");
    expect(network.getOpenChannelCount()).toBe(0);
  },
);

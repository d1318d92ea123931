import { io, type Socket } from "socket.io-client";

import { createDemoServer, type DemoServer } from "@/lib/demo/demo-server";
import { MAX_JSON_BYTES } from "@/lib/protocol/limits";
import { EVENTS, ROUTES } from "@/lib/protocol/routes";

import { startServer, type RunningServer } from "./server";
import { TEST_TOKEN } from "./test-token";

const REPLIES_PATH = "/sessions/postgres-17/replies";
const POLLING_PATH = "/socket.io/?EIO=4&transport=polling";

let demo: DemoServer;
let server: RunningServer;
let socket: Socket | undefined;

beforeEach(async () => {
  demo = createDemoServer({ isAutoplayEnabled: false });
  server = await startServer({ api: demo.api, token: TEST_TOKEN, port: 0 });
});

afterEach(async () => {
  socket?.disconnect();
  await server.close();
  demo.close();
});

function sendRequest(path: string, init: RequestInit = {}) {
  const headers = { Authorization: `Bearer ${TEST_TOKEN}`, ...init.headers };
  return fetch(server.url + path, { ...init, headers });
}

async function readError(response: Response) {
  return { status: response.status, ...(await response.json()) };
}

function connectSocket(auth: object = { token: TEST_TOKEN }, transports = ["websocket"]) {
  const client = io(server.url, { auth, transports, forceNew: true, reconnection: false });
  socket = client;
  return new Promise<Socket>((resolve, reject) => {
    client.on("connect", () => resolve(client)).on("connect_error", reject);
  });
}

describe("authentication", () => {
  test.each(Object.values(ROUTES))("$method $path requires a token", async ({ method, path }) => {
    const response = await fetch(server.url + path.replace(":id", "postgres-17"), { method });

    expect(await readError(response)).toMatchObject({ status: 401, code: "unauthorized" });
  });

  test.each([
    ["a wrong token", "Bearer wrong"],
    ["a prefix of the token", `Bearer ${TEST_TOKEN.slice(0, -1)}`],
    ["the token without a scheme", TEST_TOKEN],
  ])("refuses %s", async (_description, Authorization) => {
    expect((await sendRequest("/health", { headers: { Authorization } })).status).toBe(401);
  });

  test("accepts the scheme in any letter case", async () => {
    const headers = { Authorization: `bearer ${TEST_TOKEN}` };

    expect((await sendRequest("/health", { headers })).status).toBe(200);
  });

  test.each([{}, { token: "wrong" }, { token: [TEST_TOKEN] }])(
    "refuses the handshake %j",
    async (auth) => {
      await expect(connectSocket(auth)).rejects.toMatchObject({ data: { code: "unauthorized" } });
    },
  );

  test("accepts a handshake over polling", async () => {
    expect((await connectSocket({ token: TEST_TOKEN }, ["polling"])).connected).toBe(true);
  });
});

describe("validation", () => {
  test.each([
    ["malformed JSON", REPLIES_PATH, "{", "valid JSON"],
    ["a missing field", REPLIES_PATH, '{"text":"Text"}', "requestId"],
    ["a field of the wrong type", REPLIES_PATH, '{"requestId":"a","text":1}', "text"],
    ["a transcription without audio", "/transcriptions", new FormData(), "audio"],
  ])("answers %s with 400 and the cause", async (_description, path, body, cause) => {
    const response = await sendRequest(path, { method: "POST", body });

    expect(await readError(response)).toEqual({
      status: 400,
      code: "invalidRequest",
      message: expect.stringContaining(cause),
    });
  });

  test("ignores unknown fields", async () => {
    const body = JSON.stringify({ requestId: "request", text: "Text", priority: 1 });

    expect((await sendRequest(REPLIES_PATH, { method: "POST", body })).status).toBe(204);
  });

  test.each([
    [MAX_JSON_BYTES, 204],
    [MAX_JSON_BYTES + 1, 413],
  ])("answers a body of %i bytes with %i", async (byteCount, status) => {
    const body = JSON.stringify({ requestId: "request", text: "Text" }).padEnd(byteCount);

    expect((await sendRequest(REPLIES_PATH, { method: "POST", body })).status).toBe(status);
  });

  test.each([
    [MAX_JSON_BYTES, 204],
    [MAX_JSON_BYTES + 1, 413],
  ])("answers a chunked body of %i bytes with %i", async (byteCount, status) => {
    const json = JSON.stringify({ requestId: "request", text: "Text" }).padEnd(byteCount);
    const init = { method: "POST", body: new Blob([json]).stream(), duplex: "half" };

    expect((await sendRequest(REPLIES_PATH, init)).status).toBe(status);
  });

  test("answers an unknown path with an error body", async () => {
    const response = await sendRequest("/unknown");

    expect(await readError(response)).toMatchObject({ status: 404, code: "notFound" });
  });

  test("acknowledges an invalid socket payload with an error", async () => {
    const client = await connectSocket();

    const acknowledgement = await client.emitWithAck(EVENTS.transcriptAttach, { sessionId: 7 });

    expect(acknowledgement).toMatchObject({ error: { code: "invalidRequest" } });
  });

  test("keeps the socket open after an unknown event", async () => {
    const client = await connectSocket();

    client.emit("unknown:event", {});

    expect(await client.emitWithAck(EVENTS.ping, {})).toEqual({});
  });

  test("accepts a 1 MB paste in one socket message, even if JSON escapes every byte", async () => {
    const client = await connectSocket();
    const target = { sessionId: "dev-server", inputStreamId: "phone", attachmentId: 1 };
    client.emit(EVENTS.terminalAttach, { ...target, columnCount: 50, rowCount: 20 });
    await new Promise((resolve) => client.once(EVENTS.terminalAttached, resolve));
    const input = { sequence: 1, kind: "paste", data: "\x01".repeat(1_000_000) };

    expect(await client.emitWithAck(EVENTS.terminalInput, input)).toEqual({});
  });
});

describe("headers", () => {
  test.each(["/projects", "/unknown"])("%s is never cached", async (path) => {
    expect((await sendRequest(path)).headers.get("Cache-Control")).toBe("no-store");
  });

  test("compresses a transcript", async () => {
    const response = await sendRequest("/sessions/postgres-17/transcript?limit=50");

    expect(response.headers.get("Content-Encoding")).toBe("gzip");
  });

  describe.each(["/health", POLLING_PATH])("CORS on %s", (path) => {
    async function getAllowedOrigin(Origin: string) {
      const response = await sendRequest(path, { headers: { Origin } });
      return response.headers.get("Access-Control-Allow-Origin");
    }

    test.each(["http://localhost:8081", "http://127.0.0.1", "https://[::1]:8443"])(
      "allows %s",
      async (origin) => {
        expect(await getAllowedOrigin(origin)).toBe(origin);
      },
    );

    test.each(["https://example.com", "http://localhost.example.com", "http://10.0.0.2", "null"])(
      "does not allow %s",
      async (origin) => {
        expect(await getAllowedOrigin(origin)).toBeNull();
      },
    );
  });

  test("answers a preflight request without a token", async () => {
    const headers = {
      Origin: "http://localhost:8081",
      "Access-Control-Request-Method": "PATCH",
      "Access-Control-Request-Headers": "authorization",
    };

    const response = await fetch(`${server.url}/sessions/a`, { method: "OPTIONS", headers });

    expect(response.headers.get("Access-Control-Allow-Headers")).toBe("authorization");
  });

  test("lets a loopback origin read a 401", async () => {
    const headers = { Origin: "http://localhost:8081" };

    const response = await fetch(`${server.url}/health`, { headers });

    expect(response.headers.get("Access-Control-Allow-Origin")).toBe(headers.Origin);
  });
});

test("close frees the port while a client is connected", async () => {
  await connectSocket();
  const { url } = server;

  await server.close();
  server = await startServer({ api: demo.api, token: TEST_TOKEN, port: Number(new URL(url).port) });

  expect(server.url).toBe(url);
});

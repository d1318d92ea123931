import { once } from "node:events";
import { createServer } from "node:http";
import { inspect } from "node:util";

import { Server } from "socket.io";

import { openChannel } from "../../../test/contract/channels";
import { addCleanup } from "../../../test/support/cleanup";
import { testConnection } from "./connection-test";
import { REQUEST_TIMEOUT_MS } from "./http-client";
import { createNetworkServerApi } from "./network-server-api";

const TOKEN = "s3cret-token";
const HEALTH = { version: "1.2.3", protocolVersion: 1, canTranscribe: false };
const PROJECT = { id: "project", name: "Project", sessionCount: 0, agentCount: 0 };

afterEach(() => jest.useRealTimers());

/** Answers every HTTP request in the same way, and serves a socket only at `socketPath`. */
async function startStub({ status = 200, headers = {}, body = HEALTH, socketPath } = {}) {
  const requests = [];
  const httpServer = createServer((request, response) => {
    requests.push(request);
    response.writeHead(status, headers).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  const io = socketPath ? new Server(httpServer, { path: socketPath }) : undefined;
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  addCleanup(async () => {
    httpServer.closeAllConnections();
    await (io ? io.close() : once(httpServer.close(), "close"));
  });
  return { url: `http://127.0.0.1:${httpServer.address().port}`, requests, io, httpServer };
}

function createApi(baseUrl, options = {}) {
  const getToken = async () => TOKEN;
  return createNetworkServerApi({ baseUrl, getToken, fetch, onInvalidRecord() {}, ...options });
}

const getRejection = (promise) => promise.catch((error) => error);

describe("requests", () => {
  test("carry the token and forbid caching", async () => {
    const { url, requests } = await startStub();

    await createApi(url).getHealth();

    expect(requests[0].headers).toMatchObject({
      authorization: `Bearer ${TOKEN}`,
      "cache-control": "no-store",
    });
  });

  test("tell fetch itself to refuse redirects and cookies", async () => {
    const fetch = jest.fn(async () => Response.json(HEALTH));

    await createApi("http://127.0.0.1", { fetch }).getHealth();

    expect(fetch.mock.calls[0][1]).toMatchObject({ redirect: "manual", credentials: "omit" });
  });

  test("escape the session id", async () => {
    const { url, requests } = await startStub({ status: 204, body: "" });

    await createApi(url).interruptSession("%1/a?b");

    expect(requests[0].url).toBe("/sessions/%251%2Fa%3Fb/interrupt");
  });

  test("time out after 10 s", async () => {
    jest.useFakeTimers();
    const fetch = ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));

    const rejection = getRejection(createApi("http://127.0.0.1", { fetch }).getHealth());
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect((await rejection).code).toBe("timeout");
  });

  test("time out when the body never ends and fetch ignores the abort", async () => {
    jest.useFakeTimers();
    const fetch = async () => new Response(new ReadableStream());

    const rejection = getRejection(createApi("http://127.0.0.1", { fetch }).getHealth());
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect((await rejection).code).toBe("timeout");
  });

  test("suggest an IP address when a .local name fails", async () => {
    const fetch = () => Promise.reject(new Error("Unable to resolve host"));

    const error = await getRejection(createApi("http://devbox.local", { fetch }).getHealth());

    expect(error.message).toMatch(/IP address.*Unable to resolve host/);
  });

  test("do not count a login page as a delivered reply", async () => {
    const { url } = await startStub({ body: "<html>Sign in</html>" });

    const reply = createApi(url).sendReply("session", { requestId: "1", text: "Go on" });

    await expect(reply).rejects.toMatchObject({ code: "invalidResponse" });
  });
});

describe("the token", () => {
  test("is unauthorized when missing, without a request", async () => {
    const { url, requests } = await startStub();

    const error = await getRejection(createApi(url, { getToken: async () => null }).getHealth());

    expect(error.code).toBe("unauthorized");
    expect(requests).toEqual([]);
  });

  test("gives a retryable error when the keychain is locked", async () => {
    const api = createApi("http://127.0.0.1", { getToken: () => Promise.reject(new Error("")) });

    await expect(api.getHealth()).rejects.toMatchObject({ code: "network" });
  });

  test.each([
    ["a platform error", () => Promise.reject(new Error(`Bad header: Bearer ${TOKEN}`))],
    ["a server error", async () => Response.json({ code: "x", message: TOKEN }, { status: 500 })],
    ["a redirect", async () => Response.redirect(`http://127.0.0.1/login/${TOKEN}`)],
  ])("is absent from %s that quotes it", async (_, fetch) => {
    const error = await getRejection(createApi("http://127.0.0.1", { fetch }).getHealth());

    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(TOKEN);
    expect(error.message).toContain("[token]");
  });

  test("is in the socket's handshake and not in its URL", async () => {
    const { url, io } = await startStub({ socketPath: "/socket.io" });

    const [[{ handshake }]] = await Promise.all([
      once(io, "connection"),
      testConnection(createApi(url)),
    ]);

    expect(handshake.auth).toEqual({ token: TOKEN });
    expect(handshake.headers.authorization).toBe(`Bearer ${TOKEN}`);
    expect(handshake.url).not.toContain(TOKEN);
  });

  test.each(["GET", "POST"])("does not follow a redirect of a polling %s", async (method) => {
    const target = await startStub({ status: 404 });
    const { url, httpServer } = await startStub({ socketPath: "/socket.io" });
    const [serveRequest] = httpServer.listeners("request");
    httpServer.removeAllListeners("upgrade").on("upgrade", (_, socket) => socket.destroy());
    httpServer.removeAllListeners("request").on("request", (request, response) => {
      const isRedirected = request.method === method && request.url !== "/health";
      if (isRedirected) response.writeHead(307, { Location: target.url + request.url }).end();
      else serveRequest(request, response);
    });

    const error = await getRejection(testConnection(createApi(url)));

    expect(error.code).toBe("socketBlocked");
    expect(target.requests.map((request) => request.method)).toEqual([]);
  });
});

describe("testConnection", () => {
  test("keeps a path prefix for HTTP and the socket, in the default namespace", async () => {
    const { url, requests, io } = await startStub({ socketPath: "/tools/term/socket.io" });

    const [[socket], health] = await Promise.all([
      once(io, "connection"),
      testConnection(createApi(`${url}/tools/term`)),
    ]);

    expect(health).toEqual(HEALTH);
    expect(requests.map((request) => request.url)).toEqual(["/tools/term/health"]);
    expect(socket.nsp.name).toBe("/");
  });

  test("names the target of a redirect, and does not follow it", async () => {
    const { url, requests } = await startStub({ status: 302, headers: { Location: "/login?a=b" } });

    const error = await getRejection(testConnection(createApi(url)));

    expect(error).toMatchObject({ code: "redirect", message: expect.stringContaining("/login,") });
    expect(requests).toHaveLength(1);
  });

  test.each([
    [{ body: "<!doctype html><p>Sign in" }, "invalidResponse", "web page"],
    [{ status: 401, body: "Unauthorized" }, "unauthorized", "401"],
    [{ status: 404, body: "Not found" }, "invalidResponse", "404"],
    [{ status: 502, body: "Bad gateway" }, "serverError", "502"],
    [{ body: { protocolVersion: 2 } }, "unsupportedProtocol", "2 and this app uses version 1"],
    [{ body: HEALTH }, "socketBlocked", "handshake"],
  ])("fails for %j with %s", async (response, code, cause) => {
    const { url } = await startStub(response);

    const error = await getRejection(testConnection(createApi(url)));

    expect(error).toMatchObject({ code, message: expect.stringContaining(cause) });
  });

  test("reports a token that only the socket rejects", async () => {
    const { url, io } = await startStub({ socketPath: "/socket.io" });
    const data = { code: "unauthorized", message: "Invalid token" };
    io.use((_, next) => next(Object.assign(new Error(data.message), { data })));

    await expect(testConnection(createApi(url))).rejects.toMatchObject({ code: "unauthorized" });
  });

  test("falls back to polling when WebSocket upgrades are dropped", async () => {
    const { url, httpServer } = await startStub({ socketPath: "/socket.io" });
    httpServer.removeAllListeners("upgrade").on("upgrade", (_, socket) => socket.destroy());

    await expect(testConnection(createApi(url))).resolves.toEqual(HEALTH);
  });
});

test("polling carries non-ASCII text in both directions", async () => {
  const { url, io, httpServer } = await startStub({ socketPath: "/socket.io" });
  httpServer.removeAllListeners("upgrade").on("upgrade", (_, socket) => socket.destroy());
  io.on("connection", (socket) =>
    socket.on("transcript:attach", ({ sessionId }, acknowledge) =>
      acknowledge({ error: { code: "notFound", message: sessionId } }),
    ),
  );
  const channel = await openChannel(createApi(url));

  await expect(channel.attachTranscript("你好 🙂")).rejects.toThrow("你好 🙂");
});

describe("a newer server", () => {
  test("may send unknown fields, and an invalid record that is skipped and reported", async () => {
    const projects = [{ id: "broken" }, { ...PROJECT, colour: "red" }];
    const { url } = await startStub({ body: { revision: 1, projects, sessions: [], extra: 1 } });
    const onInvalidRecord = jest.fn();

    const list = await createApi(url, { onInvalidRecord }).getProjects();

    expect(list).toEqual({ revision: 1, projects: [PROJECT], sessions: [] });
    expect(onInvalidRecord.mock.calls).toEqual([[expect.stringContaining("project 0")]]);
  });

  test("may send unknown and invalid events without ending the channel", async () => {
    const { url, io } = await startStub({ socketPath: "/socket.io" });
    io.on("connection", (socket) => {
      socket.emit("project:starred", {});
      socket.emit("project:updated", null);
      socket.emit("project:updated", { revision: 2, project: PROJECT });
    });
    const onInvalidRecord = jest.fn();

    const event = await new Promise((onEvent, onClose) => {
      const api = createApi(url, { onInvalidRecord });
      addCleanup(api.openChannel({ onOpen() {}, onEvent, onClose }).close);
    });

    expect(event).toEqual({ type: "project:updated", revision: 2, project: PROJECT });
    expect(onInvalidRecord).toHaveBeenCalledTimes(1);
  });
});

describe("a minimal server", () => {
  async function attachTo(sendFrames) {
    const { url, io } = await startStub({ socketPath: "/socket.io" });
    io.on("connection", (socket) => {
      const { attachmentId } = socket.handshake.auth.terminal;
      socket.emit("terminal:attached", { attachmentId, lastInputSequence: null });
      sendFrames(socket);
      socket.disconnect();
    });
    const frames = [];
    const closeError = await new Promise((onClose, reject) => {
      const request = { sessionId: "shell", inputStreamId: "1", columnCount: 50, rowCount: 40 };
      createApi(url)
        .openChannel({ onOpen() {}, onEvent() {}, onClose })
        .attachTerminal(request, ({ offset, data }) =>
          frames.push([offset, `${Buffer.from(data)}`]),
        )
        .catch(reject);
    });
    return { frames, closeError };
  }

  test("may send terminal frames without compression or flow control", async () => {
    const { frames } = await attachTo((socket) => {
      const data = btoa("$ ");
      socket.emit("terminal:snapshot", { offset: 10, columnCount: 50, rowCount: 40, data });
      socket.emit("terminal:output", Buffer.from("ls"));
    });

    expect(frames).toEqual([
      [10, "$ "],
      [12, "ls"],
    ]);
  });

  test("loses the channel after an invalid frame, so that output has no gap", async () => {
    const { frames, closeError } = await attachTo((socket) => {
      socket.emit("terminal:output", 42);
      socket.emit("terminal:output", btoa("after the gap"));
    });

    expect(frames).toEqual([]);
    expect(closeError.code).toBe("invalidResponse");
  });
});

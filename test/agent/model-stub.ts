import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

/** One scripted response of the model. */
export type ModelResponse =
  | { text: string }
  | { commands: string[]; needsApproval?: boolean }
  | { patch: string }
  | { error: string };

interface InputItem {
  role?: string;
  content?: { text?: string }[];
}

const RATE_LIMIT_WINDOWS = [
  { name: "primary", usedPercent: 37, minutes: 300 },
  { name: "secondary", usedPercent: 82, minutes: 10_080 },
];

/** Serves the streaming Responses API on loopback, from a queue of scripted responses. */
export async function startModelStub() {
  const responses: (ModelResponse | Promise<ModelResponse>)[] = [];
  const prompts: string[] = [];

  const server = createServer(async (request, response) => {
    if (request.url !== "/v1/responses") return response.writeHead(404).end();
    const body = (await json(request)) as { input: InputItem[]; text?: { format?: object } };
    // Codex asks for a thread title beside the first turn, with a JSON schema for the answer.
    if (body.text?.format) return sendResponse(response, { text: '{"title":"Stub title"}' });
    const prompt = body.input.findLast((item) => item.role === "user");
    prompts.push(
      prompt?.content
        ?.map((part) => part.text)
        .join("")
        .trim() ?? "",
    );
    sendResponse(response, await (responses.shift() ?? { text: "Done." }));
  });
  // As the agent's proxy, the stub refuses every other host.
  server.on("connect", (_request, socket) => socket.destroy());
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** The newest user message of each request. */
    prompts,
    /** Queues a response that the model sends only when the returned function is called. */
    enqueuePending() {
      let respond!: (response: ModelResponse) => void;
      responses.push(new Promise((resolve) => (respond = resolve)));
      return respond;
    },
    enqueue: (...next: ModelResponse[]) => void responses.push(...next),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

function sendResponse(response: ServerResponse, script: ModelResponse) {
  if ("error" in script) {
    response.writeHead(400, { "content-type": "application/json" });
    response.end(JSON.stringify({ error: { message: script.error } }));
    return;
  }
  response.setHeader("content-type", "text/event-stream");
  for (const { name, usedPercent, minutes } of RATE_LIMIT_WINDOWS) {
    response.setHeader(`x-codex-${name}-used-percent`, usedPercent);
    response.setHeader(`x-codex-${name}-window-minutes`, minutes);
    response.setHeader(`x-codex-${name}-reset-at`, Math.floor(Date.now() / 1000) + minutes * 30);
  }
  const id = randomUUID();
  const usage = { input_tokens: 1, output_tokens: 1, total_tokens: 2 };
  const events = [
    { type: "response.created", response: { id } },
    ...getOutputItems(script).map((item) => ({ type: "response.output_item.done", item })),
    { type: "response.completed", response: { id, usage } },
  ];
  response.end(
    events.map((event) => `event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`).join(""),
  );
}

function getOutputItems(script: Exclude<ModelResponse, { error: string }>) {
  if ("text" in script) {
    const content = [{ type: "output_text", text: script.text }];
    return [{ type: "message", role: "assistant", id: `msg_${randomUUID()}`, content }];
  }
  if ("patch" in script)
    return [createCommandCall({ cmd: `apply_patch <<'EOF'\n${script.patch}\nEOF` })];
  const escalation = {
    sandbox_permissions: "require_escalated",
    justification: "It writes a file.",
  };
  return script.commands.map((cmd) =>
    createCommandCall({ cmd, ...(script.needsApproval && escalation) }),
  );
}

function createCommandCall(parameters: object) {
  const callArguments = JSON.stringify(parameters);
  return {
    type: "function_call",
    call_id: randomUUID(),
    name: "exec_command",
    arguments: callArguments,
  };
}

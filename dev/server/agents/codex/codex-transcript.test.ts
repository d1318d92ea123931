import { parseTranscriptLine } from "./codex-transcript";

const TIMESTAMP = "2027-01-10T09:29:08.390Z";

function parseEvent(payload: object) {
  return parseTranscriptLine(JSON.stringify({ timestamp: TIMESTAMP, type: "event_msg", payload }));
}

function parseItem(item: object) {
  const [event] = parseEvent({ type: "item_completed", item: { id: "item-1", ...item } });
  return event?.type === "entry" ? event.entry : undefined;
}

function parseCommand(fields: object) {
  const command = {
    command: ["/bin/bash", "-lc", "npm test"],
    parsed_cmd: [],
    status: "completed",
  };
  return parseItem({ type: "CommandExecution", ...command, ...fields });
}

test("shows a failed command's script, output and exit code", () => {
  expect(parseCommand({ aggregated_output: "1 failed\n", exit_code: 1 })).toMatchObject({
    tool: { name: "run", summary: "npm test" },
    text: "1 failed\nExit code 1",
  });
});

test.each([
  [["read"], "read"],
  [["search", "search"], "search"],
  [["read", "unknown"], "run"],
])("names a command whose parts are %j as %s", (types, name) => {
  expect(parseCommand({ parsed_cmd: types.map((type) => ({ type })) })?.tool?.name).toBe(name);
});

test("keeps all of 1 MB of tool output", () => {
  const entry = parseCommand({ aggregated_output: "x".repeat(1_000_000) });
  expect(entry?.text).toHaveLength(1_000_000);
});

test("joins the changes of an edit into one unified diff", () => {
  const changes = {
    "/app/a.ts": { type: "update", unified_diff: "@@ -1 +1 @@\n-old\n+new\n" },
    "/app/b.ts": { type: "delete", content: "gone\n" },
  };
  expect(parseItem({ type: "FileChange", changes, status: "completed" })?.text.split("\n")).toEqual(
    [
      "--- /app/a.ts",
      "+++ /app/a.ts",
      "@@ -1 +1 @@",
      "-old",
      "+new",
      "--- /app/b.ts",
      "+++ /app/b.ts",
      "@@ -1,1 +0,0 @@",
      "-gone",
    ],
  );
});

test("shows an MCP call under its server's name", () => {
  const result = { content: [{ type: "text", text: "3 open" }] };
  expect(parseItem({ type: "McpToolCall", server: "tracker", tool: "list", result })).toMatchObject(
    {
      tool: { name: "tracker", summary: "list" },
      text: "3 open",
    },
  );
});

test("keeps an error message that is not an API response", () => {
  const events = parseEvent({
    type: "task_complete",
    turn_id: "t",
    error: { message: "Timed out" },
  });
  expect(events).toMatchObject([{ entry: { text: "Timed out" } }, { status: "error" }]);
});

test("skips an item type that a later Codex adds", () => {
  expect(parseItem({ type: "FutureItem" })).toBeUndefined();
});

test("skips a damaged line", () => {
  expect(parseTranscriptLine('{"type":"event_msg","payl')).toEqual([]);
});

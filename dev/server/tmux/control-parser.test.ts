import fc from "fast-check";

import { createControlParser, type ControlMessage } from "./control-parser";

const GUARD = "1700000000 42 1";

const outputArbitrary = fc.record({
  type: fc.constant("output" as const),
  paneId: fc.nat().map((id) => `%${id}`),
  ageMs: fc.nat(),
  data: fc.uint8Array({ maxLength: 200 }),
});

const replyLineArbitrary = fc.oneof(
  fc.string({ unit: "grapheme" }),
  fc.constantFrom(
    "%end",
    "%end 1700000000 41 1",
    `%begin ${GUARD}`,
    "%extended-output %1 0 : x",
    "%exit",
  ),
);

const messageArbitrary: fc.Arbitrary<ControlMessage> = fc.oneof(
  outputArbitrary,
  fc.record({
    type: fc.constant("reply" as const),
    isError: fc.boolean(),
    lines: fc.array(replyLineArbitrary),
  }),
  fc.record({
    type: fc.constant("notification" as const),
    name: fc.constantFrom("%layout-change", "%pause", "%exit", "%future-notification"),
    fields: fc.array(fc.stringMatching(/^[@%$][0-9]+$/)),
  }),
);

/** Escapes bytes as tmux does: control characters and the backslash become three octal digits. */
function escapeOutput(data: Uint8Array) {
  const escapeByte = (byte: number) =>
    byte < 0x20 || byte === 0x5c
      ? `\\${byte.toString(8).padStart(3, "0")}`
      : String.fromCharCode(byte);
  return Array.from(data, escapeByte).join("");
}

function encodeMessage(message: ControlMessage) {
  if (message.type === "output") {
    return Buffer.from(
      `%extended-output ${message.paneId} ${message.ageMs} : ${escapeOutput(message.data)}\n`,
      "latin1",
    );
  }
  const lines =
    message.type === "reply"
      ? [`%begin ${GUARD}`, ...message.lines, `${message.isError ? "%error" : "%end"} ${GUARD}`]
      : [[message.name, ...message.fields].join(" ")];
  return Buffer.from(`${lines.join("\n")}\n`);
}

function parseStream(stream: Buffer, chunkSize = stream.length) {
  const messages: ControlMessage[] = [];
  const parse = createControlParser((message) => messages.push(message));
  for (let index = 0; index < stream.length; index += chunkSize) {
    parse(stream.subarray(index, index + chunkSize));
  }
  return messages;
}

test("parses any sequence of messages from chunks of any size", () => {
  fc.assert(
    fc.property(fc.array(messageArbitrary), fc.integer({ min: 1, max: 300 }), (messages, size) => {
      expect(parseStream(Buffer.concat(messages.map(encodeMessage)), size)).toEqual(messages);
    }),
  );
});

test("skips the header fields that a later tmux adds to output", () => {
  fc.assert(
    fc.property(outputArbitrary, fc.stringMatching(/^[a-z0-9]{1,20}$/), (output, field) => {
      const line = `%extended-output ${output.paneId} ${output.ageMs} ${field} : ${escapeOutput(output.data)}\n`;
      expect(parseStream(Buffer.from(line, "latin1"))).toEqual([output]);
    }),
  );
});

test("ignores the reply to a command that the client did not send", () => {
  const stream = Buffer.from("%begin 1700000000 7 0\nhook output\n%end 1700000000 7 0\n");
  expect(parseStream(stream)).toEqual([]);
});

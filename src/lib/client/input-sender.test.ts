import { MAX_INPUT_PART_LENGTH } from "@/lib/protocol/terminal-messages";

import { createInputSender } from "./input-sender";

function createFixture() {
  const messages = [];
  const sendInput = createInputSender(async (message) => void messages.push(message));
  return { messages, sendInput };
}

test("sends keys without waiting for earlier acknowledgements", () => {
  const { messages, sendInput } = createFixture();

  void sendInput({ sequence: 1, kind: "keys", data: "a" });
  void sendInput({ sequence: 2, kind: "keys", data: "b" });

  expect(messages).toHaveLength(2);
});

test("splits a large paste into bounded parts, of which only the last is final", async () => {
  const { messages, sendInput } = createFixture();
  const data = "0123456789".repeat(100_000);

  await sendInput({ sequence: 1, kind: "paste", data });

  expect(messages.map((message) => message.data).join("")).toBe(data);
  expect(messages.filter((message) => !message.isPartial)).toEqual([messages.at(-1)]);
  expect(messages.every((message) => message.data.length <= MAX_INPUT_PART_LENGTH)).toBe(true);
});

test("never splits a surrogate pair", async () => {
  const { messages, sendInput } = createFixture();

  await sendInput({ sequence: 1, kind: "paste", data: `a${"😀".repeat(10_000)}` });

  expect(messages.every((message) => message.data.isWellFormed())).toBe(true);
});

test("sends a key typed during a large paste after the paste", async () => {
  const { messages, sendInput } = createFixture();

  await Promise.all([
    sendInput({ sequence: 1, kind: "paste", data: "a".repeat(10_000) }),
    sendInput({ sequence: 2, kind: "keys", data: "\r" }),
  ]);

  expect(messages.at(-1).sequence).toBe(2);
});

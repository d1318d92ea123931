import { createProfileInputSchema } from "./profile";

const EXISTING_PROFILE = {
  id: "1",
  name: "lab",
  baseUrl: "https://lab.example.com",
  keychainKey: "token.1",
};

function parseInput(changes, isTokenRequired = true) {
  const schema = createProfileInputSchema({ otherProfiles: [EXISTING_PROFILE], isTokenRequired });
  return schema.safeParse({
    name: "desk",
    baseUrl: "https://desk.example.com",
    token: "secret",
    ...changes,
  });
}

function getMessages(changes) {
  return parseInput(changes).error?.issues.map(({ message }) => message);
}

test("normalises pasted input", () => {
  const result = parseInput({
    name: " desk ",
    baseUrl: " HTTPS://Desk.Example.com/ \n",
    token: "secret\r\n",
  });

  expect(result.data).toEqual({
    name: "desk",
    baseUrl: "https://desk.example.com",
    token: "secret",
  });
});

test.each(["a", "a".repeat(40), "🚀".repeat(40)])("accepts the name %s", (name) => {
  expect(parseInput({ name }).success).toBe(true);
});

test("rejects a blank name", () => {
  expect(getMessages({ name: "  " })).toEqual(["Enter a name."]);
});

test("rejects a name of 41 characters", () => {
  expect(getMessages({ name: "a".repeat(41) })).toEqual(["Use at most 40 characters."]);
});

test("rejects another profile's address in any spelling", () => {
  expect(getMessages({ baseUrl: " https://LAB.example.com:443// " })).toEqual([
    "“lab” already uses this address.",
  ]);
});

test("rejects a token with a line break inside, without quoting it", () => {
  const [message] = getMessages({ token: "first\nsecond" });

  expect(message).toMatch(/line break/);
  expect(message).not.toMatch(/first|second/);
});

test("rejects an empty token if one is required", () => {
  expect(parseInput({ token: "" }).success).toBe(false);
});

test("accepts an empty token if the saved one can be kept", () => {
  expect(parseInput({ token: " " }, false).data?.token).toBe("");
});

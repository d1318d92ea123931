import { parseAccessToken } from "./access-token";

test.each(["s3cret", "  s3cret\t", "s3cret\r\n", "Bearer s3cret", "Authorization: bearer s3cret"])(
  "reads the token from %j",
  (input) => {
    expect(parseAccessToken(input)).toEqual({ token: "s3cret" });
  },
);

test.each([
  [" \n", "Enter your server's access token"],
  ["s3cret\nmore", "line break"],
  ["s3cret more", "space"],
  ["s3cret…", "character that can't be sent"],
  ["s3cret".repeat(400), "too long"],
])("names the cause without quoting the token, case %#", (input, cause) => {
  const { error } = parseAccessToken(input);

  expect(error).toContain(cause);
  expect(error).not.toContain("s3cret");
});

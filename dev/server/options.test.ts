import { parseOptions } from "./options";
import { TEST_TOKEN } from "./test-token";

test("defaults to the scripted backend on loopback with the test token", () => {
  expect(parseOptions([], {})).toEqual({ host: "127.0.0.1", port: 8787, token: TEST_TOKEN });
});

test("reads the host and the port", () => {
  expect(parseOptions(["--host", "::1", "--port=65535"], {})).toMatchObject({
    host: "::1",
    port: 65_535,
  });
});

test("resolves paths against the directory in which npm was run", () => {
  const argv = ["--tmux", "--tmux-socket", "tmux.sock", "--config", "/etc/panehop.json"];

  expect(parseOptions(argv, { INIT_CWD: "/projects" }).tmux).toEqual({
    directory: "/projects",
    socketPath: "/projects/tmux.sock",
    configPath: "/etc/panehop.json",
  });
});

test("generates a different token for each tmux run", () => {
  const tokens = [{}, { PANEHOP_TOKEN: "" }].map((env) => parseOptions(["--tmux"], env).token);

  expect(tokens).toEqual([
    expect.stringMatching(/^[\w-]{32}$/),
    expect.stringMatching(/^[\w-]{32}$/),
  ]);
  expect(tokens[0]).not.toBe(tokens[1]);
});

test("uses PANEHOP_TOKEN without its surrounding whitespace", () => {
  expect(parseOptions(["--tmux"], { PANEHOP_TOKEN: " secret\n" }).token).toBe("secret");
});

test.each([
  [TEST_TOKEN, "must not be the test token"],
  ["two words", "no spaces"],
])("refuses the PANEHOP_TOKEN %j for tmux", (PANEHOP_TOKEN, message) => {
  expect(() => parseOptions(["--tmux"], { PANEHOP_TOKEN })).toThrow(message);
});

test.each([
  [["--prot", "1"], "Unknown option '--prot'"],
  [["--port"], "argument missing"],
  [["--port", "80a"], 'from 0 to 65535, received "80a"'],
  [["--port", "65536"], "from 0 to 65535"],
  [["--host", ""], "--host must not be empty"],
  [["--config", "panehop.json"], "--config requires --tmux"],
  [["--tmux-socket", "tmux.sock"], "--tmux-socket requires --tmux"],
])("refuses %j", (argv, message) => {
  expect(() => parseOptions(argv, {})).toThrow(message);
});

test("refuses a --tmux-socket that is a regular file", () => {
  expect(() => parseOptions(["--tmux", "--tmux-socket", __filename], {})).toThrow(
    "--tmux-socket must be a socket or an unused path",
  );
});

import fc from "fast-check";

import { parseBaseUrl } from "./base-url";

// The addresses here are only parsed. No test connects to them.

test.each([
  "https://dev.example.com",
  "https://203.0.113.7:8443",
  "https://example.com/tools/Term",
  "http://localhost:8787",
  "http://127.0.0.1:8787/tools/term",
  "http://10.1.2.3",
  "http://172.31.255.255",
  "http://192.168.1.20:8787",
  "http://169.254.10.10",
  "http://100.64.0.1",
  "http://[::1]:8787",
  "http://[fd00::12]:8443",
  "http://[fe80::1]",
  "http://devbox",
  "http://dev_box.local",
  "http://devbox.local.",
  "http://devbox.lan",
  "http://devbox.internal",
  "http://devbox.home.arpa",
  "http://box.example.ts.net",
])("accepts %s unchanged", (address) => {
  expect(parseBaseUrl(address)).toEqual({ baseUrl: address });
});

test.each([
  ["  HTTPS://Dev.Example.COM/ \r\n", "https://dev.example.com"],
  ["https://dev.example.com:443///", "https://dev.example.com"],
  ["http://127.0.0.1:8787/tools/term/", "http://127.0.0.1:8787/tools/term"],
  ["\u200bhttps://dev.example.com\u200e", "https://dev.example.com"],
  ["http://[FD00:0:0::12]", "http://[fd00::12]"],
  ["http://0x7f.1", "http://127.0.0.1"],
  ["dev.example.com", "https://dev.example.com"],
  ["203.0.113.7:8787", "https://203.0.113.7:8787"],
  ["192.168.1.20:8787", "http://192.168.1.20:8787"],
  ["Localhost:8787/", "http://localhost:8787"],
  ["devbox:443", "https://devbox"],
  ["httpbox:8787", "http://httpbox:8787"],
  ["box.example.ts.net", "https://box.example.ts.net"],
  ["box.example.ts.net:8787", "http://box.example.ts.net:8787"],
  ["box.example.ts.net:80", "http://box.example.ts.net"],
])("normalises %j to %s", (input, baseUrl) => {
  expect(parseBaseUrl(input)).toEqual({ baseUrl });
});

test.each([
  "http://example.com",
  "http://100.128.0.1",
  "http://172.32.0.1",
  "http://[2001:db8::1]",
  "http://[::ffff:203.0.113.7]",
  "http://3405803783",
  "http://0xcb007107",
  "http://192.168.1.1.example.com",
  "http://localhost.example.com",
  "http://notts.net",
  "http://example.com/devbox.local",
  "http://example.com\\@devbox.local",
])("requires TLS for %s", (address) => {
  expect(parseBaseUrl(address).error).toContain("Use https://");
});

test.each([
  [" \n", "Enter your server's address"],
  ["ssh://devbox", "Start the address with"],
  ["http:/devbox", "Start the address with"],
  ["https//devbox", "Start the address with"],
  ["https://", "isn't a valid address"],
  ["https://dev box", "spaces or line breaks"],
  ["https://dev.exam\nple.com", "spaces or line breaks"],
  ["https://devbox:99999", "port must be"],
  ["https://devbox:0", "port must be"],
  ["devbox:port", "port must be"],
  ["http://fd00::12", "square brackets"],
  ["http://192.168.1.300", "isn't a valid address"],
  ["https://dev,example.com", "valid host name"],
  ["https://dev..example.com", "valid host name"],
  ["https://bücher.example", "xn--"],
  ["http://devbox.local@example.com", "user name and password"],
  ["https://devbox/?token=abc", "from ? or #"],
  ["https://devbox/#top", "from ? or #"],
  ["http://0.0.0.0:8787", "listens on"],
  [`https://devbox/${"a".repeat(2000)}`, "too long"],
])("names the cause when refusing %j", (input, cause) => {
  expect(parseBaseUrl(input).error).toContain(cause);
});

describe("properties", () => {
  const parameters = { numRuns: 500 };
  const address = fc.oneof(
    fc.webUrl({ authoritySettings: { withIPv4: true, withIPv6: true, withPort: true } }),
    fc.domain(),
    fc.ipV4Extended(),
    fc.string(),
    fc.string({ unit: "binary" }).map((text) => `https://${text}`),
  );
  const octet = fc.nat(255);
  const privateLikeOctet = fc.oneof(octet, fc.constantFrom(10, 100, 127, 168, 169, 172, 192, 254));

  test("returns exactly one of a base URL and an error for any text", () => {
    fc.assert(
      fc.property(address, (input) => Object.keys(parseBaseUrl(input)).length === 1),
      parameters,
    );
  });

  test("leaves its own result unchanged", () => {
    fc.assert(
      fc.property(address, (input) => {
        const { baseUrl } = parseBaseUrl(input);
        fc.pre(baseUrl !== undefined);
        expect(parseBaseUrl(baseUrl)).toEqual({ baseUrl });
      }),
      parameters,
    );
  });

  test("ignores letter case, surrounding whitespace and trailing slashes", () => {
    const whitespace = fc.string({ unit: fc.constantFrom(" ", "\t", "\r", "\n", "\u00a0") });
    fc.assert(
      fc.property(fc.domain(), whitespace, fc.nat(3), (host, padding, slashCount) => {
        const input = `${padding}HTTPS://${host.toUpperCase()}${"/".repeat(slashCount)}${padding}`;
        expect(parseBaseUrl(input)).toEqual(parseBaseUrl(`https://${host}`));
      }),
      parameters,
    );
  });

  test("allows http:// for exactly the private IPv4 addresses, in any notation", () => {
    fc.assert(
      fc.property(privateLikeOctet, privateLikeOctet, octet, octet, (a, b, c, d) => {
        const isPrivate =
          a === 10 ||
          a === 127 ||
          (a === 100 && b >= 64 && b <= 127) ||
          (a === 169 && b === 254) ||
          (a === 172 && b >= 16 && b <= 31) ||
          (a === 192 && b === 168);
        const dotted = [a, b, c, d].join(".");
        const integer = ((a * 256 + b) * 256 + c) * 256 + d;
        for (const host of [dotted, integer, `0x${integer.toString(16)}`, `[::ffff:${dotted}]`]) {
          expect("baseUrl" in parseBaseUrl(`http://${host}`)).toBe(isPrivate);
        }
      }),
      parameters,
    );
  });
});

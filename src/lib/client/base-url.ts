import ipaddr from "ipaddr.js";

import { PRIVATE_ADDRESS_RANGES, PRIVATE_HOST_SUFFIXES } from "./private-hosts";

type BaseUrlResult = { baseUrl: string } | { error: string };

const MAX_ADDRESS_LENGTH = 2000;
const EXAMPLE = "such as https://dev.example.com or http://192.168.1.20:8787";

const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\/\//i;
/** A damaged prefix such as `http:/host` or `https//host`, which would parse as the host `http`. */
const DAMAGED_SCHEME_PATTERN = /^https?(:|;|\/|$)/i;
/** Zero-width and directional characters, which text copied from chat apps often carries. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060]/g;
const HOST_NAME_PATTERN = /^\w[\w-]*(\.\w[\w-]*)*$/;

/**
 * Returns the canonical form of a typed or pasted server address, or a sentence for the user.
 * An address without a scheme gets https://, or http:// if its host is private.
 */
export function parseBaseUrl(input: string): BaseUrlResult {
  const text = input.replace(INVISIBLE_CHARACTER_PATTERN, "").trim();
  const textError = findTextError(text);
  if (textError) return { error: textError };

  const hasScheme = SCHEME_PATTERN.test(text);
  const url = parseUrl(hasScheme ? text : addScheme(text));
  if (!url) return { error: describeUnparsableAddress(text) };
  const urlError = findUrlError(url);
  if (urlError) return { error: urlError };

  return { baseUrl: url.origin + url.pathname.replace(/\/+$/, "") };
}

function findTextError(text: string): string | undefined {
  if (text === "") return "Enter your server's address.";
  if (text.length > MAX_ADDRESS_LENGTH) return "This is too long to be an address.";
  if (/\s/.test(text)) return "An address can't contain spaces or line breaks.";
  // Checked before parsing, because Node converts such a host to Punycode and Expo does not.
  if (/[^ -~]/.test(getAuthority(text))) {
    return "Use only plain letters in the host name. For an international name, enter its xn-- form.";
  }
  const scheme = SCHEME_PATTERN.exec(text)?.[1];
  const isSchemeValid = scheme ? /^https?$/i.test(scheme) : !DAMAGED_SCHEME_PATTERN.test(text);
  return isSchemeValid ? undefined : "Start the address with https:// or http://.";
}

function findUrlError(url: URL): string | undefined {
  if (url.username || url.password) {
    return "Remove the user name and password from the address. The token has its own field.";
  }
  if (url.search || url.hash) return "Remove the part of the address from ? or # onward.";
  if (url.port === "0") return describeUnparsableAddress(url.href);
  if (!parseIpAddress(url.hostname) && !HOST_NAME_PATTERN.test(getHostName(url))) {
    return `This isn't a valid host name. Enter an address ${EXAMPLE}.`;
  }
  if (url.hostname === "0.0.0.0" || url.hostname === "[::]") {
    return "That is the address your server listens on. Enter the machine's own name or IP address.";
  }
  if (url.protocol === "http:" && !isPrivateHost(url)) {
    return "Use https:// for this address. http:// only works on a local or private network.";
  }
  return undefined;
}

function describeUnparsableAddress(text: string): string {
  const authority = getAuthority(text);
  if (ipaddr.IPv6.isValid(authority)) {
    return "Put an IPv6 address in square brackets, such as http://[fd00::12]:8787.";
  }
  const port = /:([^:\]]+)$/.exec(authority)?.[1];
  if (port !== undefined && !(/^\d+$/.test(port) && Number(port) >= 1 && Number(port) <= 65_535)) {
    return "The port must be a number from 1 to 65535.";
  }
  return `This isn't a valid address. Enter one ${EXAMPLE}.`;
}

function addScheme(text: string): string {
  const url = parseUrl(`http://${text}`);
  if (!url || !isPrivateHost(url)) return `https://${text}`;
  // A mesh name without a port is served by the mesh's own TLS proxy.
  const port = /:(\d+)(\/|$)/.exec(text)?.[1];
  const isTlsExpected = port ? port === "443" : getHostName(url).endsWith(".ts.net");
  return isTlsExpected ? `https://${text}` : `http://${text}`;
}

function isPrivateHost(url: URL): boolean {
  const address = parseIpAddress(url.hostname);
  if (address) {
    return PRIVATE_ADDRESS_RANGES.map((range) => ipaddr.parseCIDR(range)).some(
      (range) => range[0].kind() === address.kind() && address.match(range),
    );
  }
  const name = getHostName(url);
  return !name.includes(".") || PRIVATE_HOST_SUFFIXES.some((suffix) => name.endsWith(`.${suffix}`));
}

/** Converts an IPv4-mapped IPv6 address to IPv4, so that it is judged by the IPv4 ranges. */
function parseIpAddress(hostname: string): ipaddr.IPv4 | ipaddr.IPv6 | undefined {
  const text = hostname.replace(/^\[|\]$/g, "");
  return ipaddr.isValid(text) ? ipaddr.process(text) : undefined;
}

/** Omits the final dot of a fully qualified name. */
function getHostName(url: URL): string {
  return url.hostname.replace(/\.$/, "");
}

function getAuthority(text: string): string {
  return text.replace(SCHEME_PATTERN, "").split("/")[0] ?? "";
}

function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

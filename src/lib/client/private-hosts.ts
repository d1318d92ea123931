// The hosts that may be reached without TLS. The address validator and the native configuration
// both read these lists, so this module has no imports.

/** Single-label names, such as `localhost`, are also private. */
export const PRIVATE_HOST_SUFFIXES = ["local", "lan", "internal", "home.arpa", "ts.net"] as const;

export const PRIVATE_ADDRESS_RANGES = [
  "10.0.0.0/8",
  "172.16.0.0/12",
  "192.168.0.0/16",
  "127.0.0.0/8",
  "169.254.0.0/16",
  "100.64.0.0/10",
  "::1/128",
  "fc00::/7",
  "fe80::/10",
] as const;

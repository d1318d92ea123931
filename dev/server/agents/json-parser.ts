/** Returns undefined if `text` is not JSON, for input that a schema then accepts or skips. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

type AccessTokenResult = { token: string } | { error: string };

const MAX_TOKEN_LENGTH = 2000;

/** Returns a typed or pasted token ready for a header, or a sentence that never quotes it. */
export function parseAccessToken(input: string): AccessTokenResult {
  const token = input.trim().replace(/^(authorization: *)?bearer +/i, "");
  if (token === "") return { error: "Enter your server's access token." };
  if (token.length > MAX_TOKEN_LENGTH) return { error: "This is too long to be a token." };
  if (/\s/.test(token)) {
    return { error: "The token has a space or line break inside it. Copy it again in one piece." };
  }
  if (/[^!-~]/.test(token)) {
    return { error: "The token has a character that can't be sent. Copy it again as plain text." };
  }
  return { token };
}

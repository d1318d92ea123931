import { ApiError, type ApiErrorCode } from "@/lib/protocol/api-error";

interface ErrorDescription {
  title: string;
  detail: string;
}

/** Without a `detail`, the error's own message is shown, because it names the specific cause. */
const DESCRIPTIONS: Record<ApiErrorCode, { title: string; detail?: string }> = {
  unauthorized: {
    title: "Authentication failed",
    detail: "The server answered but rejected this token.",
  },
  network: { title: "Can't reach this server" },
  timeout: {
    title: "The server didn't answer",
    detail: "It took too long. Check that the server is running and that your VPN is on.",
  },
  redirect: { title: "This address redirects" },
  invalidResponse: { title: "Unexpected answer" },
  unsupportedProtocol: { title: "This server isn't compatible" },
  socketBlocked: {
    title: "The live connection is blocked",
    detail:
      "The server answers, but its socket doesn't. If it's behind a proxy, let the proxy pass /socket.io/ and WebSocket upgrades.",
  },
  invalidRequest: { title: "The server refused this" },
  notFound: { title: "Not found on the server" },
  conflict: { title: "That's no longer possible" },
  tooLarge: { title: "Too large to send" },
  serverError: { title: "The server had a problem" },
};

export function describeError(error: unknown): ErrorDescription {
  if (error instanceof ApiError) {
    const { title, detail = error.message } = DESCRIPTIONS[error.code];
    return { title, detail };
  }
  const detail = error instanceof Error && error.message ? error.message : "Please try again.";
  return { title: "Something went wrong", detail };
}

import { type AxiosResponse, create } from "axios";

import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from "@/lib/protocol/api-error";

import {
  createNetworkError,
  createServerError,
  createTimeoutError,
  errorBodySchema,
  isServerErrorCode,
  redactToken,
} from "./client-errors";

export const REQUEST_TIMEOUT_MS = 10_000;
const MULTICAST_NAME_ADVICE =
  "Names that end in .local often don't work over a VPN or mobile data. Try the IP address.";

export interface HttpRequest {
  method: string;
  path: string;
  query?: object;
  body?: object;
  timeoutMs?: number;
}

/** Resolves to the parsed body of a 2xx response. */
type SendRequest = (request: HttpRequest) => Promise<unknown>;

interface HttpClientOptions {
  baseUrl: string;
  readToken: () => Promise<string>;
  fetch: typeof fetch;
}

export function createHttpClient({ baseUrl, readToken, fetch }: HttpClientOptions): SendRequest {
  const instance = create({
    baseURL: baseUrl,
    headers: { "Cache-Control": "no-store" },
    validateStatus: null,
    adapter: "fetch",
    // React Native's Request drops `redirect` and `credentials`, so `maxRedirects` and
    // `withCredentials` have no effect there. Both must be passed to fetch itself.
    env: {
      fetch: (input, init) => fetch(input, { ...init, redirect: "manual", credentials: "omit" }),
    },
  });

  return async ({ method, path, query, body, timeoutMs = REQUEST_TIMEOUT_MS }) => {
    const token = await readToken();
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    // axios's own timeout only aborts. On Android, expo/fetch never settles the read of a body
    // that is aborted or cut off, so the request would never settle.
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(() => {
        reject(createTimeoutError(`${method} ${path}`, timeoutMs));
        controller.abort();
      }, timeoutMs);
    });
    const exchange = instance
      .request({
        method,
        url: path,
        params: query,
        data: body,
        signal: controller.signal,
        headers: { Authorization: `Bearer ${token}` },
      })
      .catch((error: unknown) => {
        const reason = redactToken(getInnermostMessage(error), token);
        const isMulticastName = new URL(baseUrl).hostname.endsWith(".local");
        throw createNetworkError(reason, isMulticastName ? MULTICAST_NAME_ADVICE : undefined);
      });
    const response = await Promise.race([exchange, timeout]).finally(() => clearTimeout(timer));
    if (response.status < 200 || response.status >= 300) throw createStatusError(response, token);
    return response.data;
  };
}

function createStatusError({ status, headers, data }: AxiosResponse, token: string): ApiError {
  // A browser reports a redirect that it did not follow as status 0, without its headers.
  if (status === 0 || (status >= 300 && status < 400)) {
    // The query is omitted, because login pages keep secrets and return addresses there.
    const location = redactToken(String(headers.location ?? ""), token).replace(/[?#].*/, "");
    return new ApiError(
      "redirect",
      `It leads to ${location || "another page"}, and Panehop never follows redirects. Enter the final address, or let your proxy pass requests without a login page.`,
    );
  }
  const code = Object.keys(HTTP_STATUS_BY_ERROR_CODE)
    .filter(isServerErrorCode)
    .find((candidate) => HTTP_STATUS_BY_ERROR_CODE[candidate] === status);
  const body = errorBodySchema.safeParse(data).data;
  if (body && code !== "unauthorized") return createServerError(body, token, code);

  // Without an error body, the response came from a proxy or from another program.
  if (code === "unauthorized") return new ApiError(code, "HTTP status 401");
  if (code === "tooLarge") return new ApiError(code, "The server or its proxy refused the size.");
  if (status >= 500) {
    const advice =
      status === 500
        ? "Try again, or check its logs."
        : "Check that it's running behind your proxy.";
    return new ApiError("serverError", `It answered HTTP ${status}. ${advice}`);
  }
  return new ApiError(
    "invalidResponse",
    `Something at this address answered HTTP ${status}. Check the port, the path and your proxy's access rules.`,
  );
}

function getInnermostMessage(error: unknown): string {
  if (!(error instanceof Error)) return "";
  return getInnermostMessage(error.cause) || error.message;
}

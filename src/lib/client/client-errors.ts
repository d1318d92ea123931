import { z } from "zod";

import {
  ApiError,
  HTTP_STATUS_BY_ERROR_CODE,
  type ServerErrorCode,
} from "@/lib/protocol/api-error";

// `describeError` shows the messages in this module to users.

const MAX_SERVER_MESSAGE_LENGTH = 300;
const NETWORK_ADVICE = "Check the address, and that this phone is on the right network or VPN.";

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A code that a newer server added is treated as `fallbackCode`. */
export function createServerError(
  body: ErrorBody,
  token: string,
  fallbackCode: ServerErrorCode = "serverError",
): ApiError {
  const message = redactToken(body.message, token).slice(0, MAX_SERVER_MESSAGE_LENGTH);
  return new ApiError(isServerErrorCode(body.code) ? body.code : fallbackCode, message);
}

/** `reason` is the platform's own text, such as a certificate or DNS failure. */
export function createNetworkError(reason?: string, advice = NETWORK_ADVICE): ApiError {
  return new ApiError("network", reason ? `${advice} (${reason})` : advice);
}

export function createTimeoutError(operation: string, timeoutMs: number): ApiError {
  return new ApiError("timeout", `${operation} timed out after ${timeoutMs} ms`);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return createNetworkError(error instanceof Error ? error.message : undefined);
}

/** Servers, proxies and platform errors may quote a request header. */
export function redactToken(text: string, token: string): string {
  return text.split(token).join("[token]");
}

export function isServerErrorCode(code: string): code is ServerErrorCode {
  return Object.keys(HTTP_STATUS_BY_ERROR_CODE).includes(code);
}

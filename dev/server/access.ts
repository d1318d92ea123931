import { createHash, timingSafeEqual } from "node:crypto";

import { ApiError } from "@/lib/protocol/api-error";

const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?$/;

/** Compares digests, so that the time taken reveals neither the token's length nor a prefix. */
export function isValidToken(received: unknown, token: string): boolean {
  return typeof received === "string" && timingSafeEqual(getDigest(received), getDigest(token));
}

export function parseBearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function createUnauthorizedError(): ApiError {
  return new ApiError("unauthorized", "the access token is missing or invalid");
}

export function isLoopbackOrigin(origin: string | undefined): boolean {
  return origin !== undefined && LOOPBACK_ORIGIN_PATTERN.test(origin);
}

function getDigest(text: string): Buffer {
  return createHash("sha256").update(text).digest();
}

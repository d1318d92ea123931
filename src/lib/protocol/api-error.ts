/** The error codes that a server sends, with the HTTP status of each. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  unauthorized: 401,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  serverError: 500,
} as const;

export type ServerErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
type HttpErrorStatus = (typeof HTTP_STATUS_BY_ERROR_CODE)[ServerErrorCode];

/** The error codes that only a client produces. */
type ClientErrorCode =
  | "network"
  | "timeout"
  | "redirect"
  | "invalidResponse"
  | "unsupportedProtocol"
  | "socketBlocked";

export type ApiErrorCode = ServerErrorCode | ClientErrorCode;

/** Holds no request, response or cause, because those contain the token. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Keeps an `ApiError`, and reports any other failure of a server as `serverError`. */
export function toServerError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return new ApiError("serverError", error instanceof Error ? error.message : String(error));
}

/** A code that only a client produces has no status of its own, and maps to 500. */
export function getHttpStatus(code: ApiErrorCode): HttpErrorStatus {
  const statusByCode: Partial<Record<ApiErrorCode, HttpErrorStatus>> = HTTP_STATUS_BY_ERROR_CODE;
  return statusByCode[code] ?? HTTP_STATUS_BY_ERROR_CODE.serverError;
}

import type { z } from "zod";

import { ApiError } from "./api-error";

/** Throws `tooLarge` for text above its byte limit, and `invalidRequest` for any other violation. */
export function parseRequest<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const { issues } = result.error;
  const isTooLarge = issues.some((issue) => issue.code === "custom" && issue.params?.isTooLarge);
  const message = issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message))
    .join("; ");
  throw new ApiError(isTooLarge ? "tooLarge" : "invalidRequest", message);
}

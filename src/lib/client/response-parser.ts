import { z } from "zod";

import { ApiError } from "@/lib/protocol/api-error";
import { PROTOCOL_VERSION } from "@/lib/protocol/limits";
import { type Health, healthSchema } from "@/lib/protocol/records";

export type InvalidRecordHandler = (message: string) => void;

const protocolVersionSchema = healthSchema.pick({ protocolVersion: true });

export function parseResponse<Value>(schema: z.ZodType<Value>, body: unknown): Value {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const isHtml = typeof body === "string" && body.trimStart().startsWith("<");
  throw new ApiError(
    "invalidResponse",
    isHtml
      ? "This address returned a web page, not a Panehop server's answer. Check the port and path, and whether a login page is in the way."
      : `The answer isn't in the format Panehop expects (${describeIssue(result.error)}).`,
  );
}

/** Checks `protocolVersion` first, because another version may have other fields. */
export function parseHealth(body: unknown): Health {
  const { protocolVersion } = parseResponse(protocolVersionSchema, body);
  if (protocolVersion !== PROTOCOL_VERSION) {
    const outdatedSide = protocolVersion > PROTOCOL_VERSION ? "the app" : "the server";
    throw new ApiError(
      "unsupportedProtocol",
      `The server uses protocol version ${protocolVersion} and this app uses version ${PROTOCOL_VERSION}. Update ${outdatedSide}.`,
    );
  }
  return parseResponse(healthSchema, body);
}

/** A schema for an array that skips and reports each invalid record, and keeps the others. */
export function createListSchema<Value>(
  recordName: string,
  recordSchema: z.ZodType<Value>,
  onInvalidRecord: InvalidRecordHandler,
): z.ZodType<Value[]> {
  return z.array(z.unknown()).transform((records) =>
    records.flatMap((record, index) => {
      const result = recordSchema.safeParse(record);
      if (result.success) return [result.data];
      onInvalidRecord(`Skipped invalid ${recordName} ${index} (${describeIssue(result.error)})`);
      return [];
    }),
  );
}

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
}

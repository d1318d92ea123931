import type { Socket } from "socket.io";
import type { z } from "zod";

import { toServerError } from "@/lib/protocol/api-error";
import { parseRequest } from "@/lib/protocol/request-parser";

/**
 * Validates the payload of `event` and calls `handle` synchronously, which keeps events in order.
 * A requested acknowledgement is the handler's result, `{}`, or `{ error: { code, message } }`.
 */
export function handleSocketEvent<Payload>(
  socket: Socket,
  event: string,
  schema: z.ZodType<Payload>,
  handle: (payload: Payload) => Promise<object | void> | void,
): void {
  socket.on(event, async (...values: unknown[]) => {
    const acknowledge = values.find((value) => typeof value === "function");
    const payload = values.find((value) => value !== acknowledge);
    try {
      const result = await handle(parseRequest(schema, payload));
      acknowledge?.(result ?? {});
    } catch (error) {
      const { code, message } = toServerError(error);
      if (acknowledge) acknowledge({ error: { code, message } });
      else console.error(`${event}: ${message}`);
    }
  });
}

import { ApiError } from "@/lib/protocol/api-error";
import type { Health } from "@/lib/protocol/records";
import type { ServerApi } from "@/lib/protocol/server-api";

/** Checks HTTP first, because only its errors tell a wrong address from a wrong token. */
export async function testConnection(api: ServerApi): Promise<Health> {
  const health = await api.getHealth();
  await new Promise<void>((resolve, reject) => {
    const channel = api.openChannel({
      onOpen() {
        channel.close();
        resolve();
      },
      onEvent() {},
      onClose: (error) => reject(explainSocketFailure(error)),
    });
  });
  return health;
}

/** Reinterprets the error of a channel that failed to open although HTTP works. */
export function explainSocketFailure(error: ApiError): ApiError {
  return error.code === "network" || error.code === "timeout"
    ? new ApiError("socketBlocked", "GET /health succeeded, but the socket handshake failed")
    : error;
}

import type { ApiError } from "@/lib/protocol/api-error";
import type { ServerEvent } from "@/lib/protocol/events";
import type { Health } from "@/lib/protocol/records";
import type { ServerApi, ServerChannel } from "@/lib/protocol/server-api";

import { createTimeoutError, toApiError } from "./client-errors";
import { explainSocketFailure } from "./connection-test";

/** Well above one round trip of 800 ms behind a full queue, and within the 5 s detection limit. */
export const PROBE_TIMEOUT_MS = 3000;

/** No callback is called synchronously from `startConnectionAttempt`, or after `cancel`. */
interface ConnectionAttemptOptions {
  /**
   * If true, the channel opens without a health check before it, which saves two round trips.
   * Otherwise the check comes first, because only HTTP errors name their cause.
   */
  isServerVerified: boolean;
  onHealth(health: Health): void;
  onChannel(channel: ServerChannel): void;
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  onActivity(): void;
  onFailure(error: ApiError): void;
  /** Replaces `onFailure` if the channel is lost during a probe. */
  onProbeFailure(error: ApiError): void;
  /** Follows `onFailure` with the cause, once HTTP has shown why the channel did not open. */
  onDiagnosis(error: ApiError): void;
}

export interface ConnectionAttempt {
  getChannel(): ServerChannel | undefined;
  isRunning(): boolean;
  probe(): void;
  cancel(): void;
}

/** The life of one channel: the health check, the handshake, and probes until it is lost. */
export function startConnectionAttempt(
  api: ServerApi,
  options: ConnectionAttemptOptions,
): ConnectionAttempt {
  let phase: "opening" | "open" | "failed" | "cancelled" = "opening";
  let channel: ServerChannel | undefined;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  if (options.isServerVerified) void Promise.resolve().then(openChannel);
  else void updateHealth().then((error) => (error ? failAttempt(error) : openChannel()));

  function isRunning(): boolean {
    return phase === "opening" || phase === "open";
  }

  /** Resolves to the error, if the request fails. */
  async function updateHealth(): Promise<ApiError | undefined> {
    let health: Health;
    try {
      health = await api.getHealth();
    } catch (error) {
      return toApiError(error);
    }
    if (phase !== "cancelled") options.onHealth(health);
    return undefined;
  }

  function openChannel(): void {
    if (phase !== "opening") return;
    channel = api.openChannel({
      onOpen: handleOpen,
      onEvent(event) {
        recordActivity();
        options.onEvent(event);
      },
      onActivity: recordActivity,
      onClose: handleClose,
    });
    options.onChannel(channel);
  }

  function handleOpen(): void {
    phase = "open";
    recordActivity();
    options.onOpen();
    if (!options.isServerVerified) return;
    // The server may have been upgraded while it was unreachable. Any other error here says
    // nothing about the open channel, and the previous health response stays in use.
    void updateHealth().then((error) => {
      if (error?.code === "unsupportedProtocol" || error?.code === "unauthorized")
        failAttempt(error);
    });
  }

  function handleClose(error: ApiError): void {
    const hasOpened = phase === "open";
    failAttempt(error);
    if (hasOpened || error.code === "unauthorized") return;
    // A proxy's 401 reaches a WebSocket as a bare transport error.
    void updateHealth().then((healthError) => {
      if (phase === "failed") options.onDiagnosis(healthError ?? explainSocketFailure(error));
    });
  }

  function recordActivity(): void {
    options.onActivity();
    // The answer to a ping may be queued behind other packets, which show that the link works.
    if (probeTimer !== undefined) restartProbeTimer();
  }

  function restartProbeTimer(): void {
    clearTimeout(probeTimer);
    probeTimer = setTimeout(
      () => failAttempt(createTimeoutError("Ping", PROBE_TIMEOUT_MS)),
      PROBE_TIMEOUT_MS,
    );
  }

  function stopProbeTimer(): void {
    clearTimeout(probeTimer);
    probeTimer = undefined;
  }

  function endAttempt(finalPhase: "failed" | "cancelled"): void {
    phase = finalPhase;
    stopProbeTimer();
    channel?.close();
    channel = undefined;
  }

  function failAttempt(error: ApiError): void {
    if (!isRunning()) return;
    const isProbeFailure = probeTimer !== undefined && error.code !== "unauthorized";
    endAttempt("failed");
    if (isProbeFailure) options.onProbeFailure(error);
    else options.onFailure(error);
  }

  return {
    getChannel: () => channel,
    isRunning,
    probe() {
      if (!channel || phase !== "open" || probeTimer !== undefined) return;
      restartProbeTimer();
      channel.ping().then(stopProbeTimer, (error: unknown) => failAttempt(toApiError(error)));
    },
    cancel: () => endAttempt("cancelled"),
  };
}

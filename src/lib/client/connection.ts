import { createEmitter, type Unsubscribe } from "@/lib/emitter";
import { ApiError, hasErrorCode } from "@/lib/protocol/api-error";
import type { ServerEvent } from "@/lib/protocol/events";
import type { Health } from "@/lib/protocol/records";
import type { ServerApi, ServerChannel } from "@/lib/protocol/server-api";

import { type ConnectionAttempt, startConnectionAttempt } from "./connection-attempt";
import { getRetryDelayMs } from "./retry-delay";

export type ConnectionState =
  | "disconnected"
  | "connecting"
  | "connected"
  | "reconnecting"
  | "authFailed";

export interface ConnectionStatus {
  state: ConnectionState;
  /** The latest health response. It is kept while reconnecting. */
  health?: Health;
  /** Why the last attempt failed or the connection was lost. */
  error?: ApiError;
  /** Epoch ms. Undefined while an attempt is running or there is no network. */
  nextRetryAt?: number;
  /** Epoch ms of the last packet from the server, as of the last change of status. */
  lastReceivedAt?: number;
}

export interface Connection {
  getStatus(): ConnectionStatus;
  subscribeToStatus(listener: (status: ConnectionStatus) => void): Unsubscribe;
  subscribeToEvents(listener: (event: ServerEvent) => void): Unsubscribe;
  /** The channel that is open or opening. */
  getChannel(): ServerChannel | undefined;
  /** Reports each new channel before it opens, so that a request can join its handshake. */
  subscribeToChannels(listener: (channel: ServerChannel) => void): Unsubscribe;
  /** Leaves `disconnected` or `authFailed`. */
  start(): void;
  stop(): void;
  /** Skips the wait for the next retry. If connected, checks that the server still answers. */
  retryNow(): void;
  /** Call with the initial state, then on every change, including a switch of network. */
  setNetworkAvailable(isAvailable: boolean): void;
  /** Takes the error of any request, so that a 401 sets `authFailed`, even while stopped. */
  reportError(error: unknown): void;
}

/**
 * | From                              | Trigger                    | To           |
 * | --------------------------------- | -------------------------- | ------------ |
 * | disconnected, authFailed          | start                      | connecting   |
 * | connecting, reconnecting          | the channel opens          | connected    |
 * | connecting, connected             | failure, change of network | reconnecting |
 * | any state                         | 401                        | authFailed   |
 * | any state except authFailed       | stop                       | disconnected |
 */
export function createConnection(api: ServerApi): Connection {
  const statusEmitter = createEmitter<ConnectionStatus>();
  const eventEmitter = createEmitter<ServerEvent>();
  const channelEmitter = createEmitter<ServerChannel>();
  let status: ConnectionStatus = { state: "disconnected" };
  let attempt: ConnectionAttempt | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  /** Undefined until the first report. */
  let isNetworkAvailable: boolean | undefined;
  let lastReceivedAt: number | undefined;

  function setStatus(next: ConnectionStatus): void {
    status = { health: status.health, lastReceivedAt, ...next };
    statusEmitter.emit(status);
  }

  function isStarted(): boolean {
    return status.state !== "disconnected" && status.state !== "authFailed";
  }

  function cancelWork(): void {
    clearTimeout(retryTimer);
    attempt?.cancel();
    attempt = undefined;
  }

  function startAttempt(state: "connecting" | "reconnecting", error?: ApiError): void {
    cancelWork();
    attempt = startConnectionAttempt(api, {
      isServerVerified: status.health !== undefined && !isAddressError(error),
      onChannel: channelEmitter.emit,
      onEvent: eventEmitter.emit,
      onActivity() {
        lastReceivedAt = Date.now();
      },
      onHealth: (health) => setStatus({ ...status, health }),
      onOpen() {
        retryCount = 0;
        setStatus({ state: "connected" });
      },
      onFailure: handleFailure,
      // A probe follows a user's action, so its failure is retried without the first delay.
      onProbeFailure: (probeError) => startAttempt("reconnecting", probeError),
      onDiagnosis(cause) {
        if (cause.code === "unauthorized") handleFailure(cause);
        else setStatus({ ...status, error: cause });
      },
    });
    setStatus({ state, error });
  }

  function handleFailure(error: ApiError): void {
    if (error.code === "unauthorized") {
      cancelWork();
      return setStatus({ state: "authFailed", error });
    }
    if (isNetworkAvailable === false) return setStatus({ state: "reconnecting", error });
    const delayMs = getRetryDelayMs(retryCount++);
    retryTimer = setTimeout(() => startAttempt("reconnecting", status.error), delayMs);
    setStatus({ state: "reconnecting", error, nextRetryAt: Date.now() + delayMs });
  }

  function retryNow(): void {
    if (status.state === "connected") attempt?.probe();
    else if (isStarted() && !attempt?.isRunning()) startAttempt("reconnecting", status.error);
  }

  function waitForNetwork(): void {
    cancelWork();
    handleFailure(new ApiError("network", "This phone isn't connected to a network."));
  }

  return {
    getStatus: () => status,
    subscribeToStatus: statusEmitter.subscribe,
    subscribeToEvents: eventEmitter.subscribe,
    getChannel: () => attempt?.getChannel(),
    subscribeToChannels: channelEmitter.subscribe,
    start() {
      if (isStarted()) return;
      retryCount = 0;
      if (isNetworkAvailable === false) waitForNetwork();
      else startAttempt("connecting");
    },
    stop() {
      cancelWork();
      if (isStarted()) setStatus({ state: "disconnected" });
    },
    retryNow,
    setNetworkAvailable(isAvailable) {
      const isFirstReport = isNetworkAvailable === undefined;
      isNetworkAvailable = isAvailable;
      if (!isStarted()) return;
      if (!isAvailable) return waitForNetwork();
      if (isFirstReport) return retryNow();
      // The old socket is bound to the previous network, and a probe would take seconds to fail.
      retryCount = 0;
      startAttempt(status.state === "connecting" ? "connecting" : "reconnecting");
    },
    reportError(error) {
      if (hasErrorCode(error, "unauthorized")) handleFailure(error);
    },
  };
}

/** True if something other than a compatible server answered at the address. */
function isAddressError(error: ApiError | undefined): boolean {
  return ["redirect", "invalidResponse", "unsupportedProtocol"].includes(error?.code ?? "");
}

import { ApiError } from "@/lib/protocol/api-error";

/**
 * Puts a controllable network between a client and an in-memory ServerApi. Every message takes
 * half of `roundTripMs`, so tests use fake timers.
 */
export function createFakeNetwork(serverApi, { roundTripMs = 100 } = {}) {
  const channels = new Set();
  const state = {
    serverApi,
    /** While set, every health request and handshake fails with this code. */
    httpErrorCode: undefined,
    socketErrorCode: undefined,
    healthRequestCount: 0,
    handshakeTimes: [],
    attachRequests: [],
    resizes: [],
  };

  async function getHealth() {
    state.healthRequestCount++;
    await new Promise((resolve) => setTimeout(resolve, roundTripMs));
    if (state.httpErrorCode) throw new ApiError(state.httpErrorCode, "HTTP failure");
    return state.serverApi.getHealth();
  }

  function openChannel(listener) {
    const pendingRejections = new Set();
    let remote;
    let isSilent = false;
    let isClosed = false;

    const transmit = (deliver) => {
      if (!isSilent) setTimeout(() => isSilent || deliver(), roundTripMs / 2);
    };
    const toClient = (deliver) => transmit(() => isClosed || deliver());
    const request = (run) =>
      new Promise((resolve, reject) => {
        pendingRejections.add(reject);
        transmit(
          () =>
            remote &&
            run().then(
              (value) => toClient(() => resolve(value)),
              (error) => toClient(() => reject(error)),
            ),
        );
      });

    function close() {
      isClosed = true;
      channels.delete(controls);
      transmit(() => remote?.close());
      for (const reject of pendingRejections) reject(new ApiError("network", "closed"));
    }

    function fail(code) {
      isSilent = true;
      remote?.close();
      close();
      listener.onClose(new ApiError(code, "socket failure"));
    }

    const controls = {
      fail,
      silence() {
        isSilent = true;
      },
    };
    channels.add(controls);
    state.handshakeTimes.push(Date.now());
    const handshakeTimer = setTimeout(() => isClosed || fail("timeout"), 10_000);
    transmit(() => {
      const code = state.socketErrorCode;
      if (code) return toClient(() => fail(code));
      remote = state.serverApi.openChannel({
        onOpen: () =>
          toClient(() => {
            clearTimeout(handshakeTimer);
            listener.onOpen();
          }),
        onEvent: (event) => toClient(() => listener.onEvent(event)),
        onClose: (error) => toClient(() => fail(error.code)),
      });
    });

    return {
      ping: () => request(() => remote.ping()),
      async attachTerminal(attachRequest, onFrame) {
        state.attachRequests.push(attachRequest);
        const attachment = await request(() =>
          remote.attachTerminal(attachRequest, (frame) => toClient(() => onFrame(frame))),
        );
        return {
          lastInputSequence: attachment.lastInputSequence,
          sendInput: (input) => request(() => attachment.sendInput(input)),
          resize(size) {
            state.resizes.push(size);
            transmit(() => attachment.resize(size));
          },
          acknowledgeOutput() {},
          detach: () => transmit(attachment.detach),
        };
      },
      close,
    };
  }

  return {
    api: { getHealth, openChannel },
    state,
    getOpenChannelCount: () => channels.size,
    /** Makes later requests and handshakes fail with `code`, or succeed again without one. */
    setFailure(code) {
      state.httpErrorCode = code;
      state.socketErrorCode = code;
    },
    /** Closes every channel, and loses the messages in transit. */
    resetChannels() {
      for (const channel of Array.from(channels)) channel.fail("network");
    },
    /** Loses every further message of the current channels, without a close. */
    silenceChannels() {
      for (const channel of channels) channel.silence();
    },
  };
}

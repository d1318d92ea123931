import { Fetch } from "engine.io-client";

/**
 * Engine.IO's long polling over `fetch`. The library's own transports follow redirects, and a
 * redirected POST would carry the handshake's token and every keystroke to another host.
 */
export function createPollingTransport(fetch: typeof globalThis.fetch): typeof Fetch {
  return class extends Fetch {
    override doPoll(): void {
      this.sendRequest("GET", undefined, (text) => this.onData(text));
    }

    override doWrite(data: string, callback: () => void): void {
      this.sendRequest("POST", data, callback);
    }

    private sendRequest(
      method: string,
      body: string | undefined,
      onText: (text: string) => void,
    ): void {
      const headers = { ...this.opts.extraHeaders, "Content-Type": "text/plain;charset=UTF-8" };
      fetch(this.uri(), { method, body, headers, redirect: "manual", credentials: "omit" })
        .then(async (response) => {
          if (!response.ok) throw new Error(`HTTP status ${response.status}`);
          onText(await response.text());
        })
        .catch((error: unknown) => this.onError(`polling ${method} failed`, error));
    }
  };
}

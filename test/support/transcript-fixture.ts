import { when } from "@legendapp/state";

import { createDemoServer, type DemoServer } from "@/lib/demo/demo-server";
import { createServerStore } from "@/state/server/server-store";
import { createToastStore } from "@/state/toast-store";

import { createFakePhone } from "../fakes/fake-phone";
import { addAgent, AGENT_ID } from "./agent-session";
import { addCleanup } from "./cleanup";

/** One profile's stores over an in-memory server. A test replaces a method of `api` to inject a fault. */
export async function createTranscriptFixture({ entryCount = 0 } = {}) {
  const backend = createDemoServer({ isAutoplayEnabled: false, hasSampleData: false });
  addCleanup(backend.close);
  addAgent(backend, { entryCount });
  const fixture = launchStores(backend, createFakePhone());
  await fixture.connect();
  return fixture;
}

function launchStores(backend: DemoServer, phone: ReturnType<typeof createFakePhone>) {
  const api = { ...backend.api };
  const toasts = createToastStore();
  const server = createServerStore({ profileId: "1", api, adapters: phone.adapters, toasts });
  addCleanup(toasts.dispose);
  addCleanup(server.dispose);

  return {
    ...server.transcripts,
    api,
    backend,
    phone,
    server,
    toasts,
    async connect() {
      server.connection.start();
      await when(() => server.status$.get().state === "connected");
      await server.projects.refresh();
    },
    open(sessionId = AGENT_ID) {
      const close = server.transcripts.openTranscript(sessionId);
      const transcript = server.transcripts.getTranscript(sessionId)!;
      const getTexts = () => transcript.window$.get()?.entries.map(({ text }) => text) ?? [];
      const waitForText = (text: string) => when(() => getTexts().includes(text));
      return { ...transcript, close, getTexts, waitForText };
    },
    /** Creates new stores on the same storage. They are not connected. */
    restart() {
      server.dispose();
      return launchStores(backend, phone);
    },
  };
}

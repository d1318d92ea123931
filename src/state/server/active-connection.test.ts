import { when } from "@legendapp/state";

import { createFakePhone } from "../../../test/fakes/fake-phone";
import { addProfile, startRuntime, startServerForTest } from "../../../test/support/test-runtime";

async function startConnectedRuntime(phone = createFakePhone()) {
  const { runtime } = startRuntime(phone);
  return { phone, runtime, ...(await addProfile(runtime, await startServerForTest())) };
}

test("keeps the launch's connection when the first network report arrives late", async () => {
  const phone = createFakePhone();
  let reportNetwork;
  phone.adapters.network.subscribe = (listener) => {
    reportNetwork = listener;
    return () => {};
  };
  const { connection } = await startConnectedRuntime(phone);
  const channel = connection.getChannel();

  reportNetwork(true);

  expect(connection.getChannel() === channel).toBe(true);
});

test("probes the connection when the app returns to the foreground", async () => {
  const { phone, connection } = await startConnectedRuntime();
  const ping = jest.spyOn(connection.getChannel(), "ping");
  phone.setForeground(false);

  phone.setForeground(true);

  expect(ping).toHaveBeenCalledTimes(1);
});

test("connects when a background launch reaches the foreground", async () => {
  const { phone, runtime } = await startConnectedRuntime();
  runtime.dispose();
  phone.setForeground(false);
  const { status$ } = startRuntime(phone).stores.servers.getActiveServer();

  phone.setForeground(true);

  expect(await when(() => status$.get().state === "connected")).toBe(true);
});

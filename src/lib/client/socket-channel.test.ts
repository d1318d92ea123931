import { once } from "node:events";
import { createServer } from "node:http";

import { addCleanup } from "../../../test/support/cleanup";
import { waitUntil } from "../../../test/support/wait-until";
import { openSocketChannel } from "./socket-channel";

test("closes a WebSocket whose upgrade request has not been answered", async () => {
  const server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  addCleanup(() => server.close());
  const channel = openSocketChannel({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    readToken: async () => "token",
    listener: { onOpen() {}, onEvent() {}, onClose() {} },
    onInvalidRecord() {},
  });
  const [, connection] = await once(server, "upgrade");
  addCleanup(() => connection.destroy());
  connection.resume();

  channel.close();

  await waitUntil(() => expect(connection.readableEnded).toBe(true));
});

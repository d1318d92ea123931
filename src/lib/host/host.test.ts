import { createFakeBackendHost } from "../../../test/fakes/fake-backend";
import { createDeferred } from "../../../test/support/deferred";

const APPROVAL = { id: "approval", question: "Run?", options: [{ id: "allow", label: "Allow" }] };
const ANSWER = { inputRequestId: "approval", optionId: "allow" };

function createListener() {
  return { onOpen: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() };
}

test("passes one of two simultaneous answers to a backend that is slow to report status", async () => {
  const { api, registry, backend } = createFakeBackendHost();
  registry.updateSession("agent", { status: "needsInput", inputRequest: APPROVAL });

  await Promise.allSettled([api.sendAnswer("agent", ANSWER), api.sendAnswer("agent", ANSWER)]);

  expect(backend.sendAnswer).toHaveBeenCalledTimes(1);
});

test("keeps the next question that the backend raises while it takes an answer", async () => {
  const { api, registry, backend } = createFakeBackendHost();
  registry.updateSession("agent", { status: "needsInput", inputRequest: APPROVAL });
  backend.sendAnswer.mockImplementation(async () => {
    registry.updateSession("agent", { inputRequest: { ...APPROVAL, id: "next" } });
  });

  await api.sendAnswer("agent", ANSWER);

  expect(registry.getSession("agent").inputRequest?.id).toBe("next");
});

test("keeps the question pending when the backend fails to answer it", async () => {
  const { api, registry, backend } = createFakeBackendHost();
  registry.updateSession("agent", { status: "needsInput", inputRequest: APPROVAL });
  backend.sendAnswer.mockRejectedValue(new Error("send-keys failed"));

  await expect(api.sendAnswer("agent", ANSWER)).rejects.toThrow("send-keys failed");

  expect(registry.getSession("agent").inputRequest).toEqual(APPROVAL);
});

test("refuses a queued reply when an approval opens before its turn", async () => {
  const { api, registry, backend } = createFakeBackendHost();
  const firstDelivery = createDeferred();
  backend.sendReply.mockImplementationOnce(async () => {
    await firstDelivery.promise;
    registry.updateSession("agent", { status: "needsInput", inputRequest: APPROVAL });
  });
  const first = api.sendReply("agent", { requestId: "first", text: "first" });
  const second = api.sendReply("agent", { requestId: "second", text: "yes" });

  firstDelivery.resolve();

  await expect(second).rejects.toMatchObject({ code: "conflict" });
  await expect(first).resolves.toBeUndefined();
});

test("does not interrupt an agent that is idle", async () => {
  const { api, backend } = createFakeBackendHost();

  await api.interruptSession("agent");

  expect(backend.interruptSession).not.toHaveBeenCalled();
});

test("reports a backend's own exception as serverError", async () => {
  const { api, backend } = createFakeBackendHost();
  backend.getAccounts.mockRejectedValue(new Error("disk failure"));

  await expect(api.getAccounts()).rejects.toMatchObject({
    code: "serverError",
    message: "disk failure",
  });
});

test("calls no listener method of a channel that closes before it opens", async () => {
  const { api, registry } = createFakeBackendHost();
  const listener = createListener();

  api.openChannel(listener).close();
  await api.getHealth();
  registry.updateSession("agent", { status: "running" });

  expect(Object.values(listener).flatMap((method) => method.mock.calls)).toEqual([]);
});

test("reports its own shutdown to each open channel once", () => {
  const { api, close } = createFakeBackendHost();
  const listener = createListener();
  api.openChannel(listener);

  close();
  close();

  expect(listener.onClose.mock.calls).toMatchObject([[{ code: "network" }]]);
});

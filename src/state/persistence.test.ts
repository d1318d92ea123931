import { z } from "zod";

import { createFakePhone } from "../../test/fakes/fake-phone";
import { createPersistence } from "./persistence";

function createFixture() {
  const phone = createFakePhone();
  const store = phone.adapters.storage.openStore("test");
  return { phone, store, persistence: createPersistence(store, phone.adapters.lifecycle) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("stores data with its format version", () => {
  const { store, persistence } = createFixture();

  persistence.write("count", 3);

  expect(store.getString("count")).toBe('{"version":1,"data":3}');
});

test.each([
  ["truncated JSON", '{"version":1,"da'],
  ["another format version", '{"version":2,"data":3}'],
  ["data of another type", '{"version":1,"data":"3"}'],
])("ignores %s", (_, text) => {
  jest.spyOn(console, "warn").mockImplementation();
  const { store, persistence } = createFixture();
  store.set("count", text);

  expect(persistence.read("count", z.number())).toBeUndefined();
});

test("writes a batch of changes once", () => {
  const { store, persistence } = createFixture();
  const set = jest.spyOn(store, "set");

  for (const count of [1, 2, 3]) persistence.scheduleWrite("count", () => count);
  jest.runAllTimers();

  expect(set.mock.calls).toEqual([["count", '{"version":1,"data":3}']]);
});

test("writes the pending batch when the app leaves the foreground", () => {
  const { phone, persistence } = createFixture();
  persistence.scheduleWrite("count", () => 3);

  phone.setForeground(false);

  expect(persistence.read("count", z.number())).toBe(3);
});

test("writes without a timer in the background", () => {
  const { phone, persistence } = createFixture();
  phone.setForeground(false);

  persistence.scheduleWrite("count", () => 3);

  expect(persistence.read("count", z.number())).toBe(3);
});

test("does not reach the store after close", () => {
  const { store, persistence } = createFixture();
  persistence.close();

  persistence.write("count", 3);

  expect(store.getAllKeys()).toEqual([]);
});

import { createEmitter } from "./emitter";

test("stops calling a listener after it unsubscribes", () => {
  const emitter = createEmitter();
  const listener = jest.fn();
  const unsubscribe = emitter.subscribe(listener);

  emitter.emit("first");
  unsubscribe();
  emitter.emit("second");

  expect(listener.mock.calls).toEqual([["first"]]);
});

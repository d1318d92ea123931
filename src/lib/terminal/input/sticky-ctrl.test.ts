import { createStickyCtrl } from "./sticky-ctrl";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("applies to the next key only after one tap", () => {
  const ctrl = createStickyCtrl();

  ctrl.handleTap();

  expect([ctrl.consumeModifier(), ctrl.consumeModifier()]).toEqual([true, false]);
});

test("applies to every key after a double tap", () => {
  const ctrl = createStickyCtrl();

  ctrl.handleTap();
  ctrl.handleTap();

  expect([ctrl.consumeModifier(), ctrl.consumeModifier()]).toEqual([true, true]);
});

test("turns off on a slow second tap", () => {
  const ctrl = createStickyCtrl();
  ctrl.handleTap();
  jest.advanceTimersByTime(1000);

  ctrl.handleTap();

  expect(ctrl.getState()).toBe("off");
});

test("turns off on a tap while locked", () => {
  const ctrl = createStickyCtrl();
  ctrl.lock();

  ctrl.handleTap();

  expect(ctrl.getState()).toBe("off");
});

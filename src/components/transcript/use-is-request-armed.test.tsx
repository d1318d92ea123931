import { act, renderHook } from "@testing-library/react-native";

import { ARMING_DELAY_MS, useIsRequestArmed } from "./use-is-request-armed";

function renderArming(initialId: string | undefined) {
  return renderHook(useIsRequestArmed, { initialProps: initialId });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("arms a first request at once", () => {
  const { result, rerender } = renderArming(undefined);

  rerender("A");

  expect(result.current).toBe(true);
});

test("does not arm a request that has just replaced another", () => {
  const { result, rerender } = renderArming("A");

  rerender("B");

  expect(result.current).toBe(false);
});

test("does not arm a request that closely follows an answered one", () => {
  const { result, rerender } = renderArming("A");

  rerender(undefined);
  rerender("B");

  expect(result.current).toBe(false);
});

test("arms a replacement after ARMING_DELAY_MS", () => {
  const { result, rerender } = renderArming("A");
  rerender("B");

  act(() => jest.advanceTimersByTime(ARMING_DELAY_MS));

  expect(result.current).toBe(true);
});

import { act, renderHook } from "@testing-library/react-native";

import { INPUT_PROTECTION_MS } from "@/constants/input-protection";

import { useIsRequestAnswerable } from "./use-is-request-answerable";

function renderRequestHook(initialId: string | undefined) {
  return renderHook(useIsRequestAnswerable, { initialProps: initialId });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("accepts an answer to a first request at once", () => {
  const { result, rerender } = renderRequestHook(undefined);

  rerender("A");

  expect(result.current).toBe(true);
});

test("refuses an answer to a request that has just replaced another", () => {
  const { result, rerender } = renderRequestHook("A");

  rerender("B");

  expect(result.current).toBe(false);
});

test("refuses an answer to a request that closely follows an answered one", () => {
  const { result, rerender } = renderRequestHook("A");

  rerender(undefined);
  rerender("B");

  expect(result.current).toBe(false);
});

test("accepts an answer to a replacement after INPUT_PROTECTION_MS", () => {
  const { result, rerender } = renderRequestHook("A");
  rerender("B");

  act(() => jest.advanceTimersByTime(INPUT_PROTECTION_MS));

  expect(result.current).toBe(true);
});

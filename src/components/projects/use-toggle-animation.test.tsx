import { act, renderHook } from "@testing-library/react-native";

import { sizes } from "@/constants/theme";

import { useToggleAnimation } from "./use-toggle-animation";

/** Toggles the project at index 1, and returns a function that gives the keyframes of a row. */
function toggleProject({ addedRowCount = 3, isMotionReduced = false } = {}) {
  jest
    .spyOn(require("react-native-reanimated"), "useReducedMotion")
    .mockReturnValue(isMotionReduced);
  const { result } = renderHook(useToggleAnimation);
  act(() => result.current.startAnimation(1, addedRowCount));
  return (groupIndex, type = "project") =>
    result.current.getRowAnimation({ groupIndex, type })?.animationName;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["expands", 3],
  ["collapses", -3],
])("slides a later card from its previous position when a project %s", (_name, addedRowCount) => {
  const getKeyframes = toggleProject({ addedRowCount });

  expect(getKeyframes(2)).toEqual({
    from: { transform: [{ translateY: -addedRowCount * sizes.row }] },
  });
});

test("fades in the sessions of the expanded project", () => {
  const getKeyframes = toggleProject();

  expect(getKeyframes(1, "session")).toEqual({ from: { opacity: 0 } });
});

test("leaves the toggled project's row and earlier cards still", () => {
  const getKeyframes = toggleProject();

  expect([getKeyframes(0), getKeyframes(1)]).toEqual([undefined, undefined]);
});

test("does not animate a row that is rendered after the transition", () => {
  const getKeyframes = toggleProject();

  act(() => jest.runOnlyPendingTimers());

  expect(getKeyframes(2)).toBeUndefined();
});

test("animates nothing under Reduce Motion", () => {
  const getKeyframes = toggleProject({ isMotionReduced: true });

  expect([getKeyframes(1, "session"), getKeyframes(2)]).toEqual([undefined, undefined]);
});

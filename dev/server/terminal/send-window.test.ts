import fc from "fast-check";

import { createSendWindow } from "./send-window";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("is open whenever no acknowledgement is outstanding", () => {
  const round = fc.record({
    frameBytes: fc.integer({ min: 1, max: 20_000 }),
    frameCount: fc.integer({ min: 1, max: 20 }),
    delayMs: fc.constantFrom(10, 1000),
  });

  fc.assert(
    fc.property(fc.array(round, { maxLength: 40, size: "max" }), (rounds) => {
      const window = createSendWindow();
      return rounds.every(({ frameBytes, frameCount, delayMs }) => {
        const acknowledgements = Array.from({ length: frameCount }, () =>
          window.recordFrame({ encoded: frameBytes, decoded: frameBytes }, false),
        );
        jest.advanceTimersByTime(delayMs);
        for (const acknowledge of acknowledgements) acknowledge?.();
        return window.isOpen();
      });
    }),
    { numRuns: 300 },
  );
});

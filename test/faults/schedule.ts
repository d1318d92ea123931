import fc from "fast-check";

import { SYSTEM_ACTIONS, USER_ACTIONS } from "./actions";
import { FAULTS } from "./faults";

/** The faults of one round overlap. The app must converge after each round. */
const ROUND_FAULT_COUNT = 4;

const choiceArbitrary = fc.nat(1_000_000);

// The short delays end within a round trip, and the long ones outlast a probe or a request.
const actionsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys({ ...USER_ACTIONS, ...SYSTEM_ACTIONS })),
    choice: choiceArbitrary,
    delayMs: fc.constantFrom(0, 0, 20, 20, 60, 60, 140, 240, 240, 500, 1500, 6000),
  }),
  { minLength: 1, maxLength: 12 },
);

const stepArbitrary = fc.record({
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  choice: choiceArbitrary,
  actionsBeforeStart: actionsArbitrary,
  actionsBeforeEnd: actionsArbitrary,
});

/** A seed always gives the same rounds, and a higher `faultCount` only adds to them. */
export function createSchedule(seed: number, faultCount: number) {
  const steps = fc.sample(stepArbitrary, { seed, numRuns: faultCount, unbiased: true });
  return Array.from({ length: Math.ceil(faultCount / ROUND_FAULT_COUNT) }, (_, index) =>
    steps.slice(index * ROUND_FAULT_COUNT, (index + 1) * ROUND_FAULT_COUNT),
  );
}

export type Round = ReturnType<typeof createSchedule>[number];

import { createEmitter, type Unsubscribe } from "@/lib/emitter";

/** Longer than the platforms' 300 ms, because a thumb on a small key is slower. */
const DOUBLE_TAP_INTERVAL_MS = 400;

type CtrlState = "off" | "latched" | "locked";

export interface StickyCtrl {
  getState: () => CtrlState;
  subscribe: (listener: () => void) => Unsubscribe;
  /** One tap arms Ctrl for the next key, a double tap locks it, and any other tap turns it off. */
  handleTap: () => void;
  /** Locks Ctrl without a double tap, which screen readers reserve for themselves. */
  lock: () => void;
  /** Returns whether Ctrl applies to the key being sent, and releases it unless it is locked. */
  consumeModifier: () => boolean;
}

export function createStickyCtrl(): StickyCtrl {
  const changes = createEmitter();
  let state: CtrlState = "off";
  let latchedAt = 0;

  function setState(nextState: CtrlState): void {
    state = nextState;
    changes.emit();
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    handleTap() {
      if (state === "off") {
        latchedAt = Date.now();
        return setState("latched");
      }
      const isDoubleTap = state === "latched" && Date.now() - latchedAt <= DOUBLE_TAP_INTERVAL_MS;
      setState(isDoubleTap ? "locked" : "off");
    },
    lock: () => setState("locked"),
    consumeModifier() {
      const isActive = state !== "off";
      if (state === "latched") setState("off");
      return isActive;
    },
  };
}

import type { Point } from "./viewport";

const LONG_PRESS_MS = 450;
/** A finger may drift this many pixels and still tap or long-press. */
const TOUCH_SLOP = 8;
/** The release velocity is the average over this last part of a pan. */
const VELOCITY_WINDOW_MS = 100;

interface GestureListener {
  /** The first finger went down. */
  onPress(): void;
  onTap(point: Point): void;
  onLongPress(point: Point): void;
  onLongPressMove(point: Point): void;
  /** `distance` is along one axis only, the one on which the pan began. */
  onPan(distance: Point, point: Point): void;
  /** `velocity` is in pixels per millisecond. */
  onPanEnd(velocity: Point): void;
  /** `scale` is relative to the start of the pinch. */
  onPinch(scale: number): void;
  /** The last finger went up. */
  onRelease(): void;
}

interface Sample extends Point {
  time: number;
}

type Gesture =
  | { type: "none" }
  | { type: "press"; start: Sample }
  | { type: "longPress"; start: Sample }
  | { type: "pan"; axis: "x" | "y"; samples: Sample[] }
  | { type: "pinch"; startSpan: number };

export function recognizeGestures(element: HTMLElement, listener: GestureListener): void {
  const pointers = new Map<number, Sample>();
  let gesture: Gesture = { type: "none" };
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;

  function getSpan(): number {
    const [first, second] = pointers.values();
    return first && second ? getDistance(first, second) : 0;
  }

  function handleDown(event: PointerEvent): void {
    const start = createSample(event);
    element.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, start);
    clearTimeout(longPressTimer);
    if (pointers.size > 1) {
      gesture = { type: "pinch", startSpan: getSpan() };
      return;
    }
    gesture = { type: "press", start };
    listener.onPress();
    longPressTimer = setTimeout(() => {
      gesture = { type: "longPress", start };
      listener.onLongPress(start);
    }, LONG_PRESS_MS);
  }

  function handleMove(event: PointerEvent): void {
    const previous = pointers.get(event.pointerId);
    if (!previous) return;
    const sample = createSample(event);
    pointers.set(event.pointerId, sample);

    if (gesture.type === "press" && getDistance(gesture.start, sample) > TOUCH_SLOP) {
      clearTimeout(longPressTimer);
      const { start } = gesture;
      const axis = Math.abs(sample.x - start.x) > Math.abs(sample.y - start.y) ? "x" : "y";
      gesture = { type: "pan", axis, samples: [previous] };
    }
    if (gesture.type === "pan") {
      gesture.samples = [...filterRecent(gesture.samples, sample.time), sample];
      listener.onPan(getAxisDistance(gesture.axis, previous, sample), sample);
    } else if (gesture.type === "pinch") {
      listener.onPinch(getSpan() / gesture.startSpan);
    } else if (gesture.type === "longPress" && getDistance(gesture.start, sample) > TOUCH_SLOP) {
      listener.onLongPressMove(sample);
    }
  }

  function handleUp(event: PointerEvent): void {
    if (!pointers.delete(event.pointerId)) return;
    clearTimeout(longPressTimer);
    const sample = createSample(event);
    if (event.type === "pointerup" && gesture.type === "press") listener.onTap(sample);
    if (event.type === "pointerup" && gesture.type === "pan") {
      const [first = sample] = filterRecent(gesture.samples, sample.time);
      const { x, y } = getAxisDistance(gesture.axis, first, sample);
      const durationMs = Math.max(1, sample.time - first.time);
      listener.onPanEnd({ x: x / durationMs, y: y / durationMs });
    }
    gesture = { type: "none" };
    if (pointers.size === 0) listener.onRelease();
  }

  element.addEventListener("pointerdown", handleDown);
  element.addEventListener("pointermove", handleMove);
  element.addEventListener("pointerup", handleUp);
  element.addEventListener("pointercancel", handleUp);
}

function createSample({ clientX, clientY, timeStamp }: PointerEvent): Sample {
  return { x: clientX, y: clientY, time: timeStamp };
}

function filterRecent(samples: Sample[], now: number): Sample[] {
  return samples.filter(({ time }) => now - time <= VELOCITY_WINDOW_MS);
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function getAxisDistance(axis: "x" | "y", from: Point, to: Point): Point {
  return { x: 0, y: 0, [axis]: to[axis] - from[axis] };
}

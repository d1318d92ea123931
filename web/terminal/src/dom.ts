import type { Point } from "./viewport";

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with the id "${id}"`);
  return element;
}

/** Rounds to device pixels, because text on a layer between two pixels is blurred. */
export function moveElement(element: HTMLElement, { x, y }: Point): void {
  const round = (value: number): number => Math.round(value * devicePixelRatio) / devicePixelRatio;
  element.style.transform = `translate(${round(x)}px, ${round(y)}px)`;
}

/** Calls `step` on every frame until it returns false or the returned function is called. */
export function startAnimation(step: (elapsedMs: number) => boolean): () => void {
  let previousTime = performance.now();
  let frameId = requestAnimationFrame(function runFrame() {
    const elapsedMs = performance.now() - previousTime;
    previousTime += elapsedMs;
    frameId = requestAnimationFrame(runFrame);
    if (!step(elapsedMs)) cancelAnimationFrame(frameId);
  });
  return () => cancelAnimationFrame(frameId);
}

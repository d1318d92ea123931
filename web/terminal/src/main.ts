import "./style.css";
import { colors, terminalColors } from "@/constants/theme";
import { parsePageCommand } from "@/lib/terminal/page-commands";
import type { PageEvent } from "@/lib/terminal/page-events";

import { bindInteractions } from "./interactions";
import { createPageModel } from "./page-model";
import { createPredictionRenderer } from "./prediction-renderer";
import { createScreenRenderer } from "./screen-renderer";
import { createScroller } from "./scroller";
import { createSelectionRenderer } from "./selection-renderer";

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

const CSS_COLORS = {
  "--background": terminalColors.background,
  "--foreground": terminalColors.foreground,
  "--selection": terminalColors.selectionBackground,
  "--accent": colors.info,
  "--scrollbar": colors.borderStrong,
};

const model = createPageModel(postEvent);
const { viewport, selection } = model;
const scroller = createScroller(viewport, postEvent);
const renderers = [
  createScreenRenderer(viewport),
  createPredictionRenderer(viewport, model.localEcho),
  createSelectionRenderer(viewport, selection),
];
let isRenderScheduled = false;

function postEvent(event: PageEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function handleMessage({ data }: MessageEvent<string>): void {
  const command = parsePageCommand(data);
  if (command.type === "scrollToBottom") scroller.stopMomentum();
  void model.handleCommand(command);
}

function scheduleRender(): void {
  if (isRenderScheduled) return;
  isRenderScheduled = true;
  requestAnimationFrame(() => {
    isRenderScheduled = false;
    for (const render of renderers) render();
  });
}

function updateSize(): void {
  viewport.setSize({ width: innerWidth, height: innerHeight });
}

for (const [name, color] of Object.entries(CSS_COLORS)) {
  document.body.style.setProperty(name, color);
}
viewport.subscribe(scheduleRender);
bindInteractions(model, scroller, postEvent);
window.addEventListener("resize", updateSize);
// iOS dispatches messages on `window` and Android on `document`. The capture phase sees both.
window.addEventListener("message", handleMessage, { capture: true });
updateSize();
postEvent({ type: "ready" });

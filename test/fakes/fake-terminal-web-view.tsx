import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { Text, View } from "react-native";

import type { TerminalWebViewProps } from "@/adapters/terminal-web-view";
import { parsePageCommand } from "@/lib/terminal/page-commands";

import { createPageModel } from "../../web/terminal/src/page-model";
import { getVisibleLines } from "../support/terminal/terminal-page";

/** 47 × 30 cells at the default font size. */
const FAKE_WEB_VIEW_SIZE = { width: 390, height: 510 };

/**
 * Runs the real page without its DOM, and renders each visible row as text. A test can find it by
 * the label "Terminal output" and fire `layout`, `message` or `terminate` on it.
 */
export function FakeTerminalWebView({ ref, onLayout, onMessage }: TerminalWebViewProps) {
  const [lines, setLines] = useState<string[]>([]);
  const [page] = useState(() => {
    const listeners = new Set<(message: string) => void>();
    const model = createPageModel((event) => {
      for (const listener of listeners) listener(JSON.stringify(event));
    });
    return { model, listeners };
  });
  const receiveMessage = useEffectEvent(onMessage);
  const reportLayout = useEffectEvent(onLayout);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => void page.model.handleCommand(parsePageCommand(message)),
  }));

  useEffect(() => {
    const { model, listeners } = page;
    listeners.add((message) => receiveMessage(message));
    const unsubscribe = model.viewport.subscribe(() => setLines(getVisibleLines(model)));
    model.viewport.setSize(FAKE_WEB_VIEW_SIZE);
    reportLayout({ nativeEvent: { layout: { x: 0, y: 0, ...FAKE_WEB_VIEW_SIZE } } });
    receiveMessage(JSON.stringify({ type: "ready" }));
    return () => {
      listeners.clear();
      unsubscribe();
      model.dispose();
    };
  }, [page]);

  return (
    <View aria-label="Terminal output">
      {lines.map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </View>
  );
}

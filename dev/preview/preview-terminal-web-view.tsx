import { type ReactNode, useEffect, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

import type { TerminalWebViewProps } from "@/adapters/terminal-web-view";

import { forwardDesktopKeys } from "./preview-desktop-keys";

/** What react-native-webview injects into a page. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };
</script>`;

/**
 * A browser has no WebView, so the same page runs in a frame. It has no `sandbox` attribute,
 * because Chromium's device emulation draws a sandboxed frame at the wrong pixel ratio.
 */
export function PreviewTerminalWebView({
  ref,
  html,
  onLayout,
  onMessage,
}: TerminalWebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, "*"),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  useEffect(forwardDesktopKeys, []);

  return (
    <View onLayout={onLayout} style={{ flex: 1 }}>
      <iframe
        ref={frameRef}
        srcDoc={html.replace("<head>", `<head>${BRIDGE_SCRIPT}`)}
        style={{ position: "absolute", width: "100%", height: "100%", border: 0 }}
        title="Terminal"
      />
    </View>
  );
}

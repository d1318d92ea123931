import { type ReactNode, useImperativeHandle, useRef } from "react";
import { WebView, type WebViewNavigation } from "react-native-webview";

import type { TerminalWebViewProps } from "@/adapters/terminal-web-view";
import { colors } from "@/constants/theme";

export function PhoneTerminalWebView({
  ref,
  html,
  onLayout,
  onMessage,
  onTerminate,
}: TerminalWebViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      dataDetectorTypes={["none"]}
      domStorageEnabled={false}
      onContentProcessDidTerminate={onTerminate}
      onLayout={onLayout}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={onTerminate}
      onShouldStartLoadWithRequest={isInitialPage}
      // A URL outside this list would be opened in the browser, without the check above.
      originWhitelist={["*"]}
      overScrollMode="never"
      ref={webViewRef}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      source={{ html }}
      style={{ backgroundColor: colors.terminal }}
      textInteractionEnabled={false}
      textZoom={100}
    />
  );
}

function isInitialPage({ url }: Pick<WebViewNavigation, "url">): boolean {
  return url === "about:blank";
}

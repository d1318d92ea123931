import { render, screen } from "@testing-library/react-native";
import { WebView } from "react-native-webview";

import { PhoneTerminalWebView } from "./phone-terminal-web-view";

jest.mock("react-native-webview", () => ({ WebView: () => null }));

function renderWebView() {
  const listeners = { onLayout: jest.fn(), onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<PhoneTerminalWebView html="<p>page</p>" ref={null} {...listeners} />);
  return { ...listeners, nativeProps: screen.UNSAFE_getByType(WebView).props };
}

test("loads the page from its string", () => {
  const { nativeProps } = renderWebView();

  expect(nativeProps.source).toEqual({ html: "<p>page</p>" });
  expect(nativeProps.onShouldStartLoadWithRequest({ url: "about:blank" })).toBe(true);
});

test.each(["https://example.com/", "file:///etc/hosts", "panehop://settings", "data:text/html,a"])(
  "refuses to navigate to %s, and does not pass it to the system",
  (url) => {
    const { nativeProps } = renderWebView();

    expect(nativeProps.originWhitelist).toEqual(["*"]);
    expect(nativeProps.onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);

test("forwards the text of a message", () => {
  const { nativeProps, onMessage } = renderWebView();

  nativeProps.onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test.each(["onContentProcessDidTerminate", "onRenderProcessGone"])(
  "reports %s as a termination",
  (eventName) => {
    const { nativeProps, onTerminate } = renderWebView();

    nativeProps[eventName]({ nativeEvent: {} });

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);

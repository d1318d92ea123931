import type { Ref } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface TerminalWebViewHandle {
  postMessage(message: string): void;
}

export interface TerminalWebViewProps {
  ref: Ref<TerminalWebViewHandle>;
  html: string;
  onLayout: (event: LayoutChangeEvent) => void;
  onMessage: (message: string) => void;
  /** The content process has ended, and the view must be remounted. */
  onTerminate: () => void;
}

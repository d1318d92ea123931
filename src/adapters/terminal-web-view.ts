import type { Ref } from "react";

export interface TerminalWebViewHandle {
  postMessage(message: string): void;
}

export interface TerminalWebViewProps {
  ref: Ref<TerminalWebViewHandle>;
  html: string;
  onMessage: (message: string) => void;
  /** The content process has ended, and the view must be remounted. */
  onTerminate: () => void;
}

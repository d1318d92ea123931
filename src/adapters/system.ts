import type { Unsubscribe } from "@/lib/emitter";

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports the current state, then every change, including a switch between two networks. */
  subscribe(listener: (isAvailable: boolean) => void): Unsubscribe;
}

import { describeError } from "@/lib/client/error-description";

import { createValue, type ReadonlyValue } from "./value";

const TOAST_DURATION_MS = 4000;

export interface ToastStore {
  message$: ReadonlyValue<string | undefined>;
  /** Replaces the current toast. */
  showToast: (message: string) => void;
  showError: (error: unknown) => void;
  dispose: () => void;
}

export function createToastStore(): ToastStore {
  const message$ = createValue<string | undefined>(undefined);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function showToast(message: string): void {
    clearTimeout(timer);
    timer = setTimeout(() => message$.set(undefined), TOAST_DURATION_MS);
    message$.set(message);
  }

  return {
    message$,
    showToast,
    showError(error) {
      const { title, detail } = describeError(error);
      showToast(`${title}. ${detail}`);
    },
    dispose: () => clearTimeout(timer),
  };
}

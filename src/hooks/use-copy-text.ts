import { useStores } from "./use-stores";

/** Returns a function that writes text to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { adapters, toasts } = useStores();
  return (text) =>
    void adapters.clipboard.setText(text).then(() => toasts.showToast("Copied"), toasts.showError);
}

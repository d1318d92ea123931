/**
 * Any app or web page can open a URL with this app's scheme. Panehop defines no links, so each one
 * only brings the app forward: it starts at the first screen, or stays on the current one.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? "/" : null;
}

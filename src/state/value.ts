import { observable } from "@legendapp/state";

import type { Unsubscribe } from "@/lib/emitter";

export interface ReadonlyValue<Content> {
  /** Tracked: a `useSelector` or `observe` callback that calls it runs again after a change. */
  get: () => Content;
  /** Reads without tracking. */
  peek: () => Content;
  onChange: (listener: (content: Content) => void) => Unsubscribe;
}

export interface Value<Content> extends ReadonlyValue<Content> {
  set: (content: Content) => void;
}

/**
 * Creates an observable whose content is replaced, never mutated. An object inside a Legend State
 * observable is mutated in place, which the identity checks of React Compiler do not detect.
 */
export function createValue<Content>(initialContent: Content): Value<Content> {
  const version$ = observable(0);
  let content = initialContent;
  return {
    get() {
      version$.get();
      return content;
    },
    peek: () => content,
    set(nextContent) {
      if (nextContent === content) return;
      content = nextContent;
      version$.set((version) => version + 1);
    },
    onChange: (listener) => version$.onChange(() => listener(content)),
  };
}

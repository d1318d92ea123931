export type Unsubscribe = () => void;

interface Emitter<Value = void> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      // Iterates over a copy, so that a listener added during this call does not receive `value`.
      for (const listener of Array.from(listeners)) listener(value);
    },
  };
}

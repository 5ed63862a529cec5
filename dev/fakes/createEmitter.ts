import type { Unsubscribe } from '../../src/types/common';

interface Emitter<Value> {
  addListener(listener: (value: Value) => void): Unsubscribe;
  emitValue(value: Value): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitValue: value => listeners.forEach(listener => listener(value)),
  };
}

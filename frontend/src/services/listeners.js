/** `add` returns the function that removes the listener again. */
export function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    call(...values) {
      for (const listener of [...listeners]) listener(...values);
    },
  };
}

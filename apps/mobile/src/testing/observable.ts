/** A value whose subscribers receive the current value and then every change. */
export function createObservable<Value>(initialValue: Value) {
  let value = initialValue;
  const listeners = new Set<(value: Value) => void>();
  return {
    getValue: () => value,
    setValue(nextValue: Value) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      listener(value);
      return () => void listeners.delete(listener);
    },
  };
}

import type { AppStore, RootState } from '../types';

/** Calls `onChange` whenever the selected value changes. Returns a function that stops watching. */
export function watchState<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  onChange: (value: Value) => void,
): () => void {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    onChange(value);
  });
}

/**
 * Runs a process for as long as the selected key is not null, and restarts it when the key
 * changes. `startProcess` returns the function that stops the process, and so does this function.
 */
export function runWhileSelected(
  store: AppStore,
  selectKey: (state: RootState) => string | null,
  startProcess: (key: string) => () => void,
): () => void {
  let activeKey: string | null = null;
  let stopProcess: (() => void) | null = null;
  let isStopped = false;
  let isRestarting = false;

  // Starting or stopping a process may dispatch, which calls this function again.
  function restartProcess(): void {
    if (isRestarting) return;
    isRestarting = true;
    for (let key = getKey(); key !== activeKey; key = getKey()) {
      activeKey = key;
      stopProcess?.();
      stopProcess = key === null ? null : startProcess(key);
    }
    isRestarting = false;
  }

  function getKey(): string | null {
    return isStopped ? null : selectKey(store.getState());
  }

  const unsubscribe = store.subscribe(restartProcess);
  restartProcess();
  return () => {
    isStopped = true;
    unsubscribe();
    restartProcess();
  };
}

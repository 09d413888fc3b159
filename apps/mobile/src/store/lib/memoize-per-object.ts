/**
 * Keeps the last result of `compute` for each object `key`, until `dependency` changes. It is
 * several times faster than Reselect's `weakMapMemoize`, which matters once per item of a long list.
 */
export function memoizePerObject<Key extends object, Result, Dependency = void>(
  compute: (key: Key, dependency: Dependency) => Result,
): (key: Key, dependency: Dependency) => Result {
  const entries = new WeakMap<Key, { dependency: Dependency; result: Result }>();
  return (key, dependency) => {
    const entry = entries.get(key);
    if (entry && entry.dependency === dependency) return entry.result;
    const result = compute(key, dependency);
    entries.set(key, { dependency, result });
    return result;
  };
}

/**
 * A map from hexadecimal keys (UUIDs, hashes) to values, split into up to 256 chunks by the first
 * two digits. A change copies and persists one chunk instead of the whole map, and no chunk comes
 * near AsyncStorage's size limit for one value.
 */
export type ChunkedRecord<Value> = Record<string, Record<string, Value>>;

function getChunkKey(key: string): string {
  return key.slice(0, 2);
}

export function getChunkedValue<Value>(
  record: ChunkedRecord<Value>,
  key: string,
): Value | undefined {
  return record[getChunkKey(key)]?.[key];
}

export function listChunkedValues<Value>(record: ChunkedRecord<Value>): Value[] {
  return Object.values(record).flatMap((chunk) => Object.values(chunk));
}

/** Immer visits every value of a chunk that is not frozen, which takes long in a large record. */
export function freezeChunks<Value>(record: ChunkedRecord<Value>): ChunkedRecord<Value> {
  Object.values(record).forEach(Object.freeze);
  return record;
}

/** Returns a frozen copy of `record`. With 256 keys, the loop is much faster than a spread. */
function replaceChunks<Value>(
  record: ChunkedRecord<Value>,
  changedChunks: ChunkedRecord<Value>,
): ChunkedRecord<Value> {
  const copy: ChunkedRecord<Value> = {};
  for (const chunkKey in record) {
    const chunk = record[chunkKey];
    if (chunk) copy[chunkKey] = chunk;
  }
  return Object.freeze(Object.assign(copy, freezeChunks(changedChunks)));
}

/** Returns a copy of `record` with `changes` applied. A null value removes its key. */
export function updateChunkedRecord<Value>(
  record: ChunkedRecord<Value>,
  changes: readonly (readonly [key: string, value: Value | null])[],
): ChunkedRecord<Value> {
  if (changes.length === 0) return record;
  const changedChunks: ChunkedRecord<Value> = {};
  for (const [key, value] of changes) {
    const chunkKey = getChunkKey(key);
    const chunk = (changedChunks[chunkKey] ??= { ...record[chunkKey] });
    if (value === null) delete chunk[key];
    else chunk[key] = value;
  }
  return replaceChunks(record, changedChunks);
}

/** Sets a value in place, in a record that is not yet part of the state. */
export function setChunkedValue<Value>(
  record: ChunkedRecord<Value>,
  key: string,
  value: Value,
): void {
  (record[getChunkKey(key)] ??= {})[key] = value;
}

/** Returns a copy of `record` with the values of `additions`, whose chunks it takes over. */
export function mergeChunkedRecords<Value>(
  record: ChunkedRecord<Value>,
  additions: ChunkedRecord<Value>,
): ChunkedRecord<Value> {
  const changedChunks = Object.entries(additions).map(
    ([key, chunk]) => [key, record[key] ? { ...record[key], ...chunk } : chunk] as const,
  );
  return replaceChunks(record, Object.fromEntries(changedChunks));
}

/** Returns the value for `key`, computing and storing it first if `cache` has none. */
export function getOrCompute<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  computeValue: (key: Key) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = computeValue(key);
    cache.set(key, value);
  }
  return value;
}

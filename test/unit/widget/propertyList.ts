/** Whether iOS's UserDefaults can store `value`. It raises an exception on null. */
export function isPropertyListValue(value: unknown): boolean {
  if (typeof value === 'string' || Number.isInteger(value)) return true;
  return value instanceof Object && Object.values(value).every(isPropertyListValue);
}

type OptionalText = string | null | undefined | false;

/** "1 class" or "3 classes" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "CS201 · Lecture". Empty parts are omitted. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "until 10:00, then Free". Empty parts are omitted. */
export function joinClauses(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

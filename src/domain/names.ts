/** Returns the first letters of the first and last words, or the first symbol if there are none. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  if (letters.length === 0) return [...name][0] ?? '';
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
}

/** Keeps the items whose name contains every word of `query`, ignoring case and accents. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const words = toSearchKey(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter(({ name }) => words.every((word) => toSearchKey(name).includes(word)));
}

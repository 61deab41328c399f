/** Counts code points, as the server's limits do. `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and removes NUL, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Validates a required text in the form that `sanitizeText` stores. */
export function validateText(text: string, maxLength: number): 'empty' | 'too_long' | null {
  const length = countCodePoints(sanitizeText(text));
  if (length === 0) return 'empty';
  return length > maxLength ? 'too_long' : null;
}

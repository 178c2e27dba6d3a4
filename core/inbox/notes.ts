const linesOf = (text: string | null): string[] => (text ?? '').split('\n').map((line) => line.trim());

/**
 * The note after an edit. `replaces` holds the texts that the writer had seen; lines that are in none of them came from
 * another device, and stay above the new text. Without it the new text simply wins. Doing it twice changes nothing.
 */
export function editedNote(current: string | null, typed: string | null, replaces?: readonly string[]): string | null {
  const own = typed?.trim() ? typed : null;
  if (!current || !replaces) return own;
  const seen = new Set(replaces.flatMap(linesOf));
  const written = linesOf(own);
  const unseen = linesOf(current).filter((line) => !seen.has(line) && !written.some((each) => each.startsWith(line)));
  return [...unseen, own].filter(Boolean).join('\n') || null;
}

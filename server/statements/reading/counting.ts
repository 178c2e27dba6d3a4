/** Stops looking once it knows, so that a file made of nothing else costs little. */
export function occursOver(limit: number, pattern: RegExp, text: string): boolean {
  const finder = new RegExp(pattern, 'g');
  for (let count = 0; count <= limit; count++) if (!finder.test(text)) return false;
  return true;
}

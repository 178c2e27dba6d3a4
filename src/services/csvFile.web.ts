/** Safari may ask before it downloads, and reads the address only after the answer. */
const KEEP_MS = 60_000;

export async function handOverCsv(name: string, content: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}

/** A browser keeps no copy. */
export function discardExports(): void {}

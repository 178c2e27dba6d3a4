const KEPT_MS = 3000;

/** Adds a line to the page's live region. A new node is read out even when its words repeat the last. */
export function announce(message: string): void {
  const line = document.createElement('p');
  // As an attribute drawn by CSS, the words stay out of the browser's find-in-page and of copied text.
  line.dataset.words = message;
  // Not in the frame that answers a touch.
  setTimeout(() => document.getElementById('announcements')?.append(line));
  setTimeout(() => line.remove(), KEPT_MS);
}

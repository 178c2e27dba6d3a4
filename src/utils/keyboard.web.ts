export const hasKeyboard = (): boolean => matchMedia('(hover: hover) and (pointer: fine)').matches;

export const focusCameByKeyboard = (): boolean => document.activeElement?.matches(':focus-visible') ?? false;

const inFieldOrDialog = (): boolean =>
  Boolean(document.activeElement?.matches('input, textarea, select') || document.querySelector('[aria-modal]'));

export function focusById(id: string): void {
  if (!inFieldOrDialog()) document.getElementById(id)?.focus({ preventScroll: true });
}

/** Keys typed into a field, with a modifier or under a dialog are left alone. Returns the function that stops it. */
export function listenForKeys(actionFor: (key: string, held: boolean) => (() => unknown) | undefined): () => void {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey || inFieldOrDialog()) return;
    const action = actionFor(event.key.toLowerCase(), event.repeat);
    if (!action) return;
    event.preventDefault();
    action();
  }
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}

const lastControls = new WeakMap<Element, HTMLElement>();

document.addEventListener('focusin', ({ target }) => {
  const control = target as HTMLElement;
  const page = control.closest('main');
  // Going back to a field would open a phone's keyboard unasked.
  if (page && !control.matches('input, textarea')) lastControls.set(page, control);
});

/** Moves the focus into a page that has come into view: to where it last was there, or else to the title. */
export function bringFocusTo(page: unknown): void {
  if (!(page instanceof HTMLElement) || page.contains(document.activeElement)) return;
  if (document.querySelector('[aria-modal]')) return;
  const last = lastControls.get(page);
  const title = page.querySelector('h1');
  title?.setAttribute('tabindex', '-1');
  (last?.isConnected ? last : title)?.focus({ preventScroll: true });
}

// Shortcuts are for the browser. On a phone, swipes and screen-reader actions do their work.

export const hasKeyboard = (): boolean => false;

export const focusCameByKeyboard = (): boolean => false;

export function focusById(_id: string): void {}

export function listenForKeys(_actionFor: (key: string, held: boolean) => (() => unknown) | undefined): () => void {
  return () => undefined;
}

export function bringFocusTo(_page: unknown): void {}

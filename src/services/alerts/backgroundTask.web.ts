/** A browser runs nothing once the tab is closed. */
export const shareWithBackgroundTask = (): (() => void) => () => undefined;

/** A phone's app is installed already. */
export function keepOnDevice(_firstScreen: Promise<void>): void {}

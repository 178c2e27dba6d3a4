/** A phone's app is installed already. */
export function keepOnDevice(_after: Promise<void>): void {}

/** A phone's app is installed already. */
export function keepOnDevice(): void {}

/** `shared` also covers a share sheet that the member closed. */
export type ShareOutcome = 'shared' | 'copied';

/** The other copies of the app that share this one's storage. Each method returns the function that stops it. */
export interface OtherTabs {
  /** Runs `work` whenever it falls to this tab. `work` returns the function that pauses it. */
  share(name: string, work: () => () => void): () => void;
  /** Calls back when another tab stores or removes an entry with that name. */
  onStored(entry: string, listener: (present: boolean) => void): () => void;
}

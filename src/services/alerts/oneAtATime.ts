/** Any number of calls made while `work` runs cause one more run after it. A failed run is not repeated. */
export function oneAtATime(work: () => Promise<void>): () => void {
  let running = false;
  let wanted = false;
  async function run(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      await work().catch(() => undefined);
    }
    running = false;
  }
  return () => {
    wanted = true;
    if (!running) void run();
  };
}

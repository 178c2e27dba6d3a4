import { setTimeout as sleep } from 'node:timers/promises';

const realNow = Date.now;

/** Repeats `check` until it stops throwing. */
export async function eventually<Result>(check: () => Result | Promise<Result>, seconds = 20): Promise<Result> {
  const deadline = performance.now() + seconds * 1000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await sleep(20);
    }
  }
}

/** Moves `Date.now` to an instant, from where it runs on. Returns the function that moves it again. */
export function travel(t: { after(cleanUp: () => unknown): void }, instant: string) {
  let shift = 0;
  const moveTo = (next: string) => void (shift = Date.parse(next) - realNow());
  moveTo(instant);
  Date.now = () => realNow() + shift;
  t.after(() => void (Date.now = realNow));
  return moveTo;
}

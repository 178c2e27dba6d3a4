import { setImmediate as nextTurn } from 'node:timers/promises';

/** On PostgreSQL another member's request waits a turn for each of its queries. */
const MS_PER_TURN = 2;

/** Runs long computing to its end, and lets other work run at its pauses when it has had its turn. */
export async function inTurns<Result, Step>(
  steps: Iterator<Step, Result>,
  each?: (step: Step) => unknown,
): Promise<Result> {
  let turnStart = performance.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    each?.(step.value);
    if (performance.now() - turnStart < MS_PER_TURN) continue;
    await nextTurn();
    turnStart = performance.now();
  }
}

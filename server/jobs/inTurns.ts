import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** On PostgreSQL another member's request waits a turn for each of its queries. */
const MS_PER_TURN = 2;
/** A step that cannot pause is followed by a rest, in which such a request can finish. */
const LONG_STEP = { ms: 15, restMs: 10 };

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
    const ms = performance.now() - turnStart;
    if (ms < MS_PER_TURN) continue;
    await (ms < LONG_STEP.ms ? nextTurn() : sleep(LONG_STEP.restMs));
    turnStart = performance.now();
  }
}

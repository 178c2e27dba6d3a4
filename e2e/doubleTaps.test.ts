import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';
import { eventually } from '../server/testing/time';
import { isTo, type Manner, reach, writeOf } from './testing/actions/journey';
import { testEveryAction } from './testing/actions/table';

/** From the first finger's lifting to the second's. The actions take these in turn, unless TAP_GAP_MS names one for all. */
const GAPS_MS = process.env.TAP_GAP_MS ? [Number(process.env.TAP_GAP_MS)] : [400, 50, 250, 120];
const BETWEEN_INTENTS_MS = 520;
const OPENINGS = ['popup', 'filechooser', 'download'] as const;

const now = () => performance.timeOrigin + performance.now();

/** Each touch carries the time at which a thumb made it, so a busy machine hands it over late, as a busy phone does. */
async function thumbOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async (point: { x: number; y: number }, at: number) => {
    await sleep(Math.max(at - now(), 0));
    await Promise.all([
      session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [point],
        timestamp: (at - 30) / 1000,
      }),
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: at / 1000 }),
    ]);
  };
}

const withDoubleTaps: Manner = async (page) => {
  const touch = await thumbOn(page);
  const effects: string[] = [];
  const wanted: string[] = [];
  let opened: unknown;
  let [turn, lastAt] = [0, 0];
  page.on('request', (request) => effects.push(...[writeOf(request) ?? []].flat()));
  for (const kind of OPENINGS) page.on(kind as 'popup', (thing) => ((opened = thing), effects.push(kind)));

  return async (action) => {
    await sleep(Math.max(lastAt + BETWEEN_INTENTS_MS - now(), 0));
    const control = await reach(page, action);
    const checked = action.role === 'radio' || (await control.getAttribute('aria-checked')) === 'false';
    const { x, y, width, height } = (await control.boundingBox())!;
    const spot = { x: x + width / 2, y: y + height / 2 };
    lastAt = now();
    await touch(spot, lastAt);
    await touch(spot, lastAt + GAPS_MS[turn++ % GAPS_MS.length]!);

    wanted.push(...(action.opens ? [action.opens] : []), ...(action.sends ?? []));
    await eventually(() => assert.ok(effects.length >= wanted.length, `only ${effects}`));
    await action.there?.(opened);
    if (action.role && action.role !== 'tab') await control.and(page.getByRole(action.role, { checked })).waitFor();
    assert.deepEqual(
      effects.map((effect) => wanted.find((route) => isTo(route, effect)) ?? effect).sort(),
      wanted.toSorted(),
    );
  };
};

testEveryAction('a double tap has one effect', withDoubleTaps);

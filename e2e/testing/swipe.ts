import type { Locator } from 'playwright-core';

const STEPS = 8;
const SWIPE_PX = 220;
const REST_MS = 120;

/**
 * Puts a real finger on an element, through the browser's own touch input. With `startPx` it sets off as it lands,
 * since on a busy machine the wait between the two can last as long as a long press.
 */
export async function touch(target: Locator, across = 0.5, startPx = 0) {
  // A trial tap waits until the element is still and uncovered.
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width * across, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  const landing = session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ ...point }] });
  point.x += startPx;
  await Promise.all([
    landing,
    startPx && session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
  ]);
  return {
    async move(dx: number, dy = 0) {
      for (let step = 0; step < STEPS; step += 1) {
        point.x += dx / STEPS;
        point.y += dy / STEPS;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    async lift() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function swipe(row: Locator, side: 'right' | 'left') {
  const dx = side === 'right' ? SWIPE_PX : -SWIPE_PX;
  const finger = await touch(row, side === 'right' ? 0.2 : 0.8, dx / STEPS);
  await finger.move(dx - dx / STEPS);
  // Lifting at speed starts a fling, and Chromium spends the next tap on stopping it.
  await row.page().waitForTimeout(REST_MS);
  await finger.lift();
}

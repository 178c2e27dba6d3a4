import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { gzipSync } from 'node:zlib';
import type { Page } from 'playwright-core';
import { writeServiceWorker } from '../scripts/writeServiceWorker';
import { WEB_BUILD } from '../server/http/webBuild';
import { eventually } from '../server/testing/time';
import { openTab, see, tap, worldFor } from './testing/browser';
import { setVisibility, workerReady } from './testing/webApp';

async function openKept(t: TestContext, webDir = WEB_BUILD) {
  const world = await worldFor(t, { env: { WEB_DIR: webDir } });
  const { me } = await world.linkedMember({ history: (pine) => pine.add('checking', -60_00, 'Lantern Noodles') });
  const page = await world.open(me, { serviceWorkers: 'allow' });
  await see(page, '$840.00');
  await workerReady(page);
  const toReview = (count: number) =>
    eventually(async () => assert.equal((await me.snapshot()).inbox.toReviewCount, count));
  return { world, page, toReview };
}

async function reviewDinner(page: Page) {
  await tap(page, /^Lantern Noodles/);
  await tap(page, 'Mark reviewed');
  await see(page, 'All caught up.');
}

test('the balance shows after at most 400 KB of gzipped script', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  const page = await world.open(me);
  const first = await page.evaluate(() =>
    [...document.querySelectorAll('script[defer]')].map((tag) => tag.getAttribute('src')!),
  );
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !first.includes(pathname),
    (route) => route.abort(),
  );
  await page.reload();
  await page.getByTestId('smart-balance').waitFor();

  const bytes = first.reduce((sum, path) => sum + gzipSync(readFileSync(join(WEB_BUILD, path))).length, 0);
  assert.ok(bytes <= 400_000, `The first script has grown to ${bytes} bytes.`);
});

test('the app can be installed, and opens at any address with no network', async (t) => {
  const { world, page, toReview } = await openKept(t);
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    [],
  );

  await browser.send('Network.clearBrowserCache');
  const reconnect = world.faults.cutOff();
  await page.reload();
  await see(page, '$840.00');
  await page.goto('/app/inbox?filter=toReview');
  await reviewDinner(page);
  assert.deepEqual(await page.evaluate('[...document.fonts].filter(({ status }) => status === "error")'), []);

  reconnect();
  await toReview(0);
  assert.deepEqual(await (await page.goto('/health'))!.json(), { status: 'ok' });
});

test('a new release replaces the kept one, and loses neither an unsent change nor what is being typed', async (t) => {
  const webDir = mkdtempSync(join(tmpdir(), 'mindful-web-'));
  t.after(() => rmSync(webDir, { recursive: true }));
  cpSync(WEB_BUILD, webDir, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });

  /** As a build does when the code has changed: the main script gets a new name, and the old one is gone. */
  async function release(number: number) {
    const pageFile = join(webDir, 'index.html');
    const html = readFileSync(pageFile, 'utf8');
    const old = /\/_expo\/[^"]*index-[^"]*\.js/.exec(html)![0];
    const next = old.replace(/[0-9a-f]{32}/, String(number).repeat(32));
    renameSync(join(webDir, old), join(webDir, next));
    writeFileSync(join(webDir, next), `;window.release = ${number};`, { flag: 'a' });
    writeFileSync(pageFile, html.replace(old, next));
    await writeServiceWorker(webDir);
  }

  const { world, page, toReview } = await openKept(t, webDir);
  const runs = (number: number) => page.waitForFunction((wanted) => (window as any).release === wanted, number);
  const mends = ['POST', 'PUT', 'PATCH'].map((method) => world.faults.fail(`${method} /transactions`));
  await openTab(page, 'Inbox');
  await reviewDinner(page);

  await release(2);
  await page.reload();
  await runs(2);
  await see(page, 'All caught up.');

  await page.goto('/app/bill');
  await page.getByLabel('Name').fill('Half typed');
  await release(3);
  const takenOver = page.evaluate(
    'new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = () => resolve()))',
  );
  await setVisibility(page, 'hidden');
  await takenOver;
  await setVisibility(page, 'visible');
  assert.deepEqual([await page.evaluate('release'), await page.getByLabel('Name').inputValue()], [2, 'Half typed']);
  await page.getByLabel('Name').fill('');
  await tap(page, 'Close');
  await see(page, '$840.00');
  await setVisibility(page, 'hidden');
  await runs(3);

  await toReview(1);
  for (const mend of mends) mend();
  await toReview(0);
  const kept = await page.evaluate<string[]>(`caches.keys()
    .then(([name]) => caches.open(name)).then((cache) => cache.keys()).then((all) => all.map(({ url }) => url))`);
  assert.deepEqual(
    kept.filter((url) => url.includes('2'.repeat(32))),
    [],
  );
});

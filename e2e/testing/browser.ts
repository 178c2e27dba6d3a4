// Chromium as a phone, on the web build that the stand-in server serves.
import assert from 'node:assert/strict';
import { after, type TestContext } from 'node:test';
import axe from 'axe-core';
import { type Browser, type BrowserContextOptions, type Locator, type Page } from 'playwright-core';
import type { TestMember } from '../../server/testing/client';
import { type StandInOptions, startPracticeStandIn, startStandIn, TEST_ZONE } from '../../server/testing/standIn';
import { launchChromium, PHONE, signedInAs } from './chromium';

let browser: Promise<Browser> | undefined;
after(async () => (await browser)?.close());

const launch = () => (browser ??= launchChromium());

/** A script that moves a page's clock and leaves its timers alone. */
const clockScript = (shiftMs: number) => `
  window.RealDate ??= Date;
  window.Date = new Proxy(RealDate, {
    construct: (target, parts) => new target(...(parts.length ? parts : [RealDate.now() + ${shiftMs}])),
    get: (target, key) => (key === 'now' ? () => RealDate.now() + ${shiftMs} : target[key]),
  });`;

/** Puts a second between any two clicks, since a test clicks faster than anyone taps on purpose. */
const UNHURRIED_TAPS = `{
  let skippedMs = 0;
  addEventListener('click', (click) => Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + (skippedMs += 1000) }), true);
}`;

interface DeviceOptions extends BrowserContextOptions {
  /** Clicks keep their real times, so that two quick ones are a double tap. */
  quickThumbs?: boolean;
  /** A screen's address, such as '/app/inbox'. */
  path?: string;
}

function withDevices<Server extends Awaited<ReturnType<typeof startPracticeStandIn>>>(t: TestContext, server: Server) {
  const pages: Page[] = [];
  const errors: Error[] = [];
  const shift = () => Math.round(server.now() - performance.timeOrigin - performance.now());
  t.after(async () => {
    await Promise.all(pages.map((page) => page.context().close()));
    await server.stop();
    assert.deepEqual(errors, [], 'the page threw');
  });

  /** Opens the app on a new device, signed in if a member is given. */
  async function open(me?: TestMember, { path = '/', quickThumbs, ...options }: DeviceOptions = {}) {
    const context = await (
      await launch()
    ).newContext({
      baseURL: server.url,
      ...PHONE,
      timezoneId: TEST_ZONE,
      serviceWorkers: 'block',
      storageState: { cookies: [], origins: me ? [{ origin: server.url, localStorage: signedInAs(me) }] : [] },
      ...options,
    });
    context.setDefaultTimeout(20_000);
    await context.addInitScript(clockScript(shift()));
    if (!quickThumbs) await context.addInitScript(UNHURRIED_TAPS);
    const page = await context.newPage();
    page.on('pageerror', (error) => errors.push(error));
    pages.push(page);
    await page.goto(path);
    return page;
  }

  /** Moves the clocks of the server and of every open device. */
  async function travel(instant: string) {
    server.moveClock(instant);
    for (const page of pages) {
      await page.context().addInitScript(clockScript(shift()));
      await page.evaluate(`{${clockScript(shift())}; 0}`);
    }
  }

  return { ...server, open, travel };
}

/** The stand-in with scripted banks. `faults.cutOff('')` also stops the page's files; see `cutOffApi`. */
export const worldFor = async (t: TestContext, options?: StandInOptions) => withDevices(t, await startStandIn(options));

export const practiceWorldFor = async (t: TestContext, options?: StandInOptions) =>
  withDevices(t, await startPracticeStandIn(options));

/** Fails every call to the API and still serves the app's files, as a phone has them. Returns the way back online. */
export async function cutOffApi(page: Page) {
  const everything = () => true;
  await page.route(everything, (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  return () => page.unroute(everything);
}

/** Screens under the one in view stay in the page, hidden, so only visible text counts. */
export const shown = (scope: Page | Locator, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const see = (scope: Page | Locator, text: string | RegExp) => shown(scope, text).first().waitFor();

export const seeNo = (scope: Page | Locator, text: string | RegExp) =>
  shown(scope, text).first().waitFor({ state: 'hidden' });

export const tap = (scope: Page | Locator, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') =>
  scope.getByRole(role, { name, exact: true }).click();

export const openTab = (page: Page, name: string) => tap(page, new RegExp(`^${name}`), 'tab');

/** Fails on any violation that axe finds in what is on screen. */
export async function checkAccess(page: Page) {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  // A part that is fading in has less contrast than it ends with, so a finding has to last.
  let found: string[] = [];
  for (let look = 0; look < 4; look++) {
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
    found = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
    if (!found.length) return;
    await page.waitForTimeout(250);
  }
  assert.deepEqual(found, []);
}

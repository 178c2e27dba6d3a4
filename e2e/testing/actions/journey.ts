// The shape of the table of actions, and the walk through it that double taps and lost replies share.
import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import type { Locator, Page, Request } from 'playwright-core';
import type { Snapshot } from '../../../core/snapshot';
import type { TestMember } from '../../../server/testing/client';
import { eventually } from '../../../server/testing/time';
import { see, seeNo, type worldFor } from '../browser';

const SIDE_BY_SIDE = 4;

export type World = Awaited<ReturnType<typeof worldFor>>;
type Name = string | RegExp;

export interface Control {
  tap: Name;
  role?: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox';
  /** The group or region that holds it. Without one, it is the first of its name in the top sheet or the page. */
  in?: Name;
}

export interface Action extends Control {
  /** Typed first, by each field's label. */
  type?: Record<string, string>;
  /** Every write that it makes, as the server names its routes. */
  sends?: string[];
  opens?: 'popup' | 'filechooser' | 'download';
  /** What the member does in the tab or the picker that opened. */
  there?: (opened: any) => Promise<unknown>;
  shows?: Name;
  hides?: Name;
  /** What the journey's `look` finds afterwards. Without it, the same as before. */
  leaves?: string;
  /** The taps that lead back to the control after a failure, where that closed its sheet. */
  wayBack?: Control[];
}

export interface Journey {
  name: string;
  arrange(world: World): Promise<{ me: TestMember; path: string; signedOut?: boolean }>;
  /** What the server holds of all that these actions could touch. */
  look(snapshot: Snapshot, me: TestMember): string | Promise<string>;
  actions: Action[];
}

/** How a test takes one action on a page. */
export type Manner = (page: Page) => Promise<(action: Action) => Promise<void>>;

export const TOAST = 'Latest message';
export const undo = (rest: Omit<Action, 'tap'>): Action => ({ tap: 'Undo', in: TOAST, ...rest });

/** A toast stays while it has the focus. This tells each that it has, so that none runs out on a busy machine. */
const KEEP_TOASTS = `new MutationObserver(() =>
  document.querySelector('[aria-label="${TOAST}"] button')?.dispatchEvent(new FocusEvent('focusin', { bubbles: true })),
).observe(document.body, { childList: true, subtree: true })`;

/** The control, once it is still, uncovered and ready for a tap. */
export async function reach(page: Page, { tap: name, role = 'button', in: holder }: Control): Promise<Locator> {
  const toast = page.getByRole('region', { name: TOAST }).getByRole('button');
  const named = (kind: 'group' | 'region') => page.getByRole(kind, { name: holder, exact: true });
  const scope = holder
    ? named('group').or(named('region'))
    : page.locator('body:not(:has([role=dialog])), [role=dialog]').last();
  const control = scope.getByRole(role, { name, exact: true }).first();
  await eventually(async () => {
    // The last toast lies over the foot of the page, and could pass for the next action's message.
    if (holder !== TOAST) await toast.evaluateAll(([message]) => (message as HTMLElement | undefined)?.click());
    await control.and(page.locator(':not([aria-busy=true])')).click({ trial: true, timeout: 5000 });
  });
  return control;
}

/** "METHOD /path" for a write that a tap can cause. A preview saves nothing, and a device registers for alerts by itself. */
export function writeOf(request: Request): string | undefined {
  const { pathname, searchParams } = new URL(request.url());
  if (['GET', 'HEAD'].includes(request.method()) || searchParams.has('preview')) return undefined;
  return request.postData()?.includes('"pushToken"') ? undefined : `${request.method()} ${pathname}`;
}

export const isTo = (route: string, write: string) => new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(write);

/** Runs the journeys side by side, each with a member and a device of its own. */
export async function walk(t: TestContext, world: World, journeys: Journey[], manner: Manner) {
  // One at a time, since some move the server's clock.
  const scenes: [Journey, Awaited<ReturnType<Journey['arrange']>>][] = [];
  for (const journey of journeys) scenes.push([journey, await journey.arrange(world)]);

  async function follow([{ look, actions }, { me, path, signedOut }]: (typeof scenes)[number]) {
    const held = async () => {
      const { status, body } = await me.attempt('GET', '/snapshot');
      return status === 401 ? 'signed out' : look(body, me);
    };
    let expected = await held();
    const page = await world.open(signedOut ? undefined : me, {
      path,
      quickThumbs: true,
      permissions: ['clipboard-write'],
    });
    await page.evaluate(KEEP_TOASTS);
    const take = await manner(page);

    for (const [index, action] of actions.entries()) {
      expected = action.leaves ?? expected;
      try {
        for (const [label, text] of Object.entries(action.type ?? {})) {
          await page.getByRole('textbox', { name: label, exact: true }).fill(text);
        }
        await take(action);
        if (action.shows) await see(page, action.shows);
        if (action.hides) await seeNo(page, action.hides);
        if (action.sends) await eventually(async () => assert.equal(await held(), expected));
      } catch (cause) {
        const screen = await page.locator('body').ariaSnapshot();
        throw new Error(`Action ${index + 1}, ${action.tap}, left this on screen:\n${screen}`, { cause });
      }
    }
    assert.equal(await held(), expected);
    await page.context().close();
  }

  const waiting = scenes.toSorted(([one], [other]) => other.actions.length - one.actions.length);
  const lane = async () => {
    for (let scene; (scene = waiting.shift());) await t.test(scene[0].name, follow.bind(null, scene));
  };
  await Promise.all(Array.from({ length: SIDE_BY_SIDE }, lane));
}

import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import type { MessagePage } from '../../core/alerts/api';
import type { Transaction, TransactionPage } from '../../core/inbox/api';
import { signUp, type TestMember } from './client';
import { EVERYDAY_ACCOUNTS, type ScriptedAccounts, type ScriptedBank } from './scriptedBank';
import { startScriptedServer } from './scriptedServer';
import { travel } from './time';

/** What the bank feed has done for a member, as the API shows it. */
export function feedOf(member: TestMember) {
  async function transactions() {
    const all: Transaction[] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: TransactionPage = await member.call('GET', `/transactions?${new URLSearchParams({ cursor })}`);
      all.push(...page.items);
      cursor = page.nextCursor;
    }
    return all;
  }

  return {
    ...member,
    transactions,
    /** The one transaction at this merchant. */
    async transaction(merchant: string) {
      const found = (await transactions()).filter((each) => each.merchant === merchant);
      assert.equal(found.length, 1, `transactions at ${merchant}`);
      return found[0];
    },
    account: async (name: string) => (await member.snapshot()).accounts.find((each) => each.name === name),
    institution: async () => (await member.snapshot()).institutions[0],
    alerts: async () => (await member.call<MessagePage>('GET', '/push/messages')).messages.map(({ body }) => body),
    total: async () => (await member.snapshot()).smartBalance?.totalCents,
    toReview: async () => (await member.snapshot()).inbox.toReviewCount,
  };
}

interface Scene {
  accounts?: ScriptedAccounts;
  beforeLinking?: (bank: ScriptedBank) => unknown;
}

/** Noon on 10 March 2027: a member, and Pine Bank not yet linked. */
export async function unlinkedScene(t: TestContext, accounts: ScriptedAccounts = EVERYDAY_ACCOUNTS) {
  const moveTo = travel(t, '2027-03-10T12:00:00Z');
  const server = await startScriptedServer();
  t.after(server.stop);
  return { server, moveTo, me: feedOf(await signUp(server)), pine: server.bank('Pine Bank', accounts) };
}

/** The same with Pine Bank linked, which by default makes $900. */
export async function linkedScene(t: TestContext, { accounts, beforeLinking }: Scene = {}) {
  const scene = await unlinkedScene(t, accounts);
  beforeLinking?.(scene.pine);
  await scene.server.link(scene.me, scene.pine);
  return scene;
}

/** Holds the bank's next sync just before it answers. */
export function holdNextSync(bank: ScriptedBank) {
  let release = () => {};
  const reached = new Promise<void>((arrived) => {
    bank.beforeAnswering = () => {
      bank.beforeAnswering = null;
      arrived();
      return new Promise<void>((resolve) => (release = resolve));
    };
  });
  return { reached, release: () => release() };
}

import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { openControlPage } from '../practice/visits';
import { signUp } from '../testing/client';
import { startPlaidStandIn } from '../testing/plaidStandIn';
import { submitForm } from '../testing/practicePages';
import { serverFor } from '../testing/testServer';
import { type BankTransaction, isRemoval } from './bankProvider';

// Each gives a provider, and the member's side of its hosted page and of the bank.
async function practice(t: TestContext) {
  const server = await serverFor(t);
  const { id: memberId } = await signUp(server);
  const press = async (accessToken: string, fields: Record<string, string>) =>
    submitForm(await openControlPage(server.context, memberId, accessToken), fields);
  let hold: string;
  return {
    provider: server.context.provider,
    memberId,
    connect: (url: string) => submitForm(url, { action: 'connect' }),
    cancel: (url: string) => submitForm(url, { action: 'cancel' }),
    async charge(accessToken: string) {
      const { url } = await press(accessToken, { action: 'hold', account: 'card', name: 'Diner', amount: '50' });
      hold = new URL(url).searchParams.get('done');
    },
    postWithTip: (accessToken: string) => press(accessToken, { action: 'post', hold, amount: '10' }),
    expire: (accessToken: string) => press(accessToken, { action: 'expire' }),
  };
}

async function plaid(t: TestContext) {
  const standIn = await startPlaidStandIn();
  t.after(standIn.stop);
  const server = await serverFor(t, { env: standIn.env });
  const pine = standIn.bank('Pine Bank');
  standIn.pageSize = 1;
  pine.add('checking', -1150_00, 'Cedar Rent', { past: true });
  pine.add('checking', 1320_00, 'Alder Payroll', { past: true });
  let hold: BankTransaction;
  return {
    provider: server.context.provider,
    memberId: 'member',
    connect: (url: string) => standIn.provider.finishLink([pine], url),
    cancel: (url: string) => standIn.provider.finishLink('cancelled', url),
    charge: () => (hold = pine.add('card', -50_00, 'Diner', { pending: true })),
    postWithTip: () => pine.post(hold, { amountCents: -60_00 }),
    expire: () => (pine.trouble = 'loginExpired'),
  };
}

for (const open of [practice, plaid]) {
  async function linked(t: TestContext) {
    const world = await open(t);
    const { linkToken, url } = await world.provider.startLink({ memberId: world.memberId, bankId: 'pine' });
    assert.deepEqual(await world.provider.readLink(linkToken), { state: 'open', publicTokens: [] });
    await world.connect(url);
    const { state, publicTokens } = await world.provider.readLink(linkToken);
    assert.deepEqual([state, publicTokens.length], ['finished', 1]);
    return { ...world, ...(await world.provider.exchange(publicTokens[0])) };
  }

  describe(`the ${open.name} provider`, () => {
    test('finds a bank, and tells a cancelled visit', async (t) => {
      const { provider, memberId, cancel } = await open(t);
      assert.deepEqual(
        (await provider.searchBanks('pine')).map(({ name }) => name),
        ['Pine Bank'],
      );
      const { linkToken, url } = await provider.startLink({ memberId });
      await cancel(url);
      assert.deepEqual(await provider.readLink(linkToken), { state: 'cancelled', publicTokens: [] });
    });

    test('gives the bank, its accounts and its history, with money out negative', async (t) => {
      const { provider, accessToken } = await linked(t);
      assert.equal((await provider.describe(accessToken)).bankName, 'Pine Bank');
      const [checking, card] = await provider.listAccounts(accessToken);
      assert.deepEqual(
        [checking.type, checking.debt, card.type, card.debt, card.currentCents > 0],
        ['checking', false, 'creditCard', true, true],
      );
      const { changes, cursor, historyComplete } = await provider.readChanges(accessToken, null);
      const at = (merchant: string) => (changes as BankTransaction[]).find((each) => each.merchant === merchant);
      assert.deepEqual([at('Cedar Rent').amountCents, at('Alder Payroll').amountCents], [-1150_00, 1320_00]);
      assert.deepEqual([at('Cedar Rent').accountId, historyComplete], [checking.id, true]);
      assert.deepEqual((await provider.readChanges(accessToken, cursor)).changes, []);
    });

    test('leaves a hold out of the current balance, and posts it under a new id that names it', async (t) => {
      const { provider, accessToken, charge, postWithTip } = await linked(t);
      const owed = async () => (await provider.listAccounts(accessToken))[1].currentCents;
      const [before, start] = [await owed(), await provider.readChanges(accessToken, null)];
      await charge(accessToken);
      const held = await provider.readChanges(accessToken, start.cursor);
      const [hold] = held.changes as BankTransaction[];
      assert.deepEqual([hold.pending, hold.amountCents, await owed()], [true, -50_00, before]);

      await postWithTip(accessToken);
      const { changes } = await provider.readChanges(accessToken, held.cursor);
      const posted = changes.find((change) => !isRemoval(change)) as BankTransaction;
      assert.deepEqual(changes.filter(isRemoval), [{ removedId: hold.id }]);
      assert.deepEqual([posted.pendingId, posted.amountCents, await owed()], [hold.id, -60_00, before + 60_00]);
    });

    test('refuses an expired login until the member signs in again, which exchanges nothing', async (t) => {
      const { provider, memberId, accessToken, expire, connect } = await linked(t);
      await expire(accessToken);
      await assert.rejects(provider.describe(accessToken), { trouble: 'loginExpired' });
      await assert.rejects(provider.readChanges(accessToken, null), { trouble: 'loginExpired' });
      const { linkToken, url } = await provider.startLink({ memberId, accessToken });
      await connect(url);
      assert.deepEqual(await provider.readLink(linkToken), { state: 'finished', publicTokens: [] });
      await provider.describe(accessToken);
    });

    test('calls a revoked connection gone, and believes no unsigned webhook', async (t) => {
      const { provider, accessToken } = await linked(t);
      await provider.revoke(accessToken);
      await assert.rejects(provider.revoke(accessToken), { trouble: 'gone' });
      await assert.rejects(provider.listAccounts(accessToken), { trouble: 'gone' });
      assert.deepEqual(await provider.readWebhook(Buffer.from('{}'), {}), { verified: false });
    });
  });
}

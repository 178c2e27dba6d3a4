import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { inspect } from 'node:util';
import { readEnvironment } from '../../environment';
import { signUp } from '../../testing/client';
import { feedOf } from '../../testing/feedScene';
import { type PlaidFault, type Signing, startPlaidStandIn } from '../../testing/plaidStandIn';
import { syncsSettled } from '../../testing/scriptedServer';
import { serverFor } from '../../testing/testServer';
import { eventually } from '../../testing/time';
import type { BankTransaction } from '../bankProvider';
import { createPlaidProvider } from './plaidProvider';

const SYNC = '/transactions/sync';
const KEY_SERVICE = '/webhook_verification_key/get';

async function adapter(t: TestContext, setup = {}) {
  const standIn = await startPlaidStandIn();
  t.after(standIn.stop);
  const provider = createPlaidProvider({
    ...readEnvironment(standIn.env).plaid,
    webhookUrl: 'https://example.com/hook',
    ...setup,
  });
  const pine = standIn.bank();
  pine.add('checking', -42_10, 'Corner Grocer');
  const { accessToken } = pine.connect('item');
  const withRow = (fields: object): PlaidFault => ({
    rewrite: (page) => ({ ...page, added: [{ ...page.added[0], ...fields }] }),
  });
  const read = (fault: PlaidFault) => {
    standIn.fault = () => fault;
    return provider.readChanges(accessToken, null);
  };
  const hear = (fields: object, signing?: Signing) => {
    const { body, headers } = standIn.signWebhook(fields, signing);
    return provider.readWebhook(Buffer.from(body), headers);
  };
  const callsTo = (path: string) => standIn.calls.filter((call) => call.path === path).map(({ body }) => body);
  return { standIn, provider, pine, accessToken, withRow, read, hear, callsTo };
}

test('a link asks for two years of transactions, a repair for none, and a mobile link has both of its addresses', async (t) => {
  const { provider, accessToken, callsTo } = await adapter(t);
  await provider.startLink({ memberId: 'member' });
  await provider.startLink({ memberId: 'member', accessToken });
  const [fresh, repair] = callsTo('/link/token/create');
  assert.deepEqual(
    [fresh.products, fresh.transactions, fresh.hosted_link, fresh.user],
    [['transactions'], { days_requested: 730 }, {}, { client_user_id: 'member' }],
  );
  assert.deepEqual([repair.products, repair.access_token], [undefined, accessToken]);
  assert.deepEqual([await provider.searchBanks(''), callsTo('/institutions/search')], [[], []]);

  const mobile = await adapter(t, { redirectUri: 'https://example.com/back' });
  await mobile.provider.startLink({ memberId: 'member' });
  await mobile.provider.startLink({ memberId: 'member', onPhone: true });
  assert.deepEqual(
    mobile.callsTo('/link/token/create').map(({ hosted_link }) => hosted_link),
    [{}, { is_mobile_app: true, completion_redirect_uri: 'mindfulbudgeting://linked' }],
  );
});

test('a pass that is disturbed starts again from its first cursor', async (t) => {
  const { standIn, provider, pine, accessToken, callsTo } = await adapter(t);
  pine.add('checking', -1_00, 'Second');
  standIn.pageSize = 1;
  standIn.fault = () => standIn.calls.length === 2 && { code: 'TRANSACTIONS_SYNC_MUTATION_DURING_PAGINATION' };
  assert.equal((await provider.readChanges(accessToken, null)).changes.length, 2);
  assert.deepEqual(
    callsTo(SYNC).map(({ cursor }) => cursor),
    [undefined, '1', undefined, '1'],
  );
});

test('a first reply with nothing ready leaves no cursor', async (t) => {
  const { read } = await adapter(t);
  const notReady = { added: [], next_cursor: '', transactions_update_status: 'NOT_READY' };
  assert.deepEqual(await read({ rewrite: (page) => ({ ...page, ...notReady }) }), {
    changes: [],
    cursor: null,
    historyComplete: false,
  });
});

test('a bank’s text becomes one bounded line, and its amounts are rounded', async (t) => {
  const { read, withRow } = await adapter(t);
  const rowWith = async (fields: object) => (await read(withRow(fields))).changes[0] as BankTransaction;
  assert.equal((await rowWith({ merchant_name: 'A\0B\r\nC \ud800' })).merchant, 'A B C');
  assert.equal((await rowWith({ merchant_name: '🙂'.repeat(5000) })).merchant, `${'🙂'.repeat(99)}…`);
  assert.equal((await rowWith({ merchant_name: ' ', name: 'CORNER GROCER' })).merchant, 'CORNER GROCER');
  const { amountCents, date } = await rowWith({ amount: 1.005, authorized_date: null, date: '2027-02-28' });
  assert.deepEqual([amountCents, date], [-101, '2027-02-28']);
});

test('a row in another currency is left out, and an overdraft line is told apart', async (t) => {
  const { standIn, provider, pine, accessToken, read, withRow } = await adapter(t);
  assert.deepEqual((await read(withRow({ iso_currency_code: 'JPY' }))).changes, []);
  assert.deepEqual((await read(withRow({ iso_currency_code: null, unofficial_currency_code: 'BTC' }))).changes, []);
  standIn.fault = null;
  pine.accounts.checking.overdraftCents = 500_00;
  assert.equal((await provider.listAccounts(accessToken))[0].overdraftCents, 500_00);
});

test('error codes are classed by who can mend them', async (t) => {
  const { read } = await adapter(t);
  const classes = {
    hiccup: ['INTERNAL_SERVER_ERROR', 'PLANNED_MAINTENANCE', 'PRODUCT_NOT_READY'],
    outage: ['INSTITUTION_DOWN', 'INSTITUTION_NOT_RESPONDING'],
    loginExpired: ['ITEM_LOGIN_REQUIRED', 'INVALID_CREDENTIALS', 'ADDITIONAL_CONSENT_REQUIRED'],
    unsupported: ['INSTITUTION_NO_LONGER_SUPPORTED', 'MFA_NOT_SUPPORTED'],
    gone: ['ITEM_NOT_FOUND'],
    misconfigured: ['INVALID_ACCESS_TOKEN', 'INVALID_LINK_CUSTOMIZATION', 'INVALID_FIELD', 'INVALID_PRODUCT'],
  };
  for (const [trouble, codes] of Object.entries(classes)) {
    for (const code of codes) await assert.rejects(read({ code }), { trouble, code });
  }
});

test('a reply that makes no sense is refused whole', async (t) => {
  const { read, withRow } = await adapter(t);
  const rows = [
    { amount: '12' },
    { amount: 1e300 },
    { authorized_date: '2027-02-30' },
    { transaction_id: null },
    { pending: 'no' },
    { merchant_name: {} },
  ];
  const pages = [{ added: null }, { added: [null] }, { has_more: true }, { next_cursor: 7 }];
  const faults = [...rows.map(withRow), ...pages.map((fields) => ({ rewrite: (page) => ({ ...page, ...fields }) }))];
  for (const fault of ['nonsense' as const, { rewrite: () => null }, ...faults]) {
    await assert.rejects(read(fault), { trouble: 'hiccup', code: 'UNREADABLE_REPLY' });
  }
});

test('failures go by Plaid’s code, and carry no secret', async (t) => {
  const { standIn, read, accessToken } = await adapter(t);
  const expected: [PlaidFault, string][] = [
    ['rateLimit', 'hiccup'],
    [{ code: 'SOMETHING_NEW' }, 'hiccup'],
    [{ code: accessToken }, 'hiccup'],
    [{ code: 'INSTITUTION_NOT_RESPONDING' }, 'outage'],
    [{ code: 'ITEM_LOCKED' }, 'loginExpired'],
    [{ code: 'MFA_NOT_SUPPORTED' }, 'unsupported'],
    [{ code: 'ITEM_NOT_FOUND' }, 'gone'],
    [{ code: 'INVALID_API_KEYS' }, 'misconfigured'],
  ];
  for (const [fault, trouble] of expected) {
    const error = await read(fault).catch((failure) => failure);
    const written = inspect(error, { depth: null, showHidden: true });
    assert.deepEqual(
      [error.trouble, written.includes(accessToken), written.includes(standIn.env.PLAID_SECRET)],
      [trouble, false, false],
    );
  }
});

test('a call that hangs is given up', async (t) => {
  const { read } = await adapter(t, { timeoutMs: 20 });
  await assert.rejects(read('hang'), { trouble: 'hiccup', code: 'TIMED_OUT' });
});

test('account kinds follow Plaid’s type and subtype', async (t) => {
  const { standIn, provider, accessToken } = await adapter(t);
  const kinds = ['depository paypal', 'depository hsa', 'depository ebt', 'credit paypal', 'brokerage', 'loan student'];
  const retyped = (account) =>
    kinds.map((kind) => ({ ...account, account_id: kind, type: kind.split(' ')[0], subtype: kind.split(' ')[1] }));
  standIn.fault = () => ({ rewrite: ({ accounts }) => ({ accounts: retyped(accounts[0]) }) });
  assert.deepEqual(
    (await provider.listAccounts(accessToken)).map(({ type, debt }) => (debt ? `${type}, owed` : type)),
    ['checking', 'savings', 'other', 'creditCard, owed', 'investment', 'other, owed'],
  );
});

test('a webhook is believed only with a fresh signature over its exact body, and the key is fetched once', async (t) => {
  const { standIn, provider, hear, callsTo } = await adapter(t);
  const hook = { webhook_code: 'PENDING_DISCONNECT', item_id: 'item' };
  assert.deepEqual(await hear(hook), { verified: true, event: { kind: 'expiring', itemId: 'item' } });
  assert.deepEqual(await hear({ webhook_code: 'DEFAULT_UPDATE' }), { verified: true, event: null });
  for (const signing of [{ strangersKey: true }, { ageSeconds: 310 }, { ageSeconds: -310 }]) {
    assert.deepEqual(await hear(hook, signing), { verified: false });
  }
  const { body, headers } = standIn.signWebhook(hook);
  assert.deepEqual(await provider.readWebhook(Buffer.from(`${body} `), headers), { verified: false });
  assert.equal(callsTo(KEY_SERVICE).length, 1);
});

test('unknown key ids cost only a few lookups, and a known key still works', async (t) => {
  const { hear, callsTo } = await adapter(t);
  await hear({});
  const verdicts = await Promise.all(Array.from({ length: 60 }, (_, n) => hear({}, { keyId: `unknown-${n % 30}` })));
  verdicts.push(await hear({}, { keyId: 'unknown-0' }));
  assert.deepEqual([verdicts.some(({ verified }) => verified), callsTo(KEY_SERVICE).length], [false, 11]);
  assert.equal((await hear({})).verified, true);
});

test('through the server: 503 while the key service is down, then a link, an alert and a lapsed login', async (t) => {
  const standIn = await startPlaidStandIn();
  t.after(standIn.stop);
  const server = await serverFor(t, { env: standIn.env });
  const me = feedOf(await signUp(server));
  const pine = standIn.bank();
  await me.call('POST', '/links', {});
  standIn.provider.down = true;
  assert.equal(await standIn.sendWebhook({}), 503);
  standIn.provider.down = false;
  assert.deepEqual(
    [await standIn.sendWebhook({}, { strangersKey: true }), await standIn.finishLink([pine])],
    [401, 200],
  );
  await syncsSettled(server);

  pine.add('checking', -42_10, 'Corner Grocer');
  await standIn.notify(pine);
  await eventually(async () => assert.deepEqual(await me.alerts(), ['$42.10 left Everyday Checking · Corner Grocer']));
  pine.trouble = 'loginExpired';
  await standIn.notify(pine, 'ERROR', { error: { error_code: 'ITEM_LOGIN_REQUIRED' } });
  assert.deepEqual([(await me.institution()).status, await me.total()], ['needsReauth', 857_90]);
});

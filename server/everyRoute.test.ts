import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { test, type TestContext } from 'node:test';
import fc from 'fast-check';
import { setRole } from './commands/members';
import { clientOf, PASSWORD } from './testing/client';
import { everyday } from './testing/seed';

const OPEN_TO_ALL = [
  /^OPTIONS \*$/,
  /^(GET|HEAD) \/(health|about|app|app\/\*|\*|)$/,
  /^POST \/auth\/(signup|login)$/,
  /^POST \/webhooks\/bank$/,
  // These carry an expiring token of their own.
  /^(GET|HEAD|POST) \/practice\/(link|bank)$/,
];

async function everyRoute(t: TestContext) {
  const routes: { method: string; url: string }[] = [];
  const scene = await everyday(t, {
    settings: { webDir: process.cwd() + '/public' },
    prepare: (app) =>
      app.addHook(
        'onRoute',
        ({ method, url }) => void routes.push(...[method].flat().map((each) => ({ method: each, url }))),
      ),
  });
  return { ...scene, routes };
}

test('no route is open without sign-in but those on the public list, and none of staff’s to a member', async (t) => {
  const { server, me, routes } = await everyRoute(t);
  const guarded = routes.filter(({ method, url }) => !OPEN_TO_ALL.some((open) => open.test(`${method} ${url}`)));
  assert.ok(guarded.length > 30);
  for (const { method, url } of guarded) {
    for (const stranger of [clientOf(server), clientOf(server, 'not-a-token')]) {
      assert.equal((await stranger.attempt(method, url)).status, 401, `${method} ${url}`);
    }
    if (url.startsWith('/staff')) assert.equal((await me.attempt(method, url)).status, 403, `${method} ${url}`);
  }
});

test('no JSON, address or query makes a route fail', async (t) => {
  const { server, me, bank, routes } = await everyRoute(t);
  await setRole(server.context.db, me.email, 'staff');
  const transactionId = await bank.addOne('Shop', -100);
  const idFor: Record<string, string> = {
    transactions: transactionId,
    accounts: bank.card,
    bills: (await me.call('POST', '/bills', { name: 'Phone', amountCents: 100, dueDay: 20 })).id,
    reminders: (await me.call('POST', `/transactions/${transactionId}/reminder`, { dueDate: '2027-03-20' })).id,
    threads: (await me.call('POST', '/support/threads', { category: 'problem', text: 'Hello.' })).id,
  };
  const acceptable = {
    name: 'Phone',
    amountCents: 1,
    dueDay: 20,
    dueDate: '2027-03-20',
    decision: 'paid',
    ids: [transactionId],
    throughArrival: 1,
    text: 'Hello.',
    category: 'problem',
    status: 'resolved',
    email: 'new@example.com',
    password: PASSWORD,
  };
  const schemaFiles = readdirSync('core')
    .map((area) => resolve('core', area, 'schemas.ts'))
    .filter(existsSync);
  const schemas = (await Promise.all(schemaFiles.map((file) => import(file)))).flatMap(Object.values);
  const fieldNames = [...new Set(schemas.flatMap((schema) => Object.keys(schema?.fields ?? {})))];
  assert.ok(fieldNames.length > 40);
  const oddText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '\0',
      '%',
      '2027-02-30',
      '2199-12-31',
      '1900-01-01',
      '9'.repeat(30),
      'open',
      'reviewed',
      ...Object.values(idFor),
    ),
  );
  const oddValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    oddText,
    fc.constantFrom(null, -1, 0, 1e21, 2 ** 53, '\ud800', [null], [[]], { length: 1 }, { toString: 1 }),
  );
  const body = fc.oneof(
    { weight: 1, arbitrary: fc.jsonValue() },
    { weight: 2, arbitrary: oddValue.map((value) => Object.fromEntries(fieldNames.map((name) => [name, value]))) },
    {
      weight: 5,
      arbitrary: fc
        .dictionary(fc.constantFrom(...fieldNames, '__proto__'), oddValue, { maxKeys: 6 })
        .map((odd) => ({ ...acceptable, ...odd })),
    },
  );
  const query = fc.array(fc.tuple(fc.constantFrom('q', 'state', 'cursor', 'after'), oddText), { maxLength: 3 });
  const endsTheWalk = /^(POST \/auth\/logout|DELETE \/me|HEAD|OPTIONS)\b/;
  const deletesLast = routes.toSorted(
    (one, other) => Number(one.method === 'DELETE') - Number(other.method === 'DELETE'),
  );

  for (const { method, url } of deletesLast.filter((route) => !endsTheWalk.test(`${route.method} ${route.url}`))) {
    const property = fc.asyncProperty(body, query, fc.option(oddText, { freq: 2 }), async (json, pairs, oddPart) => {
      const path = url.replace(
        /(\w+)\/(:\w+|\*)/g,
        (_all, kind) => `${kind}/${encodeURIComponent(oddPart ?? idFor[kind] ?? '2027-03-20')}`,
      );
      const reply = await me.attempt(
        method,
        `${path}?${new URLSearchParams(pairs)}`,
        method === 'GET' ? undefined : json,
      );
      assert.ok(reply.status < 500, `${method} ${url} gave ${reply.status}`);
    });
    await fc.assert(property, { seed: 11, numRuns: 50 });
  }
  await me.snapshot();
});

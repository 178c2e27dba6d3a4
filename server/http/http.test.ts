import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import type { FastifyInstance } from 'fastify';
import { gzipSync } from 'node:zlib';
import { LIMITS_OF_USE } from '../../core/limits';
import { clientOf, signUp } from '../testing/client';
import { everyday } from '../testing/seed';
import { sharedDatabase } from '../testing/sharedDatabase';
import { serverFor } from '../testing/testServer';
import { loggerOptions } from './logging';

test('a refusal names each field at fault and repeats none of what was sent', async (t) => {
  const me = await signUp(await serverFor(t));
  const refusal = await me.refused(400, 'PUT', '/settings', {
    cushionCents: '1 0',
    notifyIn: null,
    payday: 'hush',
    timeZone: 'Mars/Olympus',
    quietHours: { start: '25:00', end: '07:00' },
    accounts: [{ id: 'a' }],
    'odd.key[': 1,
  });
  assert.deepEqual(Object.keys(refusal.fields!).sort(), [
    'accounts',
    'cushionCents',
    'notifyIn',
    'payday',
    'quietHours',
    'timeZone',
  ]);
  assert.doesNotMatch(JSON.stringify(refusal), /hush/);
});

test('a body that is too large, too deep or not JSON is refused calmly', async (t) => {
  const server = await serverFor(t);
  const { token } = await signUp(server);
  for (const [status, body, type = 'application/json'] of [
    [413, JSON.stringify({ name: 'x'.repeat(LIMITS_OF_USE.bodyBytes) })],
    [400, `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
    [400, '{"name":'],
    [400, 'name=Phone', 'text/plain'],
  ] as [number, string, string?][]) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const reply = await server.app.inject({ method: 'POST', url: '/bills', headers, body });
    assert.deepEqual([reply.statusCode, typeof reply.json().error.message], [status, 'string']);
  }
});

test('one member’s requests are limited without slowing another’s', async (t) => {
  const server = await serverFor(t, { env: { MEMBER_REQUESTS_PER_MINUTE: '3' } });
  const [me, other] = [await signUp(server), await signUp(server)];
  for (let n = 0; n < 3; n++) await me.snapshot();
  await me.refused(429, 'GET', '/transactions');
  await other.snapshot();
});

test('requests with bad tokens are limited by address, without slowing a member there', async (t) => {
  const server = await serverFor(t, { env: { VISITOR_REQUESTS_PER_MINUTE: '3' } });
  const me = await signUp(server);
  const statuses = [];
  for (const token of ['a', 'b', undefined, 'c'])
    statuses.push((await clientOf(server, token).attempt('GET', '/snapshot')).status);
  assert.deepEqual(statuses, [401, 401, 401, 429]);
  await me.snapshot();
});

test('a proxy that is not trusted is named in the log once, and one on loopback is trusted', async (t) => {
  async function warningsWith(env: Record<string, string>) {
    const warnings: string[] = [];
    const prepare = (app: FastifyInstance) =>
      app.addHook(
        'onRequest',
        async (request) => void (request.log = { ...request.log, warn: warnings.push.bind(warnings) as never }),
      );
    const visitor = clientOf(await serverFor(t, { env, prepare }));
    for (const n of [1, 2]) await visitor.attempt('GET', '/about', undefined, { 'x-forwarded-for': `192.0.2.${n}` });
    return warnings;
  }
  assert.deepEqual(await warningsWith({}), []);
  assert.match(
    (await warningsWith({ TRUST_PROXY: 'false' })).join('\n'),
    /^If 127\.0\.0\.1 is your proxy, add it to TRUST_PROXY.*$/,
  );
});

test('the limit on visitors never turns away a webhook', async (t) => {
  const visitor = clientOf(await serverFor(t, { env: { VISITOR_REQUESTS_PER_MINUTE: '1' } }));
  await visitor.call('GET', '/about');
  await visitor.refused(429, 'GET', '/about');
  for (let n = 0; n < 2; n++) await visitor.refused(401, 'POST', '/webhooks/bank', {});
});

test('members’ data is never cached, larger replies are compressed, and another origin can read the ETag', async (t) => {
  const { me, bank } = await everyday(t);
  await bank.add(...Array.from({ length: 50 }, () => ({ merchant: 'Shop', amountCents: -1 })));
  const origin = 'http://localhost:8081';
  const { headers } = await me.attempt('GET', '/snapshot', undefined, { origin });
  assert.deepEqual([headers.get('cache-control'), headers.get('content-encoding')], ['no-store', 'gzip']);
  assert.match(headers.get('access-control-expose-headers')!, /etag/);
  assert.equal((await me.attempt('GET', '/about')).headers.get('content-encoding'), null);
  const plain = await me.attempt('GET', '/snapshot', undefined, { 'accept-encoding': 'gzip;q=0, identity' });
  assert.equal(plain.headers.get('content-encoding'), null);
  const preflight = await me.attempt('OPTIONS', '/bills/any', undefined, {
    origin,
    'access-control-request-method': 'PATCH',
  });
  assert.match(preflight.headers.get('access-control-allow-methods')!, /PATCH.*DELETE/);
});

test('the content policy allows no other host, and asks for HTTPS only where it is set up', async (t) => {
  const headersWith = async (env: Record<string, string>) =>
    (await (await serverFor(t, { env })).app.inject('/about')).headers;
  const plain = await headersWith({});
  assert.match(String(plain['content-security-policy']), /frame-ancestors 'none'/);
  assert.doesNotMatch(JSON.stringify(plain), /https:|upgrade-insecure|strict-transport/);
  const hosted = await headersWith({ PUBLIC_URL: 'https://money.example.com' });
  assert.match(JSON.stringify(hosted), /upgrade-insecure.*strict-transport/);
});

test('the web build is served precompressed, with hashed files cached for good', async (t) => {
  const { folder, start } = await sharedDatabase(t);
  const webDir = join(folder, 'web');
  const script = `/index-${'a1'.repeat(16)}.js`;
  mkdirSync(webDir);
  writeFileSync(join(webDir, 'index.html'), '<title>Mindful</title>');
  writeFileSync(join(webDir, script), 'plain');
  writeFileSync(join(webDir, `${script}.gz`), gzipSync('precompressed'));
  const visitor = clientOf(await start({ webDir }));
  const get = async (path: string) => {
    const { status, body, headers } = await visitor.attempt('GET', path);
    return [status, status === 200 ? body : body.error.code, headers.get('cache-control')];
  };
  for (const page of ['/', '/app/inbox/42'])
    assert.deepEqual(await get(page), [200, '<title>Mindful</title>', 'no-cache']);
  assert.deepEqual(await get(script), [200, 'precompressed', 'public, max-age=31536000, immutable']);
  assert.deepEqual(await get(script.replace('a1', 'b2')), [404, 'notFound', 'no-store']);
  assert.deepEqual(await get('/..%2Fdata%2Fencryption.key'), [404, 'notFound', 'no-store']);
});

test('a logged error keeps its kind and place, and loses values and attachments', () => {
  const error = Object.assign(new Error('cannot store 42.10 for "Corner Grocer"'), {
    code: 'E_STORE',
    config: { secret: 'hush' },
  });
  const logged = JSON.stringify((loggerOptions('info') as any).serializers.err(error));
  assert.match(logged, /E_STORE.*cannot store.*http\.test/);
  assert.doesNotMatch(logged, /42\.10|Grocer|hush/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readEnvironment } from './environment';

test('an empty value is unset, and the defaults stay on this machine', () => {
  const settings = readEnvironment({ PORT: '', DATABASE_URL: ' ', PLAID_SECRET: '' });
  assert.deepEqual(settings, readEnvironment({}));
  assert.deepEqual(
    [settings.publicUrl, settings.plaid, settings.trustProxy],
    ['http://127.0.0.1:4000', undefined, ['loopback']],
  );
});

test('a wrong or missing setting is named in one line that does not repeat its value', () => {
  for (const [name, variables] of [
    ['PORT', { PORT: '70000' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'hush.example.com' }],
    ['DATABASE_URL', { DATABASE_URL: 'mysql://user:hush@localhost/db' }],
    ['ENCRYPTION_KEY', { ENCRYPTION_KEY: 'hush' }],
    ['PLAID_SECRET', { PLAID_CLIENT_ID: 'hush' }],
    ['PLAID_ENV', { PLAID_CLIENT_ID: 'id', PLAID_SECRET: 'hush' }],
    ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
    ['TRUST_PROXY', { TRUST_PROXY: '192.0.2.0/33' }],
    ['LOG_LEVEL', { LOG_LEVEL: 'hush' }],
  ] as const) {
    assert.throws(() => readEnvironment(variables), { message: new RegExp(`^${name} must be (?!.*hush).*$`) });
  }
});

test('sign-ups are by invite once real banks can be linked, unless the operator opens them', () => {
  const keys = { PLAID_CLIENT_ID: 'id', PLAID_SECRET: 'hush' };
  const signUps = [
    {},
    { SIGNUPS: 'Invite' },
    { ...keys, PLAID_ENV: 'sandbox' },
    { ...keys, PLAID_ENV: 'production' },
    { ...keys, PLAID_ENV: 'production', SIGNUPS: 'open' },
  ].map((variables) => readEnvironment(variables).signUps);
  assert.deepEqual(signUps, ['open', 'invite', 'open', 'invite', 'open']);
});

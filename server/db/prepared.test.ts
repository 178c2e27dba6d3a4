import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer';
import { isAnyOf } from './portable';
import { prepared } from './prepared';

test('a prepared query takes each call’s own values, and is built again only for another set of names', async (t) => {
  const { db } = (await serverFor(t)).context;
  const names = ['a', 'b', `c", '?'`];
  await db
    .insertInto('installation')
    .values(names.map((name) => ({ name, value: `of ${name}` })))
    .execute();
  let builds = 0;
  const find = prepared((from, { among, except }: { among: string[]; except?: string }) => {
    builds++;
    const query = from
      .selectFrom('installation')
      .select('name')
      .where(isAnyOf(from, 'name', among))
      .orderBy('name');
    return except ? query.where('value', '!=', except) : query;
  });
  const found = async (values: Parameters<typeof find>[1]) => (await find(db, values)).map(({ name }) => name);

  assert.deepEqual(await found({ among: ['a'] }), ['a']);
  assert.deepEqual(await found({ among: names, except: undefined }), names);
  assert.deepEqual(await found({ among: [] }), []);
  assert.equal(builds, 1);
  assert.deepEqual(await found({ among: ['a', 'b'], except: 'of a' }), ['b']);
  assert.deepEqual(await found({ except: '', among: ['a', 'b'] }), ['a', 'b']);
});

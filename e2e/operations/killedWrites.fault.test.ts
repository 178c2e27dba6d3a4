import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf } from '../../server/testing/client';
import { assertKept, FIRST_RELEASE, placeRelease } from '../../server/testing/releases';
import { installation } from './testing/installation';
import { surviveKilledWrites } from './testing/killedWrites';

/** In the tables' one transaction, at its commit, and in the first member's own. */
const UPGRADE_TRIPWIRES = [
  { statement: 'insert into "kysely_migration"', letBy: 0, further: 3 },
  { statement: 'insert into "kysely_migration"', letBy: 5, further: 1000 },
  { statement: 'update "members" set "revision"', letBy: 1, further: 12 },
];

for (const [database, processes] of [
  ['SQLite', 1],
  ['PostgreSQL', 2],
] as const) {
  test(`on ${database}, a kill loses and doubles nothing of imports, their undoing, bills or a deposit`, (t) =>
    surviveKilledWrites(t, database, processes));

  test(`on ${database}, kills in the middle of the upgrade from the first release lose nothing`, async (t) => {
    const site = await installation(t, database);
    await site.moveClock(FIRST_RELEASE.now);
    await placeRelease(FIRST_RELEASE, site);
    const env = { ENCRYPTION_KEY: FIRST_RELEASE.key };
    for (const tripwire of UPGRADE_TRIPWIRES) {
      await assert.rejects(site.start({ ...env, TRIPWIRE: JSON.stringify(tripwire) }), /Killed/);
    }
    const me = clientOf(await site.start(env), FIRST_RELEASE.tokens.member);
    const { bills, reminders, settings, accounts } = FIRST_RELEASE.snapshot;
    assertKept(await me.snapshot(), { bills, reminders, settings, accounts });
    assertKept((await me.call('GET', '/transactions')).items, FIRST_RELEASE.transactions);
  });
}

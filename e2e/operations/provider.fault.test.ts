import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { PlaidFault } from '../../server/testing/plaidStandIn';
import { installation, patiently } from './testing/installation';
import { trackedMember } from './testing/trackedMember';

const TROUBLES: [PlaidFault, string][] = [
  ['rateLimit', 'RATE_LIMIT_EXCEEDED'],
  ['nonsense', 'UNREADABLE_REPLY'],
  ['hang', 'TIMED_OUT'],
];

for (const [fault, code] of TROUBLES) {
  test(
    `a download that ends in ${code} saves nothing, holds up no one and mends itself`,
    { timeout: 300_000 },
    async (t) => {
      const site = await installation(t, 'SQLite');
      const server = await site.start();
      const me = await trackedMember(site, server);
      const neighbour = await trackedMember(site, server);
      const [{ accessToken }] = me.bank.connections;
      let reached = false;
      site.plaid.pageSize = 2;
      site.plaid.fault = (_path, { access_token, cursor }) =>
        access_token === accessToken && cursor === '2' && (reached = true) && fault;
      for (const cents of [1_00, 2_00, 3_00]) me.spend(cents);
      assert.ok(await site.notify(me.bank, server));
      await patiently(() => assert.ok(reached, 'the second page is asked for'));

      neighbour.spend(42_10);
      assert.ok(await site.notify(neighbour.bank, server));
      await neighbour.becomesWhole(server);

      await patiently(() => assert.ok(server.output().includes(code)));
      const mine = me.on(server);
      assert.deepEqual([await mine.transactions(), await mine.alerts(), await mine.total()], [[], [], 1200_00]);

      site.plaid.fault = null;
      await me.becomesWhole(server);
      assert.equal((await mine.institution()).status, 'active');
    },
  );
}

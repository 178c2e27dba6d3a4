import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PushMessage } from '../../../core/alerts/api';
import { diceFrom, ROUNDS, SEED } from './dice';
import { type Installation, installation, patiently } from './installation';
import { killRounds } from './killRounds';
import { type TrackedMember, trackedMember } from './trackedMember';

const MEMBERS = 3;

/** A device that follows the outbox with its own cursor throughout, on each process in turn. */
function listeningDevice(t: TestContext, site: Installation, member: TrackedMember) {
  const heard: PushMessage[] = [];
  void (async () => {
    for (let turn = 0, cursor = '0'; !t.signal.aborted; turn++) {
      const servers = site.running();
      const page = servers.length && (await member.poll(servers[turn % servers.length], cursor, 1).catch(() => null));
      if (page) {
        heard.push(...page.messages);
        cursor = page.cursor;
      } else await sleep(100);
    }
  })();
  return heard;
}

/** Kills these processes in every round, checks each member's records after each, and prints the counts. */
export async function surviveKills(t: TestContext, database: Parameters<typeof installation>[1], processes: number) {
  t.diagnostic(`FAULT_SEED=${SEED}`);
  const site = await installation(t, database);
  const [first] = await Promise.all(Array.from({ length: processes }, () => site.start()));
  const members: TrackedMember[] = [];
  while (members.length < MEMBERS) members.push(await trackedMember(site, first));
  const devices = members.map((member) => listeningDevice(t, site, member));
  for (const member of members) {
    for (let cents = 1; cents <= 12; cents++) member.spend(cents);
    await site.notify(member.bank, first);
    await member.becomesWhole(first);
  }

  const { rounds, counts, count } = killRounds(site, members, diceFrom(`${SEED} ${database}`));
  for (const round of Array(ROUNDS).fill(rounds).flat()) {
    await round();
    for (const member of members) await member.becomesWhole(site.running()[0]);
  }

  // Stopping finishes all that is in hand, so nothing late can slip past the last look.
  await site.lapseLeases();
  const stopping = site.running();
  for (const { child } of stopping) child.kill('SIGTERM');
  for (const { ended } of stopping) assert.equal((await ended).code, 0);
  const last = await site.start();
  for (const [index, member] of members.entries()) {
    await member.assertWhole(last);
    const outbox = await member.outbox(last);
    await patiently(() => assert.deepEqual(devices[index], outbox));
    count('transactions, each with one alert', member.purchases.size);
    count('reminders, each rung once', member.rings.size);
  }
  assert.ok(counts.kills >= rounds.length * ROUNDS);
  for (const name of Object.keys(counts).sort()) t.diagnostic(`${name}: ${counts[name]}`);
}

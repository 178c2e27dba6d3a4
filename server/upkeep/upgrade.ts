import type { Context } from '../context';
import { migrate } from '../db/migrate';
import type { DatabaseLocation } from '../db/open';
import { scrub } from '../db/scrub';
import type { Db } from '../db/tables';
import { makeUpgradeCopy } from '../db/upgradeCopy';
import { changeIfMember } from '../members/changeMember';
import { followLedger } from '../members/following';
import { OperatorError } from '../operatorError';

export async function upgradeTables(db: Db, { dataDir, databaseUrl }: DatabaseLocation): Promise<void> {
  const beforeUpgrade = dataDir && !databaseUrl ? () => makeUpgradeCopy(dataDir) : undefined;
  await migrate(db, { beforeUpgrade }).catch((error: Error) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The database could not be upgraded, and is unchanged: ${error.message}`);
  });
}

/** Works out what this release stores and an earlier one did not, a member at a time, so that a crash loses no place. */
export async function upgradeMembers(context: Context): Promise<void> {
  const { db, log } = context;
  for (const { id } of await db.selectFrom('members').select('id').where('awaits_upgrade', '=', 1).execute()) {
    await changeIfMember(context, id, async (change) => {
      if (!change.member.awaits_upgrade) return;
      await followLedger(change, { reshaped: true, upgraded: true });
      await change.tx.updateTable('members').set({ awaits_upgrade: 0 }).where('id', '=', id).execute();
    }).catch((err: unknown) =>
      log.error({ err, member: id }, 'A member’s upgrade failed, and is tried again at the next start'),
    );
  }
  await scrub(db, { serving: false }).catch((err: unknown) =>
    log.error({ err }, 'The database could not be rewritten'),
  );
}

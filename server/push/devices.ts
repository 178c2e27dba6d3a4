import { setImmediate as nextTurn } from 'node:timers/promises';
import { isAnyOf } from '../db/portable';
import { prepared } from '../db/prepared';
import type { Reader } from '../db/reader';
import type { Row } from '../db/tables';

/** How far a member's outbox and records have come. */
export type Progress = Pick<Row<'members'>, 'last_message' | 'revision'>;

/** Gives nothing for a sign-in that has ended. */
type FindProgress = (tokenHash: string) => Promise<Progress | undefined>;

const readDevices = prepared((db, { tokenHashes }: { tokenHashes: string[] }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'member_id')
    .select(['token_hash', 'last_message', 'revision'])
    .where(isAnyOf(db, 'token_hash', tokenHashes)),
);

/** Devices come back in crowds, so those that are asked for in one turn of the event loop share a query. */
export function createProgressFinder(reader: Reader): FindProgress {
  let asked: string[] = [];
  let found: Promise<Map<string, Progress>>;

  async function readAsked(): Promise<Map<string, Progress>> {
    await nextTurn();
    const tokenHashes = asked;
    asked = [];
    return new Map((await readDevices(reader.free(), { tokenHashes })).map((device) => [device.token_hash, device]));
  }

  return async (tokenHash) => {
    if (asked.push(tokenHash) === 1) found = readAsked();
    return (await found).get(tokenHash);
  };
}

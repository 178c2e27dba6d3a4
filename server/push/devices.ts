import { setImmediate as nextTurn } from 'node:timers/promises';
import { isAnyOf } from '../db/portable';
import { prepared } from '../db/prepared';
import type { Reader } from '../db/reader';
import type { Row } from '../db/tables';

/** A sign-in, and how far its member's outbox goes. */
type Device = Row<'sessions'> & Pick<Row<'members'>, 'last_message'>;

/** Gives nothing for a sign-in that has ended. */
export type FindDevice = (tokenHash: string) => Promise<Device | undefined>;

const readDevices = prepared((db, { tokenHashes }: { tokenHashes: string[] }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'member_id')
    .selectAll('sessions')
    .select('last_message')
    .where(isAnyOf(db, 'token_hash', tokenHashes)),
);

/** Devices come back in crowds, so those that are asked for in one turn of the event loop share a query. */
export function createDeviceFinder(reader: Reader): FindDevice {
  let asked: string[] = [];
  let found: Promise<Map<string, Device>>;

  async function readAsked(): Promise<Map<string, Device>> {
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

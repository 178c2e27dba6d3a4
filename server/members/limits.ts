import type { SelectQueryBuilder } from 'kysely';
import { limitReached } from '../http/refusals';

/** Refuses to add to `rows` once there are `limit` of them. Call it inside `changeMember`. */
export async function assertRoom<Schema, Table extends keyof Schema>(
  rows: SelectQueryBuilder<Schema, Table, object>,
  limit: number,
  whenFull: string,
): Promise<void> {
  const counted = await rows
    .select((eb) => eb.fn.countAll<number>().as('total'))
    .$castTo<{ total: number }>()
    .executeTakeFirstOrThrow();
  if (counted.total >= limit) throw limitReached(whenFull);
}

import type { KnownBalance } from '../../core/statements/balance';
import { newestBalance } from '../../core/statements/balance';
import type { PastImport } from '../../core/statements/api';
import { STATEMENT_LIMITS } from '../../core/statements/limits';
import { joinRanges, type Ranges } from '../../core/statements/ranges';
import { earlierDay, laterDay } from '../../core/days';
import { toInstant } from '../db/columns';
import { type OfMember, prepared } from '../db/prepared';
import type { Db, Row } from '../db/tables';
import type { Memory } from './reading/asker';

/** Without its arrivals, which can be long. */
export type ImportRow = Omit<Row<'imports'>, 'arrivals'>;

/** Oldest first within each account. */
export const readImports = prepared((db, { memberId }: OfMember) =>
  db
    .selectFrom('imports')
    .select(['member_id', 'id', 'account_id', 'position', 'file_name', 'layout', 'memory', 'from_day', 'through_day'])
    .select([
      'added',
      'repeated',
      'closing_cents',
      'closing_on',
      'closing_rows',
      'can_undo',
      'imported_on',
      'created_at',
    ])
    .where('member_id', '=', memberId)
    .orderBy('position')
    .orderBy('created_at'),
);

export const importsInto = (accountId: string | undefined, imports: readonly ImportRow[]): ImportRow[] =>
  imports.filter(({ account_id }) => account_id === accountId);

export function memoryOf(imports: readonly ImportRow[], layout: string): Memory | undefined {
  const latest = imports.findLast((each) => each.layout === layout);
  return latest && (JSON.parse(latest.memory) as Memory);
}

export function closingBalancesOf<One extends ImportRow>(imports: readonly One[]): (KnownBalance & { source: One })[] {
  return imports.flatMap((source) => {
    const { closing_cents: cents, closing_on: date, closing_rows, created_at: givenAt, imported_on: givenOn } = source;
    return cents === null || !date
      ? []
      : [{ cents, date, rowsThatDay: closing_rows ?? 0, givenAt, givenOn, typed: false, source }];
  });
}

/** Every row that any of these imports brought. */
export async function readArrivals(db: Db, imports: readonly ImportRow[]): Promise<Ranges> {
  let all: Ranges = [];
  for (const one of imports) {
    const { arrivals } = await db
      .selectFrom('imports')
      .select('arrivals')
      .where('member_id', '=', one.member_id)
      .where('id', '=', one.id)
      .executeTakeFirstOrThrow();
    all = joinRanges(all.concat(JSON.parse(arrivals) as Ranges));
  }
  return all;
}

export async function deleteImport(db: Db, { member_id, id }: ImportRow): Promise<void> {
  await db.deleteFrom('imports').where('member_id', '=', member_id).where('id', '=', id).execute();
}

/** Past the limit, the two oldest become one that still holds their rows and their best balance, and can't be undone. */
export async function foldOldest(db: Db, imports: readonly ImportRow[]): Promise<void> {
  const [oldest, next] = imports;
  if (imports.length <= STATEMENT_LIMITS.importsPerAccount || !oldest || !next) return;
  const best = newestBalance(closingBalancesOf([oldest, next]))?.source ?? next;
  await db
    .updateTable('imports')
    .set({
      arrivals: JSON.stringify(await readArrivals(db, [oldest, next])),
      file_name: null,
      from_day: earlierDay(oldest.from_day, next.from_day),
      through_day: laterDay(oldest.through_day, next.through_day),
      added: oldest.added + next.added,
      closing_cents: best.closing_cents,
      closing_on: best.closing_on,
      closing_rows: best.closing_rows,
      imported_on: best.imported_on,
      created_at: best.created_at,
      can_undo: 0,
    })
    .where('member_id', '=', next.member_id)
    .where('id', '=', next.id)
    .execute();
  await deleteImport(db, oldest);
}

export function pastImportOf(row: ImportRow): PastImport {
  return {
    id: row.id,
    fileName: row.file_name,
    importedAt: toInstant(row.created_at),
    from: row.from_day,
    through: row.through_day,
    added: row.added,
    repeated: row.repeated,
    canUndo: row.can_undo === 1,
  };
}

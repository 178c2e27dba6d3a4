import type { Compilable, CompiledQuery } from 'kysely';
import { isPostgres } from './portable';
import type { Db } from './tables';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query that is built once for each set of named values, for the paths where building takes longer than running.
 * `build` is given stand-ins: it may pass a value to the query, or ask whether it is there, but not look at it.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, values: Values) => Compilable<Result>,
): (db: Db, values: Values) => Promise<Result[]> {
  const built = new Map<string, CompiledQuery<Result>>();
  return async (db, values) => {
    const given = values as Record<string, unknown>;
    const names = Object.keys(given).filter((name) => given[name] !== undefined);
    const shape = `${isPostgres(db)} ${names}`;
    let query = built.get(shape);
    if (!query) {
      query = build(db, Object.fromEntries(names.map((name) => [name, new Slot(name)])) as Values).compile();
      built.set(shape, query);
    }
    const parameters = query.parameters.map((each) => (each instanceof Slot ? given[each.name] : each));
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}

export interface OfMember {
  memberId: string;
}

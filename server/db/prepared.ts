import type { Compilable, CompiledQuery } from 'kysely';
import { isPostgres } from './portable';
import type { Db } from './tables';

class Slot {
  constructor(readonly position: number) {}
}

/**
 * A query that is built once, for the paths where building it takes longer than running it.
 * `build` is given stand-ins, so it may pass its values to the query but not look at them.
 */
export function prepared<Values extends unknown[], Result>(
  build: (db: Db, ...values: Values) => Compilable<Result>,
): (db: Db, ...values: Values) => Promise<Result[]> {
  const byDialect = new Map<boolean, CompiledQuery<Result>>();
  return async (db, ...values) => {
    let query = byDialect.get(isPostgres(db));
    if (!query) {
      query = build(db, ...(values.map((_value, position) => new Slot(position)) as Values)).compile();
      byDialect.set(isPostgres(db), query);
    }
    const parameters = query.parameters.map((given) => (given instanceof Slot ? values[given.position] : given));
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}

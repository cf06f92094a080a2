import { createQueryId } from 'kysely';

/**
 * For the queries that every request runs, where building one costs more than running it.
 * `build(db, ...values)` runs once for each `db`, so its parameters must be `values`, in order.
 */
export function preparedLookup(build) {
  const compiledFor = new WeakMap();
  return async (db, ...parameters) => {
    if (!compiledFor.has(db)) compiledFor.set(db, build(db, ...parameters).compile());
    const query = { ...compiledFor.get(db), parameters, queryId: createQueryId() };
    return (await db.executeQuery(query)).rows[0];
  };
}

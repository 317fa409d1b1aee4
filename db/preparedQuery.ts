import type { QueryBuilder } from './database';

/**
 * Returns a getter that builds the query once for each `QueryBuilder`. Drizzle takes longer to build a typical query
 * than SQLite takes to run it, so the queries that run on every save are declared this way, with `sql.placeholder`.
 */
export function definePreparedQuery<PreparedQuery>(
  buildQuery: (db: QueryBuilder) => { prepare(): PreparedQuery }
): (db: QueryBuilder) => PreparedQuery {
  const preparedQueries = new WeakMap<QueryBuilder, PreparedQuery>();
  return (db) => {
    const preparedQuery = preparedQueries.get(db) ?? buildQuery(db).prepare();
    preparedQueries.set(db, preparedQuery);
    return preparedQuery;
  };
}

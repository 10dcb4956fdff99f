import { Client, type QueryResultRow } from 'pg';

/** The database that every PostgreSQL server has, from which others are created and dropped. */
export const MAINTENANCE_DATABASE = 'postgres';

const CONNECTION_TIMEOUT_MS = 10_000;

export async function runSql<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Converts the value of a record in `tableName` from one format version to the next. */
type Migration = (value: unknown, tableName: string) => unknown;

/**
 * `MIGRATIONS[n]` converts format `n + 1` to format `n + 2`. Append one whenever a stored shape
 * changes. Each record carries its own version and is converted when it is read, so an upgrade
 * rewrites nothing and cannot be interrupted.
 */
const MIGRATIONS: readonly Migration[] = [];

export function encodeRecord(value: unknown, migrations = MIGRATIONS): string {
  return JSON.stringify({ format: migrations.length + 1, value });
}

/** Throws if `text` is malformed or was written in a later format. */
export function decodeRecord(text: string, tableName: string, migrations = MIGRATIONS): unknown {
  const { format, value } = JSON.parse(text);
  if (!Number.isInteger(format) || format < 1 || format > migrations.length + 1) {
    throw new Error(`Unsupported record format ${format} in table ${tableName}`);
  }
  return migrations
    .slice(format - 1)
    .reduce((previous, migrate) => migrate(previous, tableName), value);
}

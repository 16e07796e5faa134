import schema1 from './0000_schema_1.sql';
import schema2 from './0001_schema_2.sql';

/** The script at index n takes a database from schema n to n + 1. A released one never changes. */
export const MIGRATIONS: readonly string[] = [schema1, schema2];

/** The schema that this release writes: `user_version` in the database, `appSchema` in a backup. */
export const APP_SCHEMA = MIGRATIONS.length;

import generated from './migrations/migrations';

/** The migration scripts in order. Babel inlines the .sql files that drizzle-kit's generated module imports. */
export const BUNDLED_MIGRATIONS: string[] = Object.values(generated.migrations);

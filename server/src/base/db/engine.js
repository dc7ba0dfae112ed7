import { PostgresIntrospector } from 'kysely';

export const isPostgres = db => db.introspection instanceof PostgresIntrospector;

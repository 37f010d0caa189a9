import initialSchema from './001InitialSchema';

/**
 * The statements at index n upgrade a database from version n to n + 1.
 * A released migration never changes: append a new one.
 */
export const MIGRATIONS = [initialSchema];

export const DATABASE_FILE = 'SQLite/awhile.db';

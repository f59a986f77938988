import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text(),
  /** The first sign-in, which starts the trial of the business that this user sets up. */
  createdAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The tokens of one sign-in share a `sessionId`. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** One more than that of the token that this one was issued for. */
    generation: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.sessionId)],
);

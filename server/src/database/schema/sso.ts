import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

/** An organization's OpenID Connect provider. */
export const ssoConnections = sqliteTable('sso_connections', {
  orgId: text()
    .primaryKey()
    .references(() => organizations.id),
  issuer: text().notNull(),
  emailDomain: text().notNull().unique(),
  clientId: text().notNull(),
  clientSecret: text().notNull(),
});

/** A sign-in between the redirect to the provider and the provider's callback. */
export const ssoAttempts = sqliteTable('sso_attempts', {
  stateHash: text().primaryKey(),
  orgId: text()
    .notNull()
    .references(() => organizations.id),
  nonce: text().notNull(),
  /** The server's PKCE verifier, for the provider's token endpoint. */
  providerCodeVerifier: text().notNull(),
  /** The app's PKCE challenge, checked at the exchange. */
  appCodeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: text().notNull(),
});

/** A single-use code that the app exchanges for a session. */
export const ssoCodes = sqliteTable('sso_codes', {
  codeHash: text().primaryKey(),
  userId: text()
    .notNull()
    .references(() => users.id),
  issuer: text().notNull(),
  subject: text().notNull(),
  appCodeChallenge: text().notNull(),
  /** Set for a first link whose issuer omitted `email_verified`. */
  requiresEmailCode: integer({ mode: 'boolean' }).notNull(),
  expiresAt: text().notNull(),
});

export type SsoConnectionRow = typeof ssoConnections.$inferSelect;
export type SsoAttemptRow = typeof ssoAttempts.$inferSelect;
export type SsoCodeRow = typeof ssoCodes.$inferSelect;

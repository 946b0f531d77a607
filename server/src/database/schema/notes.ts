import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecordFlag } from '../../domain/enums.ts';
import { clients } from './clients.ts';
import { organizations } from './organizations.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    shiftId: text()
      .notNull()
      .references(() => shifts.id),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    authorId: text()
      .notNull()
      .references(() => users.id),
    body: text().notNull(),
    flags: text({ mode: 'json' }).$type<RecordFlag[]>().notNull(),
    clientTempId: text().notNull(),
    /** When the note was written, which for an offline note is before `receivedAt`. */
    createdAt: text().notNull(),
    receivedAt: text().notNull(),
  },
  (table) => [
    index('notes_shift').on(table.shiftId, table.createdAt, table.id),
    index('notes_client').on(table.clientId, table.createdAt, table.id),
  ],
);

export type NoteRow = typeof notes.$inferSelect;

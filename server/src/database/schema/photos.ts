import { check, index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PHOTO_PARENT_TYPES } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    uploaderId: text()
      .notNull()
      .references(() => users.id),
    parentType: text({ enum: PHOTO_PARENT_TYPES }).notNull(),
    parentId: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('photos_parent').on(table.parentId, table.id),
    check('photos_parent_type_value', isOneOf(table.parentType, PHOTO_PARENT_TYPES)),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;

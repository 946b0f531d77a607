import { z } from 'zod';
import { clientTempIdSchema } from './fields.ts';

export const importQuerySchema = z.object({
  dryRun: z.stringbool().optional().describe('`true` previews the import and saves nothing'),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const userImportQuerySchema = importQuerySchema.extend({
  sendInvitations: z.stringbool().optional().describe('`true` emails each user who is added'),
});
export type UserImportQuery = z.infer<typeof userImportQuerySchema>;

export const importBodySchema = z.object({ clientTempId: clientTempIdSchema.optional() });
export type ImportBody = z.infer<typeof importBodySchema>;

const importRowSchema = z
  .object({
    rowNumber: z.int(),
    name: z.string(),
    detail: z.string().describe("A client's date of birth in words, or a user's email"),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.infer<typeof importRowSchema>;

const importProblemSchema = z
  .object({
    rowNumber: z.int(),
    column: z.string().nullable().describe("The file's heading; null for the whole row"),
    message: z.string(),
  })
  .meta({ id: 'ImportProblem' });
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importResultSchema = z
  .object({
    isSaved: z.boolean(),
    newRows: z.array(importRowSchema),
    existingRows: z.array(importRowSchema).describe('Already in Alongside, and left unchanged'),
    repeatedRows: z.array(importRowSchema).describe('Exact copies of an earlier row, skipped'),
    problems: z.array(importProblemSchema).describe('The first 1,000'),
    problemCount: z.int(),
    ignoredColumns: z.array(z.string()),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.infer<typeof importResultSchema>;

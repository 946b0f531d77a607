import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import type { RequestContext } from '../context.ts';
import type { FieldErrors } from '../domain/field-errors.ts';
import { formatCount, isBlank } from '../domain/text.ts';
import { BusinessRuleError } from '../errors.ts';
import type { UploadedFile } from '../files.ts';
import {
  getCellText,
  readImportTable,
  type ImportColumn,
  type ImportTable,
} from '../formats/import-table.ts';
import type { SheetRow } from '../formats/spreadsheet.ts';
import type {
  ImportBody,
  ImportProblem,
  ImportQuery,
  ImportResult,
  ImportRow,
} from '../schemas/imports.ts';
import { recordAuditEvent } from './audit.ts';
import { createOnce } from './idempotency.ts';

const MAX_LISTED_PROBLEMS = 1_000;
/** Other requests run between batches of this many rows. */
const PARSE_BATCH_SIZE = 100;

export interface ImportDefinition<Fields extends object> {
  entity: 'client' | 'user';
  columns: ImportColumn[];
  /** The body schema of the entity's create route. */
  schema: z.ZodType<Fields>;
  /** The values of blank cells. Each required text field has one, so that `validate` can run. */
  defaults: Partial<Fields>;
  validate(fields: Fields): FieldErrors;
  /** Two records with one key are the same person. */
  getKey(fields: Fields): string;
  /** What the key is made of, in the user's words. */
  keyLabel: string;
  listExistingKeys(): string[];
  describe(fields: Fields): Omit<ImportRow, 'rowNumber'>;
  store(fields: Fields): void;
}

export interface ImportRequest extends ImportQuery, ImportBody {
  file: UploadedFile;
}

interface ValidRow<Fields> {
  rowNumber: number;
  fields: Fields;
}

/** Returns the row's fields, or its problems in column order. */
function parseRow<Fields extends object>(
  row: SheetRow,
  table: ImportTable,
  definition: ImportDefinition<Fields>,
): ValidRow<Fields> | ImportProblem[] {
  const { rowNumber } = row;
  if (!row.cells.slice(table.headerCellCount).every(isBlank)) {
    const message =
      'This row has more values than there are headings. Put quotation marks around a value that contains a comma.';
    return [{ rowNumber, column: null, message }];
  }

  const values: Record<string, unknown> = { ...definition.defaults };
  const fieldErrors: FieldErrors = {};
  for (const column of table.columns) {
    const text = getCellText(row, column);
    const cell = text ? (column.parseCell?.(text) ?? { value: text }) : undefined;
    if (cell && 'value' in cell) values[column.field] = cell.value;
    else if (cell) fieldErrors[column.field] = cell.problem;
    else if (column.isRequired) fieldErrors[column.field] = 'This is empty. Fill it in.';
  }

  const result = definition.schema.safeParse(values);
  for (const issue of result.error?.issues ?? []) fieldErrors[issue.path.join()] ??= issue.message;
  // A row that fails the schema is still validated, so that one preview lists all of its problems.
  const fields = result.data ?? (values as Fields);
  for (const [field, message] of Object.entries(definition.validate(fields))) {
    fieldErrors[field] ??= message;
  }

  const problems = definition.columns.flatMap(({ field, heading }) => {
    const message = fieldErrors[field];
    if (!message) return [];
    const column = table.columns.find((match) => match.field === field)?.fileHeading ?? heading;
    return [{ rowNumber, column, message }];
  });
  return problems.length > 0 ? problems : { rowNumber, fields };
}

interface ParsedTable<Fields> {
  uniqueRows: ValidRow<Fields>[];
  repeatedRows: ValidRow<Fields>[];
  problems: ImportProblem[];
}

async function parseTable<Fields extends object>(
  table: ImportTable,
  definition: ImportDefinition<Fields>,
): Promise<ParsedTable<Fields>> {
  const rowsByKey = new Map<string, ValidRow<Fields>>();
  const repeatedRows: ValidRow<Fields>[] = [];
  const problems: ImportProblem[] = [];
  for (const [index, sheetRow] of table.rows.entries()) {
    if (index % PARSE_BATCH_SIZE === 0) await setImmediate();
    const row = parseRow(sheetRow, table, definition);
    if (Array.isArray(row)) {
      problems.push(...row);
      continue;
    }
    const key = definition.getKey(row.fields);
    const earlierRow = rowsByKey.get(key);
    if (!earlierRow) rowsByKey.set(key, row);
    else if (isDeepStrictEqual(earlierRow.fields, row.fields)) repeatedRows.push(row);
    else {
      const message = `Row ${earlierRow.rowNumber} has the same ${definition.keyLabel} but different details. Keep one of the two rows.`;
      problems.push({ rowNumber: row.rowNumber, column: null, message });
    }
  }
  return { uniqueRows: [...rowsByKey.values()], repeatedRows, problems };
}

function assertNoProblems(problems: ImportProblem[]): void {
  const [firstProblem] = problems;
  if (!firstProblem) return;
  const { rowNumber, column, message } = firstProblem;
  throw new BusinessRuleError(
    'import_has_problems',
    `Nothing was imported because the file has ${formatCount(problems.length, 'problem')}. Row ${rowNumber}${column ? `, ${column}` : ''}: ${message}`,
  );
}

/** Previews a file, or stores all of its new rows in one transaction. Any problem stores none. */
export async function runImport<Fields extends object>(
  context: RequestContext,
  { file, dryRun, clientTempId }: ImportRequest,
  definition: ImportDefinition<Fields>,
): Promise<ImportResult> {
  const table = await readImportTable(file.content, definition.columns);
  const { uniqueRows, repeatedRows, problems } = await parseTable(table, definition);

  // Nothing is awaited from here on, so no other request can add a key before the rows are stored.
  const existingKeys = new Set(definition.listExistingKeys());
  const isExisting = (row: ValidRow<Fields>): boolean =>
    existingKeys.has(definition.getKey(row.fields));
  const describeRow = ({ rowNumber, fields }: ValidRow<Fields>): ImportRow => ({
    rowNumber,
    ...definition.describe(fields),
  });
  const newRows = uniqueRows.filter((row) => !isExisting(row));
  const result: ImportResult = {
    isSaved: !dryRun,
    newRows: newRows.map(describeRow),
    existingRows: uniqueRows.filter(isExisting).map(describeRow),
    repeatedRows: repeatedRows.map(describeRow),
    problems: problems.slice(0, MAX_LISTED_PROBLEMS),
    problemCount: problems.length,
    ignoredColumns: table.ignoredHeadings,
  };
  if (dryRun) return result;

  return createOnce(context, `import:${definition.entity}`, clientTempId, () => {
    assertNoProblems(problems);
    for (const { fields } of newRows) definition.store(fields);
    recordAuditEvent(context, {
      action: `${definition.entity}_file.imported`,
      entityId: context.organization.id,
      newValues: { fileName: file.name, newRowCount: newRows.length },
    });
    return result;
  }).record;
}

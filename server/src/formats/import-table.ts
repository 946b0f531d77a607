import { MAX_IMPORT_ROWS } from '../domain/limits.ts';
import { isBlank, normalizeSearchText } from '../domain/text.ts';
import { SizeLimitError, ValidationError } from '../errors.ts';
import type { Sheet, SheetRow } from './spreadsheet.ts';

/** A cell's value in the type of its field, or a user-facing message. */
export type ParsedCell = { value: unknown } | { problem: string };

export interface ImportColumn {
  field: string;
  /** The template's heading. */
  heading: string;
  /** Other headings for the column. Unless `isMerged`, the earliest listed that a file has is used. */
  aliases: string[];
  /** The headings of columns that are joined when the file has no single column for the field. */
  parts?: string[][];
  isRequired?: boolean;
  /** Reads every column of the file that matches, so that none of their text is dropped. */
  isMerged?: boolean;
  /** Called for a cell that is not blank. Without it, the value is the text. */
  parseCell?(cell: string): ParsedCell;
}

export interface MatchedColumn extends ImportColumn {
  /** The heading as the file spells it. */
  fileHeading: string;
  cellIndexes: number[];
  /** The file's heading for each of `cellIndexes`. */
  cellHeadings: string[];
}

export interface ImportTable {
  columns: MatchedColumn[];
  ignoredHeadings: string[];
  headerCellCount: number;
  rows: SheetRow[];
}

/** The header is looked for among this many rows that hold a value. */
const HEADER_SEARCH_ROW_COUNT = 20;

interface HeaderCandidate {
  sheet: Sheet;
  header: SheetRow;
  columns: MatchedColumn[];
  missingColumns: ImportColumn[];
}

/** Text pasted from other programs can hold no-break spaces and invisible characters. */
function cleanText(text = ''): string {
  return text
    .replaceAll('\u00A0', ' ')
    .replace(/(?![\n\t])[\p{Cc}\u200B\uFEFF]/gu, '')
    .trim()
    .normalize('NFC');
}

/** "D.O.B. (dd/mm/yyyy) *" and "dob" give the same key. */
function toHeadingKey(heading: string): string {
  return normalizeSearchText(heading.slice(0, 100))
    .replace(/\((required|optional|[dmy/ -]+)\)/g, '')
    .replace(/[^a-z0-9]/g, '');
}

/** The indexes in `keys` of those of `headings` that are present, in the order of `headings`. */
function listHeadingIndexes(keys: string[], headings: string[]): number[] {
  return headings
    .map((heading) => keys.indexOf(toHeadingKey(heading)))
    .filter((index) => index >= 0);
}

/** The indexes of the cells that `column` reads; empty when the file lacks the column. */
function listCellIndexes(
  keys: string[],
  { heading, aliases, parts = [], isMerged }: ImportColumn,
): number[] {
  const indexes = listHeadingIndexes(keys, [heading, ...aliases]);
  if (indexes.length > 0) return isMerged ? indexes : indexes.slice(0, 1);

  const partIndexes = parts.flatMap((headings) => listHeadingIndexes(keys, headings).slice(0, 1));
  return partIndexes.length === parts.length ? partIndexes : [];
}

function matchColumns({ cells }: SheetRow, columns: ImportColumn[]): MatchedColumn[] {
  const keys = cells.map(toHeadingKey);
  return columns.flatMap((column) => {
    const cellIndexes = listCellIndexes(keys, column);
    if (cellIndexes.length === 0) return [];
    const cellHeadings = cellIndexes.map((index) => cleanText(cells[index]));
    return [{ ...column, cellIndexes, cellHeadings, fileHeading: cellHeadings.join(' and ') }];
  });
}

/** The sheet's row that lacks the fewest required headings; undefined when it has no rows. */
function findHeaderCandidate(sheet: Sheet, columns: ImportColumn[]): HeaderCandidate | undefined {
  const candidates = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((header) => {
    const matchedColumns = matchColumns(header, columns);
    const missingColumns = columns.filter(
      ({ field, isRequired }) =>
        isRequired && !matchedColumns.some((match) => match.field === field),
    );
    return { sheet, header, columns: matchedColumns, missingColumns };
  });
  return candidates.sort(compareCandidates)[0];
}

function compareCandidates(first: HeaderCandidate, second: HeaderCandidate): number {
  return first.missingColumns.length - second.missingColumns.length;
}

function rejectFile(message: string): never {
  throw new ValidationError({ file: message });
}

function formatList(names: string[]): string {
  return new Intl.ListFormat('en-AU').format(names.map((name) => `“${name}”`));
}

function requireHeader(sheets: Sheet[], columns: ImportColumn[]): HeaderCandidate {
  const [best, secondBest] = sheets
    .flatMap((sheet) => findHeaderCandidate(sheet, columns) ?? [])
    .sort(compareCandidates);
  if (!best) rejectFile('That file is empty.');

  const missingHeadings = formatList(best.missingColumns.map((column) => column.heading));
  if (best.columns.length === 0) {
    rejectFile(
      `No row has the headings ${missingHeadings}. Put them in the first row, or start from the template.`,
    );
  }
  if (best.missingColumns.length > 0) {
    rejectFile(
      `Row ${best.header.rowNumber} needs a column for ${missingHeadings}. Add it, or start from the template.`,
    );
  }
  if (secondBest?.missingColumns.length === 0) {
    rejectFile(
      `The sheets ${formatList([best.sheet.name, secondBest.sheet.name])} could both be imported. Save the one you want as its own file.`,
    );
  }
  return best;
}

function assertHeadingsUnique({ header, columns }: HeaderCandidate): void {
  const keys = header.cells.map(toHeadingKey);
  const repeatedColumn = columns.find(({ cellIndexes }) =>
    cellIndexes.some((index) => keys.includes(keys[index] ?? '', index + 1)),
  );
  if (repeatedColumn) {
    rejectFile(
      `Row ${header.rowNumber} has two columns named “${repeatedColumn.fileHeading}”. Rename or remove one.`,
    );
  }
}

/** Finds the table with the required `columns` in a CSV or XLSX file, or refuses the file. */
export async function readImportTable(
  content: Buffer,
  columns: ImportColumn[],
): Promise<ImportTable> {
  // Imported on first use, because the character set tables stay resident.
  const { readSpreadsheet } = await import('./spreadsheet.ts');
  const sheets = await readSpreadsheet(content, HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROWS + 1);
  const candidate = requireHeader(sheets, columns);
  assertHeadingsUnique(candidate);

  const { sheet, header } = candidate;
  const rows = sheet.rows.filter((row) => row.rowNumber > header.rowNumber);
  if (rows.length === 0) rejectFile('That file has headings but no rows under them.');
  if (rows.length > MAX_IMPORT_ROWS) {
    throw new SizeLimitError(
      `That file has too many rows. The limit is ${MAX_IMPORT_ROWS.toLocaleString('en-AU')}.`,
    );
  }

  const usedIndexes = candidate.columns.flatMap((column) => column.cellIndexes);
  return {
    columns: candidate.columns,
    ignoredHeadings: header.cells
      .filter((cell, index) => !isBlank(cell) && !usedIndexes.includes(index))
      .map((cell) => cell.trim()),
    headerCellCount: header.cells.length,
    // Lists that were pasted together repeat the header.
    rows: rows.filter((row) =>
      usedIndexes.some((index) => row.cells[index] !== header.cells[index]),
    ),
  };
}

/** Each merged cell after the first goes on its own line, under the file's heading for it. */
export function getCellText(
  row: SheetRow,
  { cellIndexes, cellHeadings, isMerged }: MatchedColumn,
): string {
  const texts = cellIndexes.map((index) => cleanText(row.cells[index]));
  if (!isMerged) return texts.join(' ').trim();
  return texts
    .map((text, index) => (text && index > 0 ? `${cellHeadings[index]}: ${text}` : text))
    .filter(Boolean)
    .join('\n');
}

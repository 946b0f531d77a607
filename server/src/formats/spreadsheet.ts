import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { isBlank } from '../domain/text.ts';
import { SizeLimitError, ValidationError } from '../errors.ts';

export interface SheetRow {
  /** The number that a spreadsheet program shows beside the row, counting empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** The rows that hold a value. */
  rows: SheetRow[];
}

const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0', 'hex');

const XLSX_MAX_INFLATED_BYTES = 32 * 1024 * 1024;
const XLSX_MAX_HEAP_MB = 128;
const XLSX_TIMEOUT_MS = 10_000;

const UNREADABLE_MESSAGE =
  'That file could not be read. Save it as CSV UTF-8, or as .xlsx with no password, and try again.';

function createWorkbookSizeError(): SizeLimitError {
  return new SizeLimitError(
    `That workbook is too large once opened. The limit is ${XLSX_MAX_INFLATED_BYTES / 1024 / 1024} MB. Copy the rows into a new workbook, or save them as CSV.`,
  );
}

function isResourceLimitError(error: unknown): boolean {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR';
}

/** Parses in a worker thread, whose heap limit and timeout contain a file that expands hugely. */
async function readXlsx(content: Buffer): Promise<Sheet[]> {
  const worker = new Worker(new URL('./xlsx-worker.js', import.meta.url), {
    workerData: { content, maxInflatedBytes: XLSX_MAX_INFLATED_BYTES },
    resourceLimits: { maxOldGenerationSizeMb: XLSX_MAX_HEAP_MB },
    execArgv: [],
  });
  try {
    const signal = AbortSignal.timeout(XLSX_TIMEOUT_MS);
    const [result] = (await once(worker, 'message', { signal })) as [
      Sheet[] | 'too_large' | 'unreadable',
    ];
    if (result === 'too_large') throw createWorkbookSizeError();
    if (result === 'unreadable') throw new ValidationError({ file: UNREADABLE_MESSAGE });
    return result;
  } catch (error) {
    throw isResourceLimitError(error) ? createWorkbookSizeError() : error;
  } finally {
    await worker.terminate();
  }
}

function decodeText(content: Buffer): string {
  const encoding = String(chardet.detect(content));
  if (!iconv.encodingExists(encoding)) throw new ValidationError({ file: UNREADABLE_MESSAGE });
  return iconv.decode(content, encoding);
}

function readCsv(content: Buffer, maxRowCount: number): Sheet {
  const text = decodeText(content).replace(/\r\n?/g, '\n');
  // Detection must skip empty rows, while the parse below must count them for row numbers.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new ValidationError({
          file: `Row ${rowNumber} has a quotation mark (") that is not closed properly. Fix or remove it.`,
        });
      }
      if (!cells.every(isBlank)) rows.push({ rowNumber, cells });
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return { name: '', rows };
}

function hasSignature(content: Buffer, signature: Buffer): boolean {
  return content.subarray(0, signature.length).equals(signature);
}

/**
 * Reads a CSV or XLSX file as text cells, at most `maxRowCount` rows a sheet. A date cell becomes
 * `YYYY-MM-DD`. The content decides the format, because document pickers can drop the extension.
 */
export async function readSpreadsheet(content: Buffer, maxRowCount: number): Promise<Sheet[]> {
  if (hasSignature(content, COMPOUND_FILE_SIGNATURE)) {
    throw new ValidationError({ file: UNREADABLE_MESSAGE });
  }
  if (!hasSignature(content, ZIP_SIGNATURE)) return [readCsv(content, maxRowCount)];
  const sheets = await readXlsx(content);
  return sheets.map(({ name, rows }) => ({ name, rows: rows.slice(0, maxRowCount) }));
}

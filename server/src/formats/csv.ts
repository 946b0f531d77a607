import { stringify } from 'csv-stringify/sync';
import type { Instant } from '../domain/instant.ts';
import { toLocalDateTime } from '../domain/time-zone.ts';

export interface CsvColumn<Row> {
  heading: string;
  getValue(row: Row): string | number | null | undefined;
}

export const CSV_CONTENT_TYPE = 'text/csv';

function formatRecords(records: unknown[][], bom = false): string {
  return stringify(records, {
    bom,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some locales split cells on a semicolon or a tab, which could start a formula mid-field.
    quoted_match: /[\r\n;\t]/,
  });
}

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
export function formatCsvHeader(headings: string[]): string {
  return formatRecords([headings], true);
}

export function formatYesNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** The columns "<label> date" and "<label> time" in `timeZone`; both are blank without an instant. */
export function defineDateTimeColumns<Row>(
  label: string,
  getInstant: (row: Row) => Instant | null | undefined,
  timeZone: string,
): CsvColumn<Row>[] {
  return (['date', 'time'] as const).map((part) => ({
    heading: `${label} ${part}`,
    getValue: (row) => {
      const instant = getInstant(row);
      return instant && toLocalDateTime(instant, timeZone)[part];
    },
  }));
}

/** Yields the header, then one chunk for each batch of rows. */
export async function* streamCsv<Row>(
  columns: CsvColumn<Row>[],
  batches: AsyncIterable<Row[]>,
): AsyncGenerator<string> {
  yield formatCsvHeader(columns.map((column) => column.heading));
  for await (const rows of batches) {
    yield formatRecords(rows.map((row) => columns.map((column) => column.getValue(row))));
  }
}

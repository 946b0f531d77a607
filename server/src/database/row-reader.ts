import { Column, is, SQL } from 'drizzle-orm';

type Row = Record<string, unknown>;
type PlaceholderValues = Record<string, unknown>;

/** The public members of a Drizzle select builder that `prepareRowReader` uses. */
interface SelectBuilder<Result> {
  _: { selectedFields: object; result: Result[] };
  prepare(): { values(placeholderValues: PlaceholderValues): unknown };
}

interface FieldReader {
  name: string;
  read(values: unknown[]): unknown;
}

function readRow(readers: FieldReader[], values: unknown[]): Row {
  const row: Row = {};
  for (const { name, read } of readers) row[name] = read(values);
  return row;
}

/** `position.index` counts the columns of the result, which are in depth-first order of `fields`. */
function createFieldReaders(fields: object, position = { index: 0 }): FieldReader[] {
  return Object.entries(fields).map(([name, field]): FieldReader => {
    const { index } = position;
    if (!is(field, Column) && !is(field, SQL)) {
      const readers = createFieldReaders(field, position);
      return { name, read: (values) => (values[index] === null ? null : readRow(readers, values)) };
    }
    position.index += 1;
    if (is(field, SQL)) return { name, read: (values) => values[index] };
    return {
      name,
      read: (values) => (values[index] === null ? null : field.mapFromDriverValue(values[index])),
    };
  });
}

/**
 * Prepares a select that returns many rows. Drizzle's `all()` inspects every field's class again
 * for each row; this does it once. A nested object is null when its first column is, and an SQL
 * expression is returned as SQLite gives it, so `fields` must not use `mapWith`.
 */
export function prepareRowReader<Result>(builder: SelectBuilder<Result>): {
  all(placeholderValues: PlaceholderValues): Result[];
} {
  const readers = createFieldReaders(builder._.selectedFields);
  const query = builder.prepare();
  return {
    all: (placeholderValues) =>
      (query.values(placeholderValues) as unknown[][]).map(
        (values) => readRow(readers, values) as Result,
      ),
  };
}

import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { systemClock } from '../adapters/clock.ts';
import { prepareDataDirectory } from '../adapters/data-directory.ts';
import type { DatabaseContext } from '../context.ts';
import { openDatabase } from '../database/connection.ts';

export interface Command {
  name: string;
  usage: string;
  /** Resolves to the text to print. */
  run(args: string[], dataDirectory: string): Promise<string>;
}

/** Parses `--name value` arguments against `schema`, whose keys are the option names. */
export function parseOptions<Schema extends z.ZodObject>(
  args: string[],
  schema: Schema,
): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const result = schema.safeParse(parseArgs({ args, options }).values);
  if (!result.success) {
    throw new Error(
      result.error.issues.map((issue) => `--${issue.path.join()}: ${issue.message}`).join('\n'),
    );
  }
  return result.data;
}

export async function withDatabase<Result>(
  dataDirectory: string,
  run: (context: DatabaseContext) => Result | Promise<Result>,
): Promise<Result> {
  const database = openDatabase(prepareDataDirectory(dataDirectory).databaseFile);
  try {
    return await run({ database, clock: systemClock });
  } finally {
    database.$client.close();
  }
}

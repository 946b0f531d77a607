import type Sqlite from 'better-sqlite3';
import { onTestFinished, vi } from 'vitest';

export interface ExecutedStatement {
  sql: string;
  parameters: unknown[];
}

/** A row for each organization, or rows that expire within minutes. */
const BOUNDED_TABLES = ['organizations', 'sso_connections', 'sso_attempts', 'sso_codes'];
/** These grow with the team, not with time, so one organization's rows may be read in full. */
const TEAM_TABLES = ['users', 'clients'];

/** Returns a list that receives every statement run on `client` until the test ends. */
export function recordStatements(client: Sqlite.Database): ExecutedStatement[] {
  const statements: ExecutedStatement[] = [];
  const prototype: Sqlite.Statement = Object.getPrototypeOf(client.prepare('select 1'));
  for (const method of ['all', 'get', 'run'] as const) {
    const execute = prototype[method];
    const spy = vi.spyOn(prototype, method).mockImplementation(function (
      this: Sqlite.Statement,
      ...parameters
    ) {
      if (this.database === client) statements.push({ sql: this.source, parameters });
      return execute.apply(this, parameters);
    });
    onTestFinished(() => spy.mockRestore());
  }
  return statements;
}

function isUnboundedStep(step: string): boolean {
  const [, access, table = ''] = /^(SCAN|SEARCH) (\w+)/.exec(step) ?? [];
  if (!access || /VIRTUAL TABLE|CONSTANT ROW/.test(step)) return false;
  if (BOUNDED_TABLES.includes(table)) return false;
  if (access === 'SCAN' || /AUTOMATIC|ANY\(/.test(step)) return true;
  return step.endsWith('(org_id=?)') && !TEAM_TABLES.includes(table);
}

/** The plan steps that scan a growing table, or search it by organization alone. */
export function listUnboundedSteps(
  client: Sqlite.Database,
  { sql, parameters }: ExecutedStatement,
): string[] {
  // The plan of an insert lists scans of child tables that run only after a foreign key violation.
  if (/^insert into \S+ \([^)]*\) values /.test(sql)) return [];
  return client
    .prepare<unknown[], { detail: string }>(`explain query plan ${sql}`)
    .all(...parameters)
    .map(({ detail }) => detail)
    .filter(isUnboundedStep);
}

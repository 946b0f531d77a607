import type { AppContext } from '../context.ts';
import { probeDatabase } from '../repositories/health.ts';

export function checkHealth({ database }: AppContext): { status: 'ok' } {
  probeDatabase(database);
  return { status: 'ok' };
}

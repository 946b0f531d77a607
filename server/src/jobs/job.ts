import type { AppContext, OrganizationContext } from '../context.ts';
import { listOrganizations } from '../repositories/organizations.ts';

export interface Job {
  name: string;
  /** A cron pattern, with optional seconds. Every job also runs once at start, to catch up. */
  schedule: string;
  run(context: AppContext): void | Promise<void>;
}

/** Runs `run` for each organization. A failure in one is logged and does not stop the others. */
export function runForEachOrganization(
  context: AppContext,
  run: (context: OrganizationContext) => void,
): void {
  for (const organization of listOrganizations(context.database)) {
    try {
      run({ ...context, organization, caller: null });
    } catch (error) {
      context.logger.error({ error, orgId: organization.id }, 'job failed for an organization');
    }
  }
}

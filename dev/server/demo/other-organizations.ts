import type { AppContext } from '../../../server/src/context.ts';
import { createId } from '../../../server/src/database/columns.ts';
import { insertUser } from '../../../server/src/repositories/users.ts';
import { createOrganization } from '../../../server/src/services/organization-setup.ts';
import { getDemoEmail, WORKERS } from './people.ts';
import { TIME_ZONE } from './provider.ts';

const ORGANIZATIONS = [
  {
    name: 'Fresh Start Supports',
    coordinatorName: 'Olivia Marsh',
    coordinatorEmail: getDemoEmail('new'),
    worker: { name: 'Ethan Park', email: getDemoEmail('new.worker') },
  },
  {
    name: 'Blue Gum Disability Services',
    coordinatorName: 'Patrick Ellery',
    coordinatorEmail: getDemoEmail('patrick'),
    worker: { name: WORKERS.leila.name, email: getDemoEmail('leila') },
  },
];

/** A new organization with no records, and a second employer for one of the demo workers. */
export function seedOtherOrganizations(context: AppContext): void {
  for (const { worker, ...input } of ORGANIZATIONS) {
    const { organization } = createOrganization(context, { ...input, timeZone: TIME_ZONE });
    insertUser(context.database, organization.id, {
      ...worker,
      id: createId(),
      role: 'worker',
      createdAt: organization.createdAt,
    });
  }
}

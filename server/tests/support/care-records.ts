import { createId } from '../../src/database/columns.ts';
import { incidents } from '../../src/database/schema/incidents.ts';
import { reports } from '../../src/database/schema/reports.ts';
import { shiftRequests } from '../../src/database/schema/shift-requests.ts';
import type { setUpProvider } from './factories.ts';

type Provider = Awaited<ReturnType<typeof setUpProvider>>;

/** Inserts a low-severity incident by the provider's worker about its client. */
export function insertIncidentRow(
  { server, organization, worker, client }: Provider,
  values: Partial<typeof incidents.$inferInsert> = {},
) {
  const now = server.context.clock.now();
  return server.database
    .insert(incidents)
    .values({
      id: createId(),
      orgId: organization.id,
      reporterId: worker.id,
      clientId: client.id,
      occurredAt: now,
      location: 'Kitchen',
      category: 'injury',
      severity: 'low',
      description: 'Cut a finger.',
      actionTaken: 'Applied a dressing.',
      status: 'submitted',
      createdAt: now,
      ...values,
    })
    .returning()
    .get();
}

/** Inserts a submitted report by the provider's worker, on a new completed shift. */
export function insertReportRow(
  { server, organization, worker, client, createShift }: Provider,
  values: Partial<typeof reports.$inferInsert> = {},
) {
  const now = server.context.clock.now();
  server.database
    .insert(reports)
    .values({
      id: createId(),
      orgId: organization.id,
      shiftId: createShift({ status: 'completed' }).id,
      clientId: client.id,
      authorId: worker.id,
      mood: 4,
      summary: 'A calm morning.',
      status: 'submitted',
      updatedAt: now,
      submittedAt: now,
      ...values,
    })
    .run();
}

export function insertPendingRequestRow(
  { server, organization }: Provider,
  key: { shiftId: string; workerId: string },
) {
  server.database
    .insert(shiftRequests)
    .values({
      ...key,
      id: createId(),
      orgId: organization.id,
      status: 'pending',
      createdAt: server.context.clock.now(),
    })
    .run();
}

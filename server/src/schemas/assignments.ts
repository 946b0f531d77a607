import { z } from 'zod';
import { clientTempIdSchema, idSchema, timestampSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const assignmentSchema = z
  .object({
    workerId: z.string(),
    workerName: z.string(),
    clientId: z.string(),
    clientName: z.string(),
    clientSuburb: z.string(),
    clientPhotoUrl: z.string().nullable(),
    createdAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Assignment' });
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentKeySchema = z.object({ workerId: idSchema, clientId: idSchema });

export const createAssignmentBodySchema = assignmentKeySchema.extend({
  clientTempId: clientTempIdSchema.optional(),
});
export type CreateAssignmentBody = z.infer<typeof createAssignmentBodySchema>;

export const endedAssignmentSchema = assignmentSchema
  .extend({ reopenedShiftCount: z.number() })
  .meta({ id: 'EndedAssignment' });
export type EndedAssignment = z.infer<typeof endedAssignmentSchema>;

/** At least one of the two ids is required. */
export const assignmentFilterSchema = assignmentKeySchema.partial();
export type AssignmentFilter = z.infer<typeof assignmentFilterSchema>;

export const listAssignmentsQuerySchema = pageQuerySchema.extend(assignmentFilterSchema.shape);
export type ListAssignmentsQuery = z.infer<typeof listAssignmentsQuerySchema>;

export const futureShiftCountSchema = z
  .object({ count: z.number() })
  .meta({ id: 'FutureShiftCount' });
export type FutureShiftCount = z.infer<typeof futureShiftCountSchema>;

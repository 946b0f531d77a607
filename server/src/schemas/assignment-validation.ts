import { z } from 'zod';
import { ASSIGNMENT_FINDING_CODES } from '../domain/assignment-finding.ts';

export const assignmentFindingSchema = z
  .object({ code: z.enum(ASSIGNMENT_FINDING_CODES), message: z.string() })
  .meta({ id: 'AssignmentFinding' });

export const findingsSchema = z.object({
  violations: z.array(assignmentFindingSchema).describe('Any of these refuses the assignment'),
  warnings: z.array(assignmentFindingSchema),
});

export const assignmentCheckSchema = findingsSchema
  .extend({
    weekHours: z.number().describe("The worker's hours in the shift's week, without the shift"),
    createsAssignment: z.boolean().describe('The shift would give the worker access to its client'),
  })
  .meta({ id: 'AssignmentCheck' });
export type AssignmentCheck = z.infer<typeof assignmentCheckSchema>;

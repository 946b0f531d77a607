import type { RequestContext } from '../context.ts';
import { isAssignmentActive } from '../domain/client-access.ts';
import { validateShiftTimes } from '../domain/shift.ts';
import { checkShiftLength } from '../domain/working-time.ts';
import { assertValidFields } from '../errors.ts';
import { requireClient } from '../policies/records.ts';
import { requireShift } from '../policies/shifts.ts';
import { findAssignment } from '../repositories/assignments.ts';
import type { AssignmentCheck } from '../schemas/assignment-validation.ts';
import type { CheckShiftBody } from '../schemas/shift-editing.ts';
import { validateAssignment } from './assignment-validation.ts';

/** Reports what saving the shift form would do, and writes nothing. */
export function checkShift(context: RequestContext, body: CheckShiftBody): AssignmentCheck {
  const { database, organization } = context;
  const { shiftId, clientId, workerId } = body;
  const stored = shiftId === undefined ? undefined : requireShift(context, shiftId);
  requireClient(context, clientId);
  assertValidFields(validateShiftTimes(body));
  if (typeof workerId !== 'string') {
    const warnings = checkShiftLength(body);
    return { violations: [], warnings, weekHours: 0, createsAssignment: false };
  }
  const keepsPeople = stored?.workerId === workerId && stored.clientId === clientId;
  const assignment = findAssignment(database, organization.id, { workerId, clientId });
  return {
    ...validateAssignment(context, workerId, { ...body, id: shiftId }),
    createsAssignment: !keepsPeople && !isAssignmentActive(assignment),
  };
}

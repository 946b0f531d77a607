import type { CreateLeaveBody } from '../../../server/src/schemas/leave.ts';
import { reviewLeave } from '../../../server/src/services/leave-review.ts';
import { createLeave, withdrawLeave } from '../../../server/src/services/leave.ts';
import type { WorkerKey } from './people.ts';
import type { DemoProvider } from './provider.ts';

/** Leave in each status. Approval reopens the worker's regular shifts in that period. */
export function seedLeave({ createContext, getDate, getInstant }: DemoProvider): void {
  function applyForLeave(
    worker: WorkerKey,
    days: { applied: number; first: number; last: number },
    values: Partial<CreateLeaveBody>,
  ): string {
    return createLeave(createContext(worker, getInstant(days.applied, '12:40')), {
      type: 'annual',
      startDate: getDate(days.first),
      endDate: getDate(days.last),
      partialDay: false,
      ...values,
    }).record.id;
  }

  applyForLeave(
    'mia',
    { applied: -1, first: 21, last: 25 },
    { reason: "My sister's wedding in Hobart" },
  );
  applyForLeave(
    'hannah',
    { applied: -2, first: 11, last: 11 },
    { type: 'personal', partialDay: true, hours: 3, reason: 'Dentist' },
  );

  const reviewContext = createContext('grace', getInstant(-6, '10:15'));
  const approvedIds = [
    applyForLeave('tom', { applied: -8, first: 10, last: 16 }, { reason: 'Camping with the kids' }),
    applyForLeave('mia', { applied: -9, first: 38, last: 39 }, { type: 'unpaid', reason: 'Exams' }),
  ];
  for (const leaveId of approvedIds) reviewLeave(reviewContext, leaveId, { decision: 'approved' });

  const rejectedId = applyForLeave('mia', { applied: -7, first: 12, last: 14 }, {});
  reviewLeave(reviewContext, rejectedId, {
    decision: 'rejected',
    comment: "Sorry, Tom is away then and we're short. Could you do the week after?",
  });

  const withdrawnId = applyForLeave(
    'mia',
    { applied: -14, first: 30, last: 30 },
    { type: 'other', reason: 'Moving house' },
  );
  withdrawLeave(createContext('mia', getInstant(-12, '18:05')), withdrawnId);
}

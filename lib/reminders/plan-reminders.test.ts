import { addMinutes } from '@domain/instant';
import { listNextReminders } from './plan-reminders';

const NOW = '2027-01-11T00:00:00.000Z';

function createReminder(minutesFromNow: number) {
  return { shiftId: 'shift', at: addMinutes(NOW, minutesFromNow), title: '', body: '' };
}

it('keeps the earliest 50 reminders', () => {
  const latestFirst = Array.from({ length: 60 }, (_, index) => createReminder(60 - index));

  const reminders = listNextReminders(latestFirst, NOW);

  expect(reminders).toHaveLength(50);
  expect(reminders.at(-1)?.at).toBe('2027-01-11T00:50:00.000Z');
});

it('drops a reminder whose time has passed', () => {
  expect(listNextReminders([createReminder(-1)], NOW)).toEqual([]);
});

import { getCountdownBadge } from './incidents';

it.each([
  ['2027-01-15T23:00:00.000Z', 'Due in 4 days'],
  ['2027-01-11T03:20:30.000Z', 'Due in 3 h 20 min'],
  ['2027-01-11T00:00:00.000Z', 'Due now'],
  ['2027-01-10T23:55:00.000Z', 'Overdue by 5 min'],
])('labels a due time of %s as "%s"', (dueAt, expected) => {
  expect(getCountdownBadge(dueAt, '2027-01-11T00:00:00.000Z').label).toBe(expected);
});

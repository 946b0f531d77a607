import { describe, expect, it } from 'vitest';
import { parseDateCell } from './date-cell.ts';

describe('parseDateCell', () => {
  it.each([
    '4/3/1998',
    '04-03-1998',
    '4.3.1998',
    '4 Mar 1998',
    '04-MAR-1998',
    '4th March, 1998',
    'March 4, 1998',
    'Wednesday, 4 March 1998',
    '1998-03-04',
    '1998/3/4',
    '19980304',
    '4/03/1998 0:00',
    '1998-03-04T00:00:00.000Z',
  ])('reads %s as 4 March 1998', (cell) => {
    expect(parseDateCell(cell)).toEqual({ value: '1998-03-04' });
  });

  it.each([
    ['4/3/26', '“4/3/26” could be 1926 or 2026. Write the year in full.'],
    ['3/14/1998', '“3/14/1998” has no month 14. Put the day before the month.'],
    ['29/2/1998', '“29/2/1998” does not exist. Check the day and the month.'],
    ['35858', '“35858” is not a date. Write it as day/month/year, like 4/3/1998.'],
    [
      '1998-03-03T14:00Z',
      '“1998-03-03T14:00Z” is not a date. Write it as day/month/year, like 4/3/1998.',
    ],
  ])('names the cause of refusing %s', (cell, problem) => {
    expect(parseDateCell(cell)).toEqual({ problem });
  });
});

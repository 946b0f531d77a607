import { getAdjacentPeriod, getDefaultPeriod } from './pay-periods';

it('defaults to the fortnight that ended last Sunday', () => {
  expect(getDefaultPeriod('2027-01-13', undefined)).toEqual({
    from: '2026-12-28',
    to: '2027-01-10',
  });
});

it("defaults to the latest finished period of the last export's cycle", () => {
  const lastExport = { from: '2026-12-10', to: '2026-12-23' };

  expect(getDefaultPeriod('2027-01-13', lastExport)).toEqual({
    from: '2026-12-24',
    to: '2027-01-06',
  });
});

it('moves a calendar month to the next calendar month', () => {
  const january = { from: '2027-01-01', to: '2027-01-31' };

  expect(getAdjacentPeriod(january, 1)).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

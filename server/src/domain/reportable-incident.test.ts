import { describe, expect, it } from 'vitest';
import type { ReportableCategory } from './enums.ts';
import { calculateNotificationDeadlines } from './reportable-incident.ts';

function calculateDeadlines(category: ReportableCategory, awareAt: string, causedHarm = false) {
  const classification = { category, awareAt: new Date(awareAt).toISOString(), causedHarm };
  return calculateNotificationDeadlines(classification, 'Australia/Sydney');
}

describe('calculateNotificationDeadlines', () => {
  it.each([
    'death',
    'serious_injury',
    'abuse_or_neglect',
    'unlawful_contact_or_assault',
    'sexual_misconduct',
  ] as const)('gives %s 24 hours and a follow-up in 5 business days', (category) => {
    expect(calculateDeadlines(category, '2027-01-11T14:00+11:00')).toEqual([
      { kind: 'immediate', dueAt: '2027-01-12T03:00:00.000Z' },
      { kind: 'five_day', dueAt: '2027-01-18T03:00:00.000Z' },
    ]);
  });

  it('gives a restrictive practice that caused harm 24 hours', () => {
    expect(
      calculateDeadlines('unauthorised_restrictive_practice', '2027-01-11T14:00+11:00', true),
    ).toEqual([{ kind: 'immediate', dueAt: '2027-01-12T03:00:00.000Z' }]);
  });

  it.each([
    ['a Friday', '2027-01-15T14:00+11:00', '2027-01-22T03:00:00.000Z'],
    ['a Saturday', '2027-01-16T14:00+11:00', '2027-01-22T03:00:00.000Z'],
    ['a Sunday', '2027-01-17T14:00+11:00', '2027-01-22T03:00:00.000Z'],
    ['a local Monday that is Sunday in UTC', '2027-01-11T08:00+11:00', '2027-01-17T21:00:00.000Z'],
    ['the day before a public holiday', '2027-01-25T14:00+11:00', '2027-02-01T03:00:00.000Z'],
    ['before daylight saving starts', '2027-10-01T14:00+10:00', '2027-10-08T03:00:00.000Z'],
  ])('gives a harmless restrictive practice 5 business days from %s', (_label, awareAt, dueAt) => {
    expect(calculateDeadlines('unauthorised_restrictive_practice', awareAt)).toEqual([
      { kind: 'five_day', dueAt },
    ]);
  });

  it('counts 24 elapsed hours across a weekend on which daylight saving ends', () => {
    expect(calculateDeadlines('death', '2027-04-03T14:00+11:00')[0]?.dueAt).toBe(
      '2027-04-04T03:00:00.000Z',
    );
  });
});

import type { ExportRange } from '@domain/export-range';
import { addDays, type LocalDate } from '@domain/local-date';
import dayjs from 'dayjs';
import type { RangePreset } from '@/components/forms';

export function getRecentMonths(today: LocalDate, monthCount: number): ExportRange {
  const monthsAgo = dayjs(today).subtract(monthCount, 'month').format('YYYY-MM-DD');
  return { from: addDays(monthsAgo, 1), to: today };
}

export function listAuditPresets(today: LocalDate): RangePreset[] {
  return [
    { label: 'Past month', ...getRecentMonths(today, 1) },
    { label: '3 months', ...getRecentMonths(today, 3) },
    { label: '12 months', ...getRecentMonths(today, 12) },
  ];
}

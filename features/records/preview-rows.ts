import type { ImportResult, ImportRow } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export type PreviewTab = 'problems' | 'new' | 'skipped';

export interface PreviewRow {
  id: string;
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

function toPreviewRow({ rowNumber, name, detail }: ImportRow, skipReason?: string): PreviewRow {
  return {
    id: `row:${rowNumber}`,
    title: name,
    subtitle: [`Row ${rowNumber}`, detail, skipReason].filter(Boolean).join(' · '),
    icon: skipReason ? 'checkmark' : 'person-add-outline',
    tone: skipReason ? 'neutral' : 'success',
  };
}

export function groupPreviewRows(result: ImportResult): Record<PreviewTab, PreviewRow[]> {
  return {
    problems: result.problems.map(({ rowNumber, column, message }, index) => ({
      id: `problem:${index}`,
      title: column ? `Row ${rowNumber}, ${column}` : `Row ${rowNumber}`,
      subtitle: message,
      icon: 'alert-circle-outline',
      tone: 'danger',
    })),
    new: result.newRows.map((row) => toPreviewRow(row)),
    skipped: [
      ...result.existingRows.map((row) => toPreviewRow(row, 'Already in Alongside')),
      ...result.repeatedRows.map((row) => toPreviewRow(row, 'Repeats an earlier row')),
    ],
  };
}

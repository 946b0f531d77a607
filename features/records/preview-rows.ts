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

function toPreviewRow({ rowNumber, name, detail }: ImportRow): PreviewRow {
  return {
    id: `row:${rowNumber}`,
    title: name,
    subtitle: `Row ${rowNumber} · ${detail}`,
    icon: 'person-add-outline',
    tone: 'success',
  };
}

function toSkippedRow(row: ImportRow): PreviewRow {
  return { ...toPreviewRow(row), icon: 'checkmark', tone: 'neutral' };
}

export function getInitialTab({ problemCount, newRows }: ImportResult): PreviewTab {
  if (problemCount > 0) return 'problems';
  return newRows.length > 0 ? 'new' : 'skipped';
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
    new: result.newRows.map(toPreviewRow),
    skipped: [
      ...result.existingRows.map(toSkippedRow),
      ...result.repeatedRows.map((row) =>
        toSkippedRow({ ...row, detail: 'Repeats an earlier row' }),
      ),
    ],
  };
}

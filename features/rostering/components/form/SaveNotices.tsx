import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { AppText } from '@/components/ui';
import type { ShiftFormValues } from '../../shift-form-values';
import { useSaveNotices, type EditTarget } from '../../use-save-notices';
import { NoticeList } from '../NoticeList';

interface SaveNoticesProps {
  control: Control<ShiftFormValues>;
  target: EditTarget;
}

export function SaveNotices({ control, target }: SaveNoticesProps): ReactElement {
  return <NoticeList notices={useSaveNotices(control, target)} />;
}

/** Repeats the notices above the submit button, since their list may be scrolled out of view. */
export function SaveSummary({ control, target }: SaveNoticesProps): ReactElement | null {
  const notices = useSaveNotices(control, target);
  if (notices.length === 0) return null;
  const tone = (['danger', 'warning'] as const).find((candidate) =>
    notices.some((notice) => notice.tone === candidate),
  );
  return (
    <AppText variant="captionStrong" tone={tone ?? 'secondary'} isCentered aria-live="polite">
      {notices.map(({ title }) => title).join(' · ')}
    </AppText>
  );
}

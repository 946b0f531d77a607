import type { ReactElement } from 'react';
import { ListRow, RowGroup } from '@/components/ui';
import type { Notice } from '../notices';

export function NoticeList({ notices }: { notices: Notice[] }): ReactElement | null {
  if (notices.length === 0) return null;
  return (
    <RowGroup>
      {notices.map(({ title, detail, icon, tone }) => (
        <ListRow key={title} title={title} subtitle={detail} icon={icon} tone={tone} />
      ))}
    </RowGroup>
  );
}

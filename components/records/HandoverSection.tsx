import type { ReactElement } from 'react';
import type { Handover } from '@/api/generated';
import { DetailRow, RowGroup, Section } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';

export function HandoverSection({ handovers }: { handovers: Handover[] }): ReactElement | null {
  const timeZone = useTimeZone();
  const today = useToday();
  if (handovers.length === 0) return null;
  return (
    <Section title="Handover">
      <RowGroup>
        {handovers.map(({ authorName, submittedAt, text }, index) => (
          <DetailRow
            key={index}
            label={`${authorName} · ${formatDayAndTime(submittedAt, timeZone, today)}`}
          >
            {text}
          </DetailRow>
        ))}
      </RowGroup>
    </Section>
  );
}

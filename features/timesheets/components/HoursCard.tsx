import type { Period } from '@domain/period';
import { formatCount } from '@domain/text';
import { formatTimeRange } from '@domain/time-format';
import type { TimesheetTotals } from '@domain/timesheet';
import type { ReactElement } from 'react';
import type { Shift } from '@/api/generated';
import { AppText, Badge, Column, FeaturePanel, Row } from '@/components/ui';
import { formatMinutes } from '@/lib/format/dates';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';

type ClaimedHours = Period & TimesheetTotals & { breakMin: number };

interface HoursCardProps {
  shift: Shift;
  /** Null while the entered times or break are invalid. */
  claim: ClaimedHours | null;
}

function describeClaim(claim: ClaimedHours, timeZone: string): string {
  const deductions = [
    claim.breakMin > 0 && `a ${claim.breakMin} min break`,
    claim.sleepoverMin > 0 && 'the sleepover',
  ].filter(Boolean);
  const times = formatTimeRange(claim.start, claim.end, timeZone);
  return deductions.length > 0 ? `${times}, less ${deductions.join(' and ')}` : times;
}

export function HoursCard({ shift, claim }: HoursCardProps): ReactElement {
  const timeZone = useTimeZone();
  return (
    <FeaturePanel>
      <Column gap="xs" aria-live="polite">
        <AppText variant="overline" tone="onAccent">
          {formatShiftSubject(shift, timeZone)}
        </AppText>
        <AppText variant="hero" tone="onAccent" maxFontSizeMultiplier={1.3}>
          {claim ? formatCount(claim.hours, 'hour') : '– hours'}
        </AppText>
        <AppText tone="onAccent">
          {claim ? describeClaim(claim, timeZone) : 'Check the times and break below'}
        </AppText>
      </Column>
      {claim && claim.sleepoverMin > 0 && (
        <Row wrap>
          <Badge
            tone="onAccent"
            icon="moon"
            label={`Sleepover ${formatMinutes(claim.sleepoverMin)}`}
          />
          <Badge
            tone="onAccent"
            icon="alarm-outline"
            label={claim.wakeUpMin > 0 ? `Woken ${formatMinutes(claim.wakeUpMin)}` : 'No wake-ups'}
          />
        </Row>
      )}
    </FeaturePanel>
  );
}

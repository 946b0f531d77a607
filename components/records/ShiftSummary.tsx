import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ShiftDetail } from '@/api/generated';
import { AppText, Column, Icon, Row, Touchable } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTimeRange, preventTimeWrapping } from '@/lib/format/dates';
import { getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { ClientAvatar } from './ClientAvatar';

/** The client and times at the top of a shift. It opens the profile when the user may see it. */
export function ShiftSummary({ shift }: { shift: ShiftDetail }): ReactElement {
  const times = formatDayAndTimeRange(shift, useTimeZone(), useToday());
  const title = getShiftTitle(shift);
  const content = (
    <Row gap="md">
      <ClientAvatar client={shift.client} size="large" />
      <Column gap="none" fill>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {preventTimeWrapping(times)}
        </AppText>
      </Column>
      {shift.canOpenClient && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Row>
  );
  if (!shift.canOpenClient) return content;
  return (
    <Touchable
      label={`${title}, ${times}, open profile`}
      onPress={() => router.push(ROUTES.client(shift.clientId))}
    >
      {content}
    </Touchable>
  );
}

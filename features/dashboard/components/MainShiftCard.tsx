import { calculateMinutesBetween, type Instant } from '@domain/instant';
import { formatTimeRange } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Shift } from '@/api/generated';
import { ClientAvatar } from '@/components/records/ClientAvatar';
import { SYNC_BADGES } from '@/components/records/SyncBadge';
import {
  AppText,
  Badge,
  Button,
  Column,
  FeaturePanel,
  Icon,
  Row,
  Touchable,
  type ButtonProps,
} from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import {
  formatDay,
  formatMinutes,
  formatShiftLength,
  preventTimeWrapping,
} from '@/lib/format/dates';
import { getShiftTitle } from '@/lib/format/shifts';
import { useAppSelector, useTimeZone } from '@/lib/hooks/use-app';
import { useNow } from '@/lib/hooks/use-now';
import { findClockItem } from '@/lib/sync/overlay';

const COUNTDOWN_MINUTES = 6 * 60;

function describeTiming(shift: Shift, now: Instant, timeZone: string): string {
  if (shift.clockInAt)
    return `${formatMinutes(calculateMinutesBetween(shift.clockInAt, now))} so far`;
  const minutesToStart = Math.ceil(calculateMinutesBetween(now, shift.start));
  if (minutesToStart === 0) return 'Starts now';
  if (minutesToStart < 0) return `Started ${formatMinutes(-minutesToStart)} ago`;
  if (minutesToStart <= COUNTDOWN_MINUTES) return `Starts in ${formatMinutes(minutesToStart)}`;
  return formatDay(toLocalDate(shift.start, timeZone), toLocalDate(now, timeZone));
}

function getHeading(shift: Shift): string {
  if (shift.status === 'cancelled') return 'Shift cancelled';
  return shift.clockInAt ? 'In progress' : 'Next shift';
}

export function MainShiftCard({
  shift,
  clockButton,
}: {
  shift: Shift;
  clockButton: ButtonProps | null;
}): ReactElement {
  const timeZone = useTimeZone();
  const now = useNow();
  const clockInSyncStatus = useAppSelector(
    (state) => findClockItem(state.sync.items, shift.id, 'in')?.status,
  );
  const title = getShiftTitle(shift);
  const times = `${formatTimeRange(shift.start, shift.end, timeZone)} · ${formatShiftLength(shift)}`;
  return (
    <FeaturePanel>
      <Row justify="space-between" wrap>
        <AppText variant="overline" tone="onAccent">
          {getHeading(shift)}
        </AppText>
        <Badge tone="onAccent" icon="time-outline" label={describeTiming(shift, now, timeZone)} />
      </Row>
      <Touchable
        label={`${title}, ${times}, open shift`}
        accessibilityValue={{ text: shift.client.address ?? undefined }}
        onPress={() => router.push(ROUTES.shift(shift.id))}
      >
        <Column>
          <Row gap="md">
            <ClientAvatar client={shift.client} size="large" isOnAccent />
            <Column gap="none" fill>
              <AppText variant="title" tone="onAccent" numberOfLines={2}>
                {title}
              </AppText>
              <AppText tone="onAccent">{preventTimeWrapping(times)}</AppText>
            </Column>
            <Icon name="chevron-forward" size={18} tone="onAccent" />
          </Row>
          {shift.client.address && (
            <Row>
              <Icon name="location-outline" size={16} tone="onAccent" />
              <AppText variant="caption" tone="onAccent">
                {shift.client.address}
              </AppText>
            </Row>
          )}
        </Column>
      </Touchable>
      {clockInSyncStatus && (
        <Row>
          <Badge {...SYNC_BADGES[clockInSyncStatus]} tone="onAccent" />
        </Row>
      )}
      {clockButton?.disabled ? (
        <Button variant="onAccent" size="small" style={styles.disabledButton} {...clockButton} />
      ) : (
        clockButton && <Button variant="inverse" {...clockButton} />
      )}
      {shift.clockInAt && (
        <Button
          variant="onAccent"
          size="small"
          icon="create-outline"
          label="Add note"
          onPress={() => router.push(ROUTES.note(shift.id))}
        />
      )}
    </FeaturePanel>
  );
}

const styles = StyleSheet.create({
  // The label is the opening time, which the usual disabled opacity makes unreadable on the gradient.
  disabledButton: { opacity: 1, backgroundColor: 'transparent', borderStyle: 'dashed' },
});

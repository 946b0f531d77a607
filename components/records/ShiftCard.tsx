import { getWeekday } from '@domain/local-date';
import { formatTime, formatWeekday } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Shift } from '@/api/generated';
import {
  AppText,
  Badge,
  Column,
  Divider,
  Panel,
  Row,
  Touchable,
  type BadgeProps,
} from '@/components/ui';
import { formatShiftLength, preventTimeWrapping } from '@/lib/format/dates';
import { getShiftBadge, getShiftTitle } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useNow } from '@/lib/hooks/use-now';
import { radius, spacing, useColors } from '@/theme';

// Below this width in text-scaled points, the badge moves under the client's name.
const MIN_INLINE_BADGE_WIDTH = 360;

interface ShiftCardProps {
  shift: Shift;
  /** Replaces the suburb before the shift's length, for example with the worker's name. */
  detail?: string;
  /** Follows the client's name, for a card that is not under a day heading. */
  dayText?: string;
  /** Replaces the status badge. */
  badge?: BadgeProps;
  /** Keep its identity stable, so that the memoized card skips renders. */
  onPress?(shift: Shift): void;
  /** Sits under the pressable area, so it may hold controls. */
  footer?: ReactNode;
}

export const ShiftCard = memo(function ShiftCard({
  shift,
  detail,
  dayText,
  badge,
  onPress,
  footer,
}: ShiftCardProps): ReactElement {
  const colors = useColors();
  const timeZone = useTimeZone();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();

  const endDate = toLocalDate(shift.end, timeZone);
  const isOvernight = endDate !== toLocalDate(shift.start, timeZone);
  const startText = formatTime(shift.start, timeZone);
  const endText = isOvernight
    ? `${formatWeekday(getWeekday(endDate))} ${formatTime(shift.end, timeZone).replace(':00', '')}`
    : formatTime(shift.end, timeZone);
  const title = [getShiftTitle(shift), dayText].filter(Boolean).join(' · ');
  const suburb = shift.client.preferredName && shift.client.suburb;
  const subtitle = [detail ?? suburb, formatShiftLength(shift)].filter(Boolean).join(' · ');

  const isRoutine = shift.status === 'assigned' && shift.end > now;
  const overnightBadge: BadgeProps = {
    label: shift.sleepoverStart ? 'Sleepover' : 'Overnight',
    tone: 'accent',
    icon: 'moon',
  };
  const shownBadge =
    badge ?? (isOvernight && isRoutine ? overnightBadge : getShiftBadge(shift, now));
  const isBadgeInline = width / fontScale >= MIN_INLINE_BADGE_WIDTH;

  const content = (
    <Row gap="md" style={styles.content}>
      <Column gap="none" style={{ minWidth: 70 * fontScale }}>
        <AppText variant="bodyStrong">{startText}</AppText>
        <AppText variant="caption" tone="muted">
          {endText}
        </AppText>
      </Column>
      <View
        style={[
          styles.rule,
          {
            backgroundColor:
              shift.status === 'cancelled' ? colors.controlBorder : colors.accentFill,
          },
        ]}
      />
      <Column gap="none" fill align="flex-start">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {preventTimeWrapping(subtitle)}
        </AppText>
        {!isBadgeInline && (
          <View style={styles.stackedBadge}>
            <Badge {...shownBadge} />
          </View>
        )}
      </Column>
      {isBadgeInline && <Badge {...shownBadge} />}
    </Row>
  );
  return (
    <Panel isFlush>
      {onPress ? (
        <Touchable
          label={`${title}, ${startText} to ${endText}, ${subtitle}, ${shownBadge.label}`}
          onPress={() => onPress(shift)}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      {footer && <Divider />}
      {footer}
    </Panel>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  rule: { width: 3, alignSelf: 'stretch', borderRadius: radius.pill },
  stackedBadge: { marginTop: spacing.xs },
});

import { addDays, getWeekStart, type LocalDate } from '@domain/local-date';
import { formatCount } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimePrompt } from '@/components/forms';
import { AppText, Button, Icon, IconButton, Panel, Row, Touchable } from '@/components/ui';
import { formatDate, formatDateRange } from '@/lib/format/dates';
import { useToday } from '@/lib/hooks/use-now';
import { radius, spacing, useColors } from '@/theme';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const MAX_DOTS = 3;
// Seven columns share the screen's width, so their text cannot follow the largest font sizes.
const MAX_FONT_SCALE = 1.3;

interface DayButtonProps {
  date: LocalDate;
  shiftCount: number;
  isSelected: boolean;
  isToday: boolean;
  onPress(): void;
}

function DayButton({
  date,
  shiftCount,
  isSelected,
  isToday,
  onPress,
}: DayButtonProps): ReactElement {
  const colors = useColors();
  const dayName = formatDate(date, 'dddd D MMMM');
  const dotColor = isSelected ? colors.onAccent : colors.tones.accent.text;
  const surface = {
    backgroundColor: isSelected ? colors.accentFill : 'transparent',
    borderColor: isToday && !isSelected ? colors.tones.accent.text : 'transparent',
  };
  return (
    <Touchable
      role="tab"
      label={shiftCount > 0 ? `${dayName}, ${formatCount(shiftCount, 'shift', 'shifts')}` : dayName}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, surface]}
    >
      <AppText
        variant="caption"
        tone={isSelected ? 'onAccent' : 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'ddd')}
      </AppText>
      <AppText
        variant="headline"
        tone={isSelected ? 'onAccent' : 'primary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'D')}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(shiftCount, MAX_DOTS) }, (_, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: dotColor }]} />
        ))}
      </View>
    </Touchable>
  );
}

interface WeekStripProps {
  /** The strip shows the Monday-first week of this date. */
  selectedDate: LocalDate;
  /** From `countShiftsByDate`. Each shift is a dot, up to three. */
  shiftCountsByDate: Record<LocalDate, number>;
  onSelectDate(date: LocalDate): void;
}

export function WeekStrip({
  selectedDate,
  shiftCountsByDate,
  onSelectDate,
}: WeekStripProps): ReactElement {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekStart = getWeekStart(selectedDate);
  const currentWeekStart = getWeekStart(today);
  const title = formatDateRange(weekStart, addDays(weekStart, 6), today);

  function moveWeek(dayCount: number): void {
    const nextWeekStart = addDays(weekStart, dayCount);
    onSelectDate(nextWeekStart === currentWeekStart ? today : nextWeekStart);
  }

  return (
    <Panel isFlush>
      <Row gap="none">
        <IconButton icon="chevron-back" label="Previous week" onPress={() => moveWeek(-7)} />
        <Touchable
          label={`${title}, choose a date`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}
        >
          <AppText variant="bodyStrong" isCentered>
            {title}
          </AppText>
          <Icon name="chevron-down" size={14} tone="muted" />
        </Touchable>
        {weekStart !== currentWeekStart && (
          <Button variant="text" label="Today" onPress={() => onSelectDate(today)} />
        )}
        <IconButton icon="chevron-forward" label="Next week" onPress={() => moveWeek(7)} />
      </Row>
      <Row gap="none" role="tablist" aria-label="Day" style={styles.days}>
        {DAY_OFFSETS.map((offset) => addDays(weekStart, offset)).map((date) => (
          <DayButton
            key={date}
            date={date}
            shiftCount={shiftCountsByDate[date] ?? 0}
            isSelected={date === selectedDate}
            isToday={date === today}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </Row>
      {isPickerOpen && (
        <DateTimePrompt
          title="Go to a date"
          mode="date"
          initialValue={selectedDate}
          onSelect={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  days: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 10 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});

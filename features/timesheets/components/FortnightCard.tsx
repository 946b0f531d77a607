import { addDays, type LocalDate } from '@domain/local-date';
import { formatCount } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OwnTimesheetPage } from '@/api/generated';
import { DateTimePrompt } from '@/components/forms';
import { AppText, Column, FeaturePanel, Icon, Row, Touchable } from '@/components/ui';
import { formatDateRange, formatHours } from '@/lib/format/dates';
import { useToday } from '@/lib/hooks/use-now';
import { spacing } from '@/theme';

export const FORTNIGHT_DAYS = 14;

interface FortnightCardProps {
  from: LocalDate;
  to: LocalDate;
  /** Undefined until loaded. */
  totals: OwnTimesheetPage['totals'] | undefined;
  onChangeStart(from: LocalDate): void;
}

export function FortnightCard({
  from,
  to,
  totals,
  onChangeStart,
}: FortnightCardProps): ReactElement {
  const range = formatDateRange(from, to, useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const figures = [
    { label: 'Approved', text: totals && formatHours(totals.approvedHours) },
    { label: 'Submitted', text: totals && formatHours(totals.submittedHours) },
    { label: 'Travel', text: totals && `${totals.km.toLocaleString('en-AU')} km` },
  ];
  return (
    <FeaturePanel>
      <Row gap="none" style={styles.navigation}>
        <Touchable
          label={`Fortnight ${range}, choose its first day`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.range}
        >
          <Row gap="xs">
            <AppText variant="overline" tone="onAccent">
              {range}
            </AppText>
            <Icon name="chevron-down" size={14} tone="onAccent" />
          </Row>
        </Touchable>
        <Touchable
          label="Previous fortnight"
          onPress={() => onChangeStart(addDays(from, -FORTNIGHT_DAYS))}
          style={styles.arrow}
        >
          <Icon name="chevron-back" tone="onAccent" />
        </Touchable>
        <Touchable
          label="Next fortnight"
          onPress={() => onChangeStart(addDays(from, FORTNIGHT_DAYS))}
          style={styles.arrow}
        >
          <Icon name="chevron-forward" tone="onAccent" />
        </Touchable>
      </Row>
      <AppText variant="hero" tone="onAccent" maxFontSizeMultiplier={1.3} aria-live="polite">
        {totals ? formatCount(totals.hours, 'hour') : '– hours'}
      </AppText>
      <Row wrap justify="space-between">
        {figures.map(({ label, text }) => (
          <Column key={label} gap="none" accessible>
            <AppText variant="headline" tone="onAccent">
              {text ?? '–'}
            </AppText>
            <AppText variant="caption" tone="onAccent">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      {isPickerOpen && (
        <DateTimePrompt
          title="First day of the fortnight"
          mode="date"
          initialValue={from}
          onSelect={onChangeStart}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FeaturePanel>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding, so that their labels align with its edges.
  navigation: { marginTop: -spacing.md, marginBottom: -spacing.lg, marginRight: -spacing.md },
  range: { flex: 1 },
  arrow: { alignItems: 'center' },
});

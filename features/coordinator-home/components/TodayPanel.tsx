import { formatCount } from '@domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CoordinatorHome } from '@/api/generated';
import { AppText, Column, FeaturePanel, Row, Touchable } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { spacing } from '@/theme';

const FIGURES = [
  { countName: 'onShift', group: 'on_shift', label: 'On shift' },
  { countName: 'late', group: 'late', label: 'Late' },
  { countName: 'unfilled', group: 'unfilled', label: 'Unfilled' },
  { countName: 'finished', group: 'finished', label: 'Finished' },
] as const;

export function TodayPanel({ counts }: { counts: CoordinatorHome['todayCounts'] }): ReactElement {
  const shiftCount = formatCount(counts.total, 'shift');
  return (
    <FeaturePanel>
      <Column gap="none">
        <Row justify="space-between" style={styles.heading}>
          <Touchable
            label={`Today, ${shiftCount}`}
            onPress={() => router.push(ROUTES.homeShifts('today'))}
            style={styles.total}
          >
            <AppText variant="overline" tone="onAccent">
              Today · {shiftCount}
            </AppText>
          </Touchable>
          <Touchable label="Open roster" onPress={() => router.navigate(ROUTES.teamRoster)}>
            <AppText variant="captionStrong" tone="onAccent">
              Open roster
            </AppText>
          </Touchable>
        </Row>
        <Row justify="space-between" wrap>
          {FIGURES.map(({ countName, group, label }) => (
            <Touchable
              key={group}
              label={`${label}, ${counts[countName]}`}
              onPress={() => router.push(ROUTES.homeShifts(group))}
            >
              <AppText variant="display" tone="onAccent" isTabular>
                {counts[countName]}
              </AppText>
              <AppText variant="caption" tone="onAccent">
                {label}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </Column>
    </FeaturePanel>
  );
}

const styles = StyleSheet.create({
  // Offsets the height that the touch targets add above their text.
  heading: { marginTop: -spacing.md },
  total: { flexShrink: 1 },
});

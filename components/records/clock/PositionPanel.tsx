import type { PositionAssessment } from '@domain/clock';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText, Badge, Button, Column, Icon, Panel, Row } from '@/components/ui';
import type { PositionResult } from '@/lib/device/device-services';
import { formatDistance } from '@/lib/format/shifts';
import { useCurrentUser, useDeviceServices } from '@/lib/hooks/use-app';
import { useColors } from '@/theme';

const DIAGRAM_SIZE = 96;
const CENTER = { x: 40, y: 56 };
const AREA_RADIUS = 38;
const OUTSIDE_OFFSET = 46;

const MISSING_POSITION_TEXT = {
  denied: {
    title: 'Location is off for Alongside',
    message: 'You can still go ahead with a reason.',
  },
  switched_off: {
    title: 'Location is switched off',
    message: 'You can still go ahead with a reason.',
  },
  no_fix: {
    title: "We couldn't find your location",
    message: 'Try again, or go ahead with a reason.',
  },
};

/** The clock area as a circle, with the worker's dot inside or outside it. */
function DistanceDiagram({ radiusFraction }: { radiusFraction: number }): ReactElement {
  const colors = useColors();
  const isOutside = radiusFraction > 1;
  const offset = isOutside ? OUTSIDE_OFFSET : 10 + radiusFraction * 14;
  const dot = { x: CENTER.x + offset, y: CENTER.y - offset };
  const dotColor = colors.tones[isOutside ? 'warning' : 'success'].text;
  return (
    <Svg width={DIAGRAM_SIZE} height={DIAGRAM_SIZE}>
      <Circle cx={CENTER.x} cy={CENTER.y} r={AREA_RADIUS} fill={colors.tones.accent.fill} />
      <Line
        x1={CENTER.x}
        y1={CENTER.y}
        x2={dot.x}
        y2={dot.y}
        stroke={dotColor}
        strokeWidth={2}
        strokeDasharray="3 4"
      />
      <Circle cx={CENTER.x} cy={CENTER.y} r={6} fill={colors.tones.accent.text} />
      <Circle cx={dot.x} cy={dot.y} r={7} fill={dotColor} />
    </Svg>
  );
}

interface PositionPanelProps {
  /** Null while the phone is looking. */
  position: PositionResult | null;
  assessment: PositionAssessment;
  address: string | null;
  onRetry(): void;
}

export function PositionPanel({
  position,
  assessment: { distanceM, flags },
  address,
  onRetry,
}: PositionPanelProps): ReactElement {
  const colors = useColors();
  const { system } = useDeviceServices();
  const { clockRadiusM } = useCurrentUser().organization;

  if (!position) {
    return (
      <Panel style={styles.searching}>
        <ActivityIndicator aria-hidden color={colors.tones.accent.text} />
        <AppText tone="secondary">Finding your location…</AppText>
      </Panel>
    );
  }
  if (position.status !== 'found') {
    return (
      <Panel tone="warning" style={styles.missing}>
        <Row gap="md">
          <Icon name="location-outline" size={24} tone="warning" />
          <Column gap="none" fill>
            <AppText variant="bodyStrong">{MISSING_POSITION_TEXT[position.status].title}</AppText>
            <AppText variant="caption" tone="secondary">
              {MISSING_POSITION_TEXT[position.status].message}
            </AppText>
          </Column>
        </Row>
        <Row gap="xl" justify="flex-end" wrap>
          {position.status === 'denied' && (
            <Button variant="text" label="Open Settings" onPress={system.openSettings} />
          )}
          <Button variant="text" label="Try again" onPress={onRetry} />
        </Row>
      </Panel>
    );
  }
  if (distanceM === null) {
    return (
      <Panel>
        <Row gap="md">
          <Icon name="checkmark-circle" size={24} tone="success" />
          <AppText>Your location is ready to be recorded.</AppText>
        </Row>
      </Panel>
    );
  }

  const area = `the ${formatDistance(clockRadiusM).replace(' ', '\u00A0')} area`;
  return (
    <Panel>
      <Row gap="lg">
        <View aria-hidden>
          <DistanceDiagram radiusFraction={distanceM / clockRadiusM} />
        </View>
        <Column gap="xs" fill align="flex-start">
          <AppText variant="display">{formatDistance(distanceM)}</AppText>
          <AppText variant="caption" tone="secondary">
            from {address}
          </AppText>
          {flags.includes('outside_radius') ? (
            <Badge tone="warning" icon="alert-circle" label={`Outside ${area}`} />
          ) : (
            <Badge tone="success" icon="checkmark-circle" label={`Inside ${area}`} />
          )}
          {flags.includes('low_accuracy') && (
            <Badge tone="warning" icon="cellular" label="Weak GPS signal" />
          )}
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  searching: { minHeight: 130, alignItems: 'center', justifyContent: 'center' },
  missing: { gap: 0, paddingBottom: 0 },
});

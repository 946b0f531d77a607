import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, useColors, type Tone } from '@/theme';
import { Touchable, type TouchableProps } from './Touchable';

const TOP_LEFT = { x: 0, y: 0 };
const CENTER = { x: 0.5, y: 0.8 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface PanelProps extends ViewProps {
  /** Tints the panel in place of the glass surface. */
  tone?: Tone;
  shape?: 'card' | 'pill';
  /** Removes the padding and gap, for content that reaches the edges. */
  isFlush?: boolean;
}

/** The glass surface of every card. */
export function Panel({
  tone,
  shape = 'card',
  isFlush,
  style,
  children,
  ...viewProps
}: PanelProps): ReactElement {
  const colors = useColors();
  const surface = {
    backgroundColor: tone ? colors.tones[tone].fill : colors.surface,
    borderColor: tone ? colors.tones[tone].border : colors.border,
    borderRadius: shape === 'pill' ? radius.sheet : radius.card,
  };
  return (
    <View style={[styles.panel, surface, !isFlush && styles.padded, style]} {...viewProps}>
      {!tone && (
        <LinearGradient
          colors={colors.highlightGradient}
          start={TOP_LEFT}
          end={CENTER}
          style={styles.highlight}
        />
      )}
      {children}
    </View>
  );
}

type PressablePanelProps = PanelProps &
  Pick<TouchableProps, 'label' | 'accessibilityValue' | 'onPress'> & { fill?: boolean };

/** A card that is one control. It must hold no other control. */
export function PressablePanel({
  label,
  accessibilityValue,
  onPress,
  fill,
  style,
  ...panelProps
}: PressablePanelProps): ReactElement {
  return (
    <Touchable
      label={label}
      accessibilityValue={accessibilityValue}
      onPress={onPress}
      style={fill && styles.fill}
    >
      <Panel style={[styles.grow, style]} {...panelProps} />
    </Touchable>
  );
}

/** The gradient card, at most one on a screen. Its text takes the tone `onAccent`. */
export function FeaturePanel({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={colors.featureGradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[
        styles.feature,
        { borderColor: colors.onAccentBorder, backgroundColor: colors.featureGradient[0] },
      ]}
    >
      {children}
    </LinearGradient>
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Panel isFlush>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  highlight: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  feature: {
    borderRadius: radius.feature,
    borderWidth: 1,
    padding: 20,
    gap: spacing.md,
    overflow: 'hidden',
  },
  divider: { height: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** In Segments, drawn above the label, where a long number cannot make the pill wrap. */
  count?: number;
}

interface SegmentsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** `tabs` switches what a screen shows; `radio` answers a question. */
  kind?: 'tabs' | 'radio';
}

/** A pill of two to five short options. They wrap when the text is too large for one line. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  kind = 'tabs',
}: SegmentsProps<Value>): ReactElement {
  const colors = useColors();
  const labelVariant = options.length > 3 ? 'captionStrong' : 'label';
  return (
    <Panel
      shape="pill"
      isFlush
      role={kind === 'tabs' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.segments}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const hasCount = option.count !== undefined;
        const state =
          kind === 'tabs' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.label}
            role={kind === 'tabs' ? 'tab' : 'radio'}
            label={hasCount ? `${option.label} ${option.count}` : option.label}
            {...state}
            onPress={() => onChange(option.value)}
            style={[styles.segment, options.length <= 2 && styles.equalSegment]}
          >
            <View
              style={[
                styles.segmentFill,
                hasCount && styles.countedFill,
                isSelected && { backgroundColor: colors.accentFill },
              ]}
            >
              {hasCount && (
                <AppText
                  variant="headline"
                  tone={isSelected ? 'onAccent' : 'primary'}
                  isCentered
                  isTabular
                >
                  {option.count}
                </AppText>
              )}
              <AppText
                variant={hasCount ? 'badge' : labelVariant}
                tone={isSelected ? 'onAccent' : 'secondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Panel>
  );
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({
  isSelected = false,
  icon,
  role = 'button',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const colors = useColors();
  const tone = isSelected ? 'onAccent' : 'primary';
  const surface = isSelected
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { backgroundColor: colors.field, borderColor: colors.tones.neutral.border };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, surface, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant={isSelected ? 'captionStrong' : 'caption'} tone={tone}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, padding: spacing.xs },
  equalSegment: { flexBasis: 0 },
  segmentFill: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.feature,
    paddingHorizontal: 6,
  },
  countedFill: { paddingHorizontal: 2, paddingTop: spacing.xs, paddingBottom: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.feature,
    borderWidth: 1,
  },
});

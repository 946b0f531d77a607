import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an Avatar. */
  leading?: ReactNode;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}

      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  /** Omit it for a read-only row. */
  onChange?(value: boolean): void;
}

function ToggleLabel({
  label,
  description,
}: Pick<ToggleRowProps, 'label' | 'description'>): ReactElement {
  return (
    <Column gap="none" fill>
      <AppText>{label}</AppText>
      {description ? (
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      ) : null}
    </Column>
  );
}

export function CheckRow({ label, description, value, onChange }: ToggleRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      <Icon
        name={value ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={value ? 'success' : 'muted'}
      />
      <ToggleLabel label={label} description={description} />
    </Row>
  );
  if (!onChange)
    return (
      <View
        accessible
        role="checkbox"
        aria-label={label}
        accessibilityHint={description}
        aria-checked={value}
        aria-disabled
      >
        {content}
      </View>
    );
  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      {content}
    </Touchable>
  );
}

interface RadioRowProps extends Pick<ToggleRowProps, 'label' | 'description'> {
  isSelected: boolean;
  onSelect(): void;
}

/** One of several exclusive options, inside a RowGroup. */
export function RadioRow({
  label,
  description,
  isSelected,
  onSelect,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <Row gap="md" style={styles.row}>
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          tone={isSelected ? 'accent' : 'muted'}
        />
        <ToggleLabel label={label} description={description} />
      </Row>
    </Touchable>
  );
}

export function SwitchRow({ label, description, value, onChange }: ToggleRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={!onChange}
      onPress={() => onChange?.(!value)}
    >
      <Row gap="md" style={styles.row}>
        <ToggleLabel label={label} description={description} />
        <View
          style={[
            styles.track,
            value ? styles.trackOn : null,
            value
              ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
              : { borderColor: colors.controlBorder },
          ]}
        >
          <View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onAccent : colors.controlBorder },
            ]}
          />
        </View>
      </Row>
    </Touchable>
  );
}

interface DetailRowProps {
  label: string;
  icon?: IconName;
  children: string;
}

/** A labelled passage of a record, inside a RowGroup. */
export function DetailRow({ label, icon, children }: DetailRowProps): ReactElement {
  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        {icon && <Icon name={icon} size={18} tone="accent" />}
        <AppText variant="label" tone="accent">
          {label}
        </AppText>
      </Row>
      <AppText tone="secondary" selectable>
        {children}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  track: { width: 48, padding: 2, borderWidth: 2, borderRadius: radius.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill },
});

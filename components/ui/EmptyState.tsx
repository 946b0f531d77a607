import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stacks';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  /** For an empty section, as opposed to an empty screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  isCompact,
}: EmptyStateProps): ReactElement {
  const backgroundColor = useColors().tones.accent.fill;
  const diameter = isCompact ? 56 : 104;
  return (
    <Column
      align="center"
      justify="center"
      gap="sm"
      style={isCompact ? styles.compact : styles.full}
    >
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon name={icon} size={diameter * 0.44} tone="accent" />
      </View>
      <AppText role="heading" variant={isCompact ? 'headline' : 'title'} isCentered>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered>
        {message}
      </AppText>
      {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { paddingHorizontal: spacing.xl, paddingTop: 72, paddingBottom: spacing.xxl },
  compact: { padding: spacing.lg },
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  action: { marginTop: spacing.sm },
});

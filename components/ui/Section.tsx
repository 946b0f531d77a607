import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';
import { Column, Row } from './Stacks';

interface SectionHeaderProps {
  title: string;
  /** `overline` is the small heading between groups of a list. */
  variant?: 'headline' | 'overline';
  accessory?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'headline',
  accessory,
}: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" style={styles[variant]}>
      <AppText role="heading" variant={variant} tone={variant === 'overline' ? 'muted' : 'primary'}>
        {title}
      </AppText>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 32 },
  // A 48-point button overhangs the row, so that headers with and without one are equally tall.
  accessory: { flexShrink: 1, marginVertical: -spacing.sm },
  overline: { paddingTop: spacing.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Column } from './Stacks';

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  title: string;
  message?: string;
  icon: IconName;
  tone: Tone;
  action?: Action;
}

export function Banner({ title, message, icon, tone, action }: BannerProps): ReactElement {
  const isUrgent = tone === 'warning' || tone === 'danger';
  return (
    <Panel
      tone={tone}
      isFlush
      role={isUrgent ? 'alert' : undefined}
      aria-live="polite"
      style={styles.banner}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Column gap="none" fill style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message ? (
          <AppText variant="caption" tone="secondary">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button variant="text" {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { paddingVertical: spacing.md },
});

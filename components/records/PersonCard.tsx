import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Badge,
  Column,
  Icon,
  PressablePanel,
  Row,
  type BadgeProps,
} from '@/components/ui';
import { spacing } from '@/theme';

interface PersonCardProps {
  name: string;
  detail: string;
  avatar: ReactNode;
  badge?: BadgeProps;
  onPress(): void;
}

/** A client or a team member in a list. */
export function PersonCard({
  name,
  detail,
  avatar,
  badge,
  onPress,
}: PersonCardProps): ReactElement {
  return (
    <PressablePanel
      label={[name, detail, badge?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="md">
        {avatar}
        <Row wrap fill justify="space-between" gap="xs">
          <Column gap="none" style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            {detail ? (
              <AppText variant="caption" tone="muted">
                {detail}
              </AppText>
            ) : null}
          </Column>
          {badge && <Badge {...badge} />}
        </Row>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </PressablePanel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  text: { flexShrink: 1, marginRight: spacing.sm },
});

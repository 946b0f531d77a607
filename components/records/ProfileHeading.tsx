import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Column } from '@/components/ui';

interface ProfileHeadingProps {
  avatar: ReactNode;
  name: string;
  detail: string;
  isActive: boolean;
}

/** The top of a client's or a team member's profile. */
export function ProfileHeading({
  avatar,
  name,
  detail,
  isActive,
}: ProfileHeadingProps): ReactElement {
  return (
    <Column align="center" gap="sm">
      {avatar}
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="display" isCentered>
          {name}
        </AppText>
        <AppText variant="caption" tone="secondary" isCentered selectable>
          {detail}
        </AppText>
      </Column>
      {!isActive && <Badge label="Inactive" icon="pause-circle-outline" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
});

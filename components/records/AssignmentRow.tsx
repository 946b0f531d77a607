import { formatDateWithYear } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Assignment } from '@/api/generated';
import { Avatar, IconButton, ListRow, Row, Touchable } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useTimeZone } from '@/lib/hooks/use-app';
import { spacing } from '@/theme';
import { ClientAvatar } from './ClientAvatar';

interface AssignmentRowProps {
  assignment: Assignment;
  listedKind: 'worker' | 'client';
  onEnd(): void;
}

export function AssignmentRow({ assignment, listedKind, onEnd }: AssignmentRowProps): ReactElement {
  const { workerId, workerName, clientId, clientName, clientPhotoUrl, createdAt } = assignment;
  const subtitle = `Since ${formatDateWithYear(toLocalDate(createdAt, useTimeZone()))}`;
  const client = { preferredName: clientName, photoUrl: clientPhotoUrl };
  const { name, href, avatar } =
    listedKind === 'worker'
      ? {
          name: workerName,
          href: ROUTES.teamMember(workerId),
          avatar: <Avatar name={workerName} size="small" />,
        }
      : {
          name: clientName,
          href: ROUTES.client(clientId),
          avatar: <ClientAvatar client={client} size="small" />,
        };
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        label={`${name}, ${subtitle}`}
        onPress={() => router.push(href)}
        style={styles.person}
      >
        <ListRow title={name} subtitle={subtitle} leading={avatar} />
      </Touchable>
      <IconButton
        icon="remove-circle-outline"
        label={`End assignment with ${name}`}
        onPress={onEnd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  person: { flex: 1 },
});

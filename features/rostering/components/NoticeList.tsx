import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, IconTile, Row, RowGroup } from '@/components/ui';
import { spacing } from '@/theme';
import type { Notice } from '../notices';

export function NoticeList({ notices }: { notices: Notice[] }): ReactElement | null {
  if (notices.length === 0) return null;
  return (
    <RowGroup>
      {notices.map(({ title, detail, icon, tone }) => (
        <Row key={title} gap="md" align="flex-start" accessible style={styles.notice}>
          <IconTile name={icon} tone={tone} />
          <Column gap="none" fill>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

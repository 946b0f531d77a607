import type { ReactElement } from 'react';
import { AppText, Column, Icon, Panel, Row } from '@/components/ui';

export function MedicalAlertsPanel({ text }: { text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Panel tone="danger">
      <Row gap="md" align="flex-start">
        <Icon name="medkit" size={22} tone="danger" />
        <Column gap="xs" fill>
          <AppText role="heading" variant="bodyStrong">
            Medical alerts
          </AppText>
          <AppText tone="secondary" selectable>
            {text}
          </AppText>
        </Column>
      </Row>
    </Panel>
  );
}

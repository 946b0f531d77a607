import type { ReactElement } from 'react';
import { AppText, Column, Icon, IconTile, Row, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

interface CardHeadingProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

/** The first row of a PressablePanel that opens a record. */
export function CardHeading({ title, subtitle, icon, tone }: CardHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <IconTile name={icon} tone={tone} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {subtitle}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Row>
  );
}

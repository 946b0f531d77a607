import type { ReactElement } from 'react';
import {
  AppText,
  Avatar,
  Column,
  Icon,
  Row,
  Touchable,
  type IconName,
  type TextTone,
} from '@/components/ui';

interface CardHeaderProps {
  workerName: string;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function CardHeader({
  workerName,
  title,
  subtitle,
  onPress,
}: CardHeaderProps): ReactElement {
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={onPress}>
      <Row gap="md">
        <Avatar name={workerName} />
        <Column gap="none" fill>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </Touchable>
  );
}

export function Quotation({ text }: { text: string | null }): ReactElement | null {
  return text ? <AppText tone="secondary">“{text}”</AppText> : null;
}

interface CardNoteProps {
  icon: IconName;
  tone?: TextTone;
  /** Lines under the note, which then serves as their heading. */
  details?: string[];
  children: string;
}

export function CardNote({
  icon,
  tone = 'secondary',
  details,
  children,
}: CardNoteProps): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} tone={tone} />
      <Column gap="xs" fill>
        <AppText variant={details ? 'captionStrong' : 'caption'} tone={tone}>
          {children}
        </AppText>
        {details?.map((line, index) => (
          <AppText key={index} variant="caption" tone="secondary">
            {line}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

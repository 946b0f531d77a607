import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { AccessibilityInfo, type View } from 'react-native';
import { ScrollToViewContext } from '@/components/layout';
import { AppText, Column, Icon, Row } from '@/components/ui';

/** The props of every field bound to a form, for a value of type `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row gap="xs" align="flex-start" role="alert">
      <Icon name="alert-circle" size={16} tone="danger" />
      <AppText variant="caption" tone="danger">
        {message}
      </AppText>
    </Row>
  );
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  fill?: boolean;
  /** Takes a controller's `field.ref`, so that submitting scrolls to the first invalid field. */
  focusRef?: Ref<{ focus(): void }>;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  fill,
  focusRef,
  children,
}: FieldFrameProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(
    focusRef,
    () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }),
    [scrollToView],
  );
  return (
    <Column ref={viewRef} gap="sm" fill={fill}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

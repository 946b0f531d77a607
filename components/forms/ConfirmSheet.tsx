import { MAX_LONG_TEXT_LENGTH } from '@domain/limits';
import { validateRequiredText } from '@domain/text';
import type { ReactElement, ReactNode } from 'react';
import { AppText, type SheetProps } from '@/components/ui';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

interface CommentOptions {
  label: string;
  placeholder?: string;
  suggestions?: string[];
  /** Makes the comment required, and is shown when it is blank. */
  blankMessage?: string;
  draftKey: string;
}

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** Names the effect of confirming. */
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Adds a text field, whose trimmed value `onConfirm` receives. */
  comment?: CommentOptions;
  /** The sheet closes when this resolves, and shows the failure when it rejects. */
  onConfirm(comment: string, clientTempId: string): Promise<unknown>;
  children?: ReactNode;
}

/** Confirms an action, with an optional comment or reason. */
export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive,
  comment,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const form = useAppForm({
    draftKey: comment?.draftKey,
    defaultValues: { text: '' },
    validate: ({ text }) => ({
      text:
        comment?.blankMessage &&
        validateRequiredText(text, MAX_LONG_TEXT_LENGTH, comment.blankMessage),
    }),
    async onSubmit({ text }, clientTempId) {
      await onConfirm(text.trim(), clientTempId);
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet {...sheetProps} form={form} submitLabel={confirmLabel} isDestructive={isDestructive}>
      {message ? <AppText tone="secondary">{message}</AppText> : null}
      {children}
      {comment && (
        <TextField
          control={form.control}
          name="text"
          label={comment.label}
          placeholder={comment.placeholder}
          suggestions={comment.suggestions}
          multiline
        />
      )}
    </FormSheet>
  );
}

import type { ReactElement } from 'react';
import { FormFailureBanner } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Banner, Button, DetailRow, EmptyState, RowGroup } from '@/components/ui';
import { describeFailure } from '@/lib/format/failure';
import { IMPORT_KINDS, type ImportKind } from '../import-kinds';
import type { ImportState } from '../use-import';
import { TemplateRow } from './TemplateRow';

function PreviewFailure({
  state: { failure, fileName, upload },
}: {
  state: ImportState;
}): ReactElement {
  if (failure?.kind !== 'refused')
    return <FormFailureBanner form={{ failure, submit: () => upload({ dryRun: true }) }} />;
  const message = failure.fieldErrors?.file ?? describeFailure(failure);
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={`We can't use ${fileName}`}
      message={message}
    />
  );
}

/** The import before it has a preview: what the file needs, and the button that picks it. */
export function ImportGuide({
  kind,
  state,
}: {
  kind: ImportKind;
  state: ImportState;
}): ReactElement {
  const { title, icon, requiredColumns, optionalColumns, matching } = IMPORT_KINDS[kind];
  return (
    <Screen
      title={title}
      toolbar={<PreviewFailure state={state} />}
      footer={
        <Button
          icon="document-attach-outline"
          label={state.isUploading ? 'Checking your file' : 'Choose a file'}
          isBusy={state.isUploading}
          onPress={state.chooseFile}
        />
      }
    >
      <EmptyState
        isCompact
        icon={icon}
        title="Start from your spreadsheet"
        message="Choose a CSV or Excel file. You'll see a preview before anything is saved."
      />
      <RowGroup>
        <DetailRow icon="checkmark-circle-outline" label="Columns it needs">
          {requiredColumns}
        </DetailRow>
        <DetailRow icon="add-circle-outline" label="Columns it can have">
          {optionalColumns}
        </DetailRow>
        <DetailRow icon="copy-outline" label="Safe to import twice">
          {matching}
        </DetailRow>
      </RowGroup>
      <RowGroup>
        <TemplateRow kind={kind} />
      </RowGroup>
    </Screen>
  );
}

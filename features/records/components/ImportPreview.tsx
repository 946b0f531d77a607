import { formatCount } from '@domain/text';
import { useMemo, useState, type ReactElement } from 'react';
import type { ImportResult } from '@/api/generated';
import { FormFailureBanner } from '@/components/forms';
import { ListScreen } from '@/components/layout';
import {
  AppText,
  Banner,
  Button,
  ListRow,
  RowGroup,
  Segments,
  SwitchRow,
  type Option,
} from '@/components/ui';
import { IMPORT_KINDS, type ImportKind } from '../import-kinds';
import { getInitialTab, groupPreviewRows, type PreviewTab } from '../preview-rows';
import type { ImportState } from '../use-import';

function ProblemsBanner({
  result: { problemCount, problems },
}: {
  result: ImportResult;
}): ReactElement {
  const listedNote =
    problemCount > problems.length
      ? ` The first ${problems.length.toLocaleString('en-AU')} are listed.`
      : '';
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={`${formatCount(problemCount, 'problem')} to fix`}
      message={`Nothing is imported until every row is right. Fix your file, then choose it again.${listedNote}`}
    />
  );
}

interface ImportPreviewProps {
  kind: ImportKind;
  state: ImportState;
  result: ImportResult;
}

export function ImportPreview({ kind, state, result }: ImportPreviewProps): ReactElement {
  const { title, icon, nouns } = IMPORT_KINDS[kind];
  const rowsByTab = useMemo(() => groupPreviewRows(result), [result]);
  const hasProblems = result.problemCount > 0;
  const canImport = !hasProblems && result.newRows.length > 0;
  const [tab, setTab] = useState<PreviewTab>(getInitialTab(result));
  const [sendInvitations, setSendInvitations] = useState(false);

  const tabs: Option<PreviewTab>[] = [
    { value: 'new', label: 'To add', count: rowsByTab.new.length },
    { value: 'skipped', label: 'Already there', count: rowsByTab.skipped.length },
  ];
  if (hasProblems)
    tabs.unshift({ value: 'problems', label: 'Problems', count: result.problemCount });

  function saveImport(): Promise<void> {
    return state.upload({ dryRun: false, sendInvitations });
  }

  return (
    <ListScreen
      title={title}
      query={{
        items: rowsByTab[tab],
        failure: undefined,
        fetchedAtMs: undefined,
        refetch: async () => {},
      }}
      toolbar={<FormFailureBanner form={{ failure: state.failure, submit: saveImport }} />}
      listProps={{ refreshControl: undefined }}
      listHeader={
        <>
          <RowGroup>
            <ListRow
              icon="document-text-outline"
              title={state.fileName ?? ''}
              subtitle={canImport ? 'Nothing is saved yet' : undefined}
              trailing={
                canImport && (
                  <Button
                    variant="text"
                    label="Change"
                    disabled={state.isUploading}
                    onPress={state.chooseFile}
                  />
                )
              }
            />
            {canImport && kind === 'users' && (
              <SwitchRow
                label="Email an invitation"
                description="Tells each new person how to sign in"
                value={sendInvitations}
                onChange={setSendInvitations}
              />
            )}
          </RowGroup>
          {hasProblems && <ProblemsBanner result={result} />}
          {!hasProblems && !canImport && (
            <Banner
              tone="success"
              icon="checkmark-circle-outline"
              title="Nothing to import"
              message="Everyone in this file is already in Alongside. Their details haven't been changed."
            />
          )}
          {result.ignoredColumns.length > 0 && (
            <AppText variant="caption" tone="secondary">
              Columns that won&apos;t be imported: {result.ignoredColumns.join(', ')}
            </AppText>
          )}
          <Segments label="Rows" options={tabs} value={tab} onChange={setTab} />
        </>
      }
      renderItem={(row) => (
        <RowGroup>
          <ListRow icon={row.icon} tone={row.tone} title={row.title} subtitle={row.subtitle} />
        </RowGroup>
      )}
      empty={{
        icon,
        isCompact: true,
        ...(tab === 'new'
          ? { title: 'Nobody to add', message: 'No row in this file is both new and complete.' }
          : { title: 'No matches', message: 'Nobody in this file is in Alongside yet.' }),
      }}
      footer={
        canImport ? (
          <Button
            label={`Import ${formatCount(result.newRows.length, ...nouns)}`}
            isBusy={state.isUploading}
            onPress={saveImport}
          />
        ) : (
          <Button
            icon="document-attach-outline"
            label={hasProblems ? 'Choose the fixed file' : 'Choose another file'}
            onPress={state.chooseFile}
          />
        )
      }
    />
  );
}

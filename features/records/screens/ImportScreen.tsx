import { formatCount } from '@domain/text';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { goBack, Screen } from '@/components/layout';
import { Button, EmptyState } from '@/components/ui';
import { ImportGuide } from '../components/ImportGuide';
import { ImportPreview } from '../components/ImportPreview';
import { IMPORT_KINDS } from '../import-kinds';
import { useImport } from '../use-import';

export function ImportScreen(): ReactElement {
  const kind = useLocalSearchParams().kind === 'users' ? 'users' : 'clients';
  const state = useImport(kind);
  const { result } = state;
  if (!result) return <ImportGuide kind={kind} state={state} />;
  if (!result.isSaved) return <ImportPreview kind={kind} state={state} result={result} />;

  const { title, nouns, listLink } = IMPORT_KINDS[kind];
  const skippedCount = result.existingRows.length + result.repeatedRows.length;
  return (
    <Screen title={title} footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon="checkmark-done-outline"
        title={`${formatCount(result.newRows.length, ...nouns)} added`}
        message={
          skippedCount > 0
            ? `${formatCount(skippedCount, 'row was', 'rows were')} already there.`
            : 'Every row in your file was imported.'
        }
        action={{ label: listLink.label, onPress: () => router.dismissTo(listLink.href) }}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui';
import { useAction } from '@/lib/hooks/use-action';
import { useShareDownload } from '@/lib/hooks/use-share-download';
import { useColors } from '@/theme';
import type { ImportKind } from '../import-kinds';

const TEMPLATE_TITLES = { clients: 'Client template', users: 'Worker template' };

export function TemplateRow({ kind }: { kind: ImportKind }): ReactElement {
  const colors = useColors();
  const download = useAction(useShareDownload());
  return (
    <ListRow
      icon="download-outline"
      tone="neutral"
      title={TEMPLATE_TITLES[kind]}
      subtitle="An empty sheet to fill in"
      trailing={
        download.isRunning && (
          <ActivityIndicator aria-label="Downloading" color={colors.textMuted} />
        )
      }
      onPress={() => download.run({ url: `/imports/${kind}/template` })}
    />
  );
}

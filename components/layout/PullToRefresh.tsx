import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/theme';

/** Spins only for a pull, not for a background refetch. A ScrollView passes it further props. */
export function PullToRefresh({
  refetch,
  ...controlProps
}: Omit<RefreshControlProps, 'refreshing'> & { refetch(): Promise<unknown> }): ReactElement {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textMuted}
      colors={[colors.accentFill]}
    />
  );
}

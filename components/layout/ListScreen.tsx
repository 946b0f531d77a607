import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, EmptyState, type EmptyStateProps } from '@/components/ui';
import type { ListQuery } from '@/lib/hooks/use-paged-query';
import { spacing, useColors } from '@/theme';
import { PullToRefresh } from './PullToRefresh';
import { QueryBanner } from './QueryBanner';
import { QueryPlaceholder } from './QueryPlaceholder';
import { contentStyles, ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ListScreenProps<Item> extends Omit<ScreenFrameProps, 'children'> {
  query: ListQuery<Item>;
  /** Returns a memoized row. Rows are recycled, so a row keeps no state of its own. */
  renderItem(item: Item): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list, above its rows. */
  listHeader?: ReactNode;
  skeletonHeights?: number[];
  listProps?: Partial<FlashListProps<Item>>;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A virtualised list with every state: loading, empty, error, offline and loading more. */
export function ListScreen<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  listHeader,
  skeletonHeights,
  listProps,
  listRef,
  toolbar,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame
      {...frameProps}
      toolbar={
        <>
          {query.failure && <QueryBanner query={query} />}
          {toolbar}
        </>
      }
    >
      <FlashList
        ref={listRef}
        data={query.items ?? []}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <View style={[contentStyles.column, styles.row]}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={
          listHeader ? (
            <Column style={[contentStyles.column, styles.row]}>{listHeader}</Column>
          ) : null
        }
        ListEmptyComponent={
          <View style={contentStyles.column}>
            {query.items ? (
              <EmptyState {...empty} />
            ) : (
              <QueryPlaceholder query={query} skeletonHeights={skeletonHeights} />
            )}
          </View>
        }
        ListFooterComponent={
          query.isLoadingMore ? (
            <ActivityIndicator aria-label="Loading more" color={colors.textMuted} />
          ) : null
        }
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        onViewableItemsChanged={({ viewableItems }) =>
          query.onVisibleRowsChange?.(viewableItems.map(({ key }) => key))
        }
        // By default a row added at the top would appear above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh refetch={query.refetch} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingBottom: spacing.md + (frameProps.footer ? 0 : insets.bottom),
        }}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});

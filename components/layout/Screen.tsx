import { createContext, useCallback, useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import { spacing, type Spacing } from '@/theme';
import { PullToRefresh } from './PullToRefresh';
import { QueryBanner } from './QueryBanner';
import { QueryPlaceholder } from './QueryPlaceholder';
import { contentStyles, ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

// Room under a focused field for its error and the padding of the footer above the keyboard.
const KEYBOARD_CLEARANCE = 68;

/** Scrolls the enclosing Screen to a view. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

export interface ScreenProps extends ScreenFrameProps {
  /** Adds the offline or retry banner, and pull to refresh. */
  query?: QueryStatus;
  gap?: Spacing;
}

export function Screen({
  query,
  gap = 'md',
  toolbar,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.lg) }),
    );
  }, []);

  return (
    <ScreenFrame
      {...frameProps}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      toolbar={
        <>
          {query?.failure && <QueryBanner query={query} />}
          {toolbar}
        </>
      }
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={query && <PullToRefresh refetch={query.refetch} />}
      >
        <Column
          ref={contentRef}
          gap={gap}
          style={[
            contentStyles.column,
            { paddingBottom: spacing.xl + (frameProps.footer ? 0 : insets.bottom) },
          ]}
        >
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </Column>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

interface PlaceholderScreenProps {
  title: string;
  query: QueryStatus;
  skeletonHeights?: number[];
}

/** What a screen returns while `query` has no data. */
export function PlaceholderScreen({
  title,
  query,
  skeletonHeights,
}: PlaceholderScreenProps): ReactElement {
  return (
    <Screen title={title} query={query}>
      <QueryPlaceholder query={query} skeletonHeights={skeletonHeights} />
    </Screen>
  );
}

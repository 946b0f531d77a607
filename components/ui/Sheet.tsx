import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { FrostedFill } from './FrostedFill';
import { SheetScrollView } from './SheetScrollView';
import { Column, Row } from './Stacks';
import { useAndroidBack } from './use-android-back';

/** True inside a Sheet, where a text input must report its focus to the sheet. */
export const IsInSheetContext = createContext(false);

// VoiceOver ignores only the siblings of a modal view, and this one is a sibling of the screens.
function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const backgroundColor = useColors().backdrop;
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[style, { backgroundColor }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[style, styles.background, { borderColor: colors.border }]}>
      <FrostedFill color={colors.surface} />
    </View>
  );
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().controlBorder }]} />;
}

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called when the user dismisses the sheet. The parent then stops rendering it. */
  onClose(): void;
  /** Takes most of the screen whatever the content's height, for a list that search filters. */
  isTall?: boolean;
  /** Leaves vertical drags to the content, for a picker wheel. The handle still moves the sheet. */
  hasDraggableContent?: boolean;
  children: ReactNode;
}

const TALL_SNAP_POINTS = ['90%'];

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isTall,
  hasDraggableContent,
  children,
}: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isRenderedRef = useRef(false);
  const headingRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    const modal = modalRef.current;
    isRenderedRef.current = true;
    // The sheet avoids the keyboard only for its own inputs.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isRenderedRef.current = false;
      // An unmount alone strands a sheet that has not yet animated, or whose keyboard is closing.
      modal?.dismiss();
    };
  }, []);

  // A sheet is drawn above every screen, including one that a notification or a link opens.
  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  useAndroidBack(onClose);

  // TalkBack has no modal views, so its focus would stay on the screen behind.
  function focusHeading(snapIndex: number): void {
    if (Platform.OS === 'android' && snapIndex === 0 && headingRef.current)
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
  }

  // The library also reports the closing animation that follows an unmount.
  function handleDismiss(): void {
    if (isRenderedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      onChange={focusHeading}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enableContentPanningGesture={!hasDraggableContent}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <SheetScrollView>
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Row align="flex-start">
            <Column
              ref={headingRef}
              accessible={Platform.OS === 'android'}
              gap="xs"
              fill
              style={styles.heading}
            >
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  handle: { alignSelf: 'center', width: 40, height: 4, marginTop: 10, borderRadius: radius.pill },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  heading: { paddingTop: 10 },
  closeButton: { marginRight: -spacing.sm },
});

import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, radius, spacing, useColors } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { FrostedFill } from './FrostedFill';
import { Column, Row } from './Stacks';

/** True inside a Sheet, where a text input must report its focus to the sheet. */
export const IsInSheetContext = createContext(false);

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
  children: ReactNode;
}

const TALL_SNAP_POINTS = ['90%'];

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, subtitle, onClose, isTall, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isRenderedRef = useRef(false);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    isRenderedRef.current = true;
    modalRef.current?.present();
    return () => {
      isRenderedRef.current = false;
    };
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library also reports the closing animation that follows an unmount.
  function handleDismiss(): void {
    if (isRenderedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Row align="flex-start">
            <Column gap="none" fill style={styles.heading}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} style={styles.closeButton} />
          </Row>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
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

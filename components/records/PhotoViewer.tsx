import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { EmptyState, FullScreenModal, IconButton } from '@/components/ui';

const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  source: ImageSource;
  label: string;
  /** Called with 1 for a swipe to the next photo and -1 for the previous, while not zoomed. */
  onSwipe(step: number): void;
}

function ZoomablePhoto({ source, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange)));
    if (scale.get() === 1) offset.set({ x: 0, y: 0 });
  });
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    if (scale.get() > 1) offset.set({ x: offset.get().x + changeX, y: offset.get().y + changeY });
  });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });

  if (hasFailed) {
    return (
      <EmptyState
        icon="image-outline"
        title="This photo didn't load"
        message="Check your connection and try again."
        action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, swipe)}>
      <Animated.View style={[styles.photo, animatedStyle]}>
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          cachePolicy="memory"
          contentFit="contain"
          allowDownscaling={false}
          onError={() => setHasFailed(true)}
          style={styles.photo}
        />
      </Animated.View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  sources: ImageSource[];
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({ sources, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // `sources` can shrink while the viewer is open, between a photo's upload and the refetch.
  const index = Math.min(selectedIndex, sources.length - 1);
  const source = sources[index];
  const title = `Photo ${index + 1} of ${sources.length}`;

  function moveIndex(step: number): void {
    if (sources[index + step]) setSelectedIndex(index + step);
  }

  return (
    <FullScreenModal
      title={title}
      onClose={onClose}
      controls={
        sources.length > 1 && (
          <>
            <IconButton
              variant="surface"
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              variant="surface"
              icon="chevron-forward"
              label="Next photo"
              disabled={index === sources.length - 1}
              onPress={() => moveIndex(1)}
            />
          </>
        )
      }
    >
      {source && <ZoomablePhoto key={index} source={source} label={title} onSwipe={moveIndex} />}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});

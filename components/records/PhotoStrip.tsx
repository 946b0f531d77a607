import { Image, type ImageSource } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Touchable } from '@/components/ui';
import { useAppRuntime } from '@/lib/hooks/use-app';
import { radius, spacing, useColors } from '@/theme';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  /** Photos on the server. */
  photoUrls: string[];
  /** Photos that are still on the phone, shown after `photoUrls`. */
  photoFileNames?: string[];
  /** Adds a remove button to each thumbnail. */
  onRemove?(index: number): void;
}

/** Thumbnails that open a full-screen viewer. Draws nothing when there are no photos. */
export function PhotoStrip({
  photoUrls,
  photoFileNames,
  onRemove,
}: PhotoStripProps): ReactElement | null {
  const { httpClient, services } = useAppRuntime();
  const colors = useColors();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const sources = useMemo<ImageSource[]>(
    () => [
      ...photoUrls.map((url) => httpClient.getAuthorizedSource(url)),
      ...(photoFileNames ?? []).map((name) => ({ uri: services.photoFiles.getPhotoUri(name) })),
    ],
    [photoUrls, photoFileNames, httpClient, services],
  );
  if (sources.length === 0) return null;

  const surface = { backgroundColor: colors.raisedSurface, borderColor: colors.border };
  return (
    <Row wrap>
      {sources.map((source, index) => (
        <View key={index}>
          <Touchable
            label={`View photo ${index + 1} of ${sources.length}`}
            onPress={() => setOpenIndex(index)}
            style={[styles.thumbnail, onRemove && styles.largeThumbnail, surface]}
          >
            <Icon name="image-outline" size={24} tone="muted" />
            <Image
              accessibilityLabel=""
              source={source}
              recyclingKey={source.uri}
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
          {onRemove && (
            <Touchable
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(index)}
              style={styles.removeButton}
            >
              <View style={[styles.removeCircle, surface]}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          sources={sources}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 74,
    height: 74,
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    overflow: 'hidden',
  },
  largeThumbnail: { width: 112, height: 112 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: spacing.xs,
  },
  removeCircle: { padding: spacing.xs, borderRadius: radius.pill, borderWidth: 1 },
});

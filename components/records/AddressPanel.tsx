import { toCoordinates } from '@domain/distance';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShiftClient } from '@/api/generated';
import { AppText, Icon, Panel, Row } from '@/components/ui';
import { useCurrentUser, useDeviceServices } from '@/lib/hooks/use-app';
import { spacing } from '@/theme';

/** The address, under a map pin when the client has coordinates and the build has a map. */
export function AddressPanel({
  client,
}: {
  client: Pick<ShiftClient, 'address' | 'lat' | 'lng'>;
}): ReactElement | null {
  const { MapPin } = useDeviceServices();
  const { clockRadiusM } = useCurrentUser().organization;
  const coordinates = toCoordinates(client);
  if (!client.address) return null;
  return (
    <Panel isFlush>
      {MapPin && coordinates && (
        <View aria-hidden style={styles.map}>
          <MapPin {...coordinates} radiusM={clockRadiusM} />
        </View>
      )}
      <Row gap="md" style={styles.address}>
        <Icon name="location-outline" size={18} tone="accent" />
        <AppText selectable>{client.address}</AppText>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Android's map view ignores pointerEvents, so its parent refuses the touches.
  map: { height: 104, pointerEvents: 'none' },
  address: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

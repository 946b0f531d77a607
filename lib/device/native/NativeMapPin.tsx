import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useActiveColorScheme, useColors } from '@/theme';
import type { MapPinProps } from '../device-services';

/** react-native-maps crashes when it is mounted without a Google Maps key. */
export const isMapAvailable = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;

const REGION_SPAN_DEGREES = 0.008;

export function NativeMapPin({ lat, lng, radiusM }: MapPinProps): ReactElement {
  const { accentFill } = useColors();
  const colorScheme = useActiveColorScheme();
  const center = { latitude: lat, longitude: lng };
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      liteMode
      toolbarEnabled={false}
      userInterfaceStyle={colorScheme}
      region={{
        ...center,
        latitudeDelta: REGION_SPAN_DEGREES,
        longitudeDelta: REGION_SPAN_DEGREES,
      }}
      style={styles.map}
    >
      <Circle center={center} radius={radiusM} strokeWidth={0} fillColor={`${accentFill}33`} />
      <Marker coordinate={center} pinColor={accentFill} />
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});

import { getBoundingBox } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { PALETTES } from '../../constants/colors';
import type { MapViewProps } from './types';

const PIN_VIEW_RADIUS_KM = 0.2;
const VIEW_MARGIN_RATIO = 1.3;
const CIRCLE_FILL_ALPHA = '40';

/** The map itself never pans or zooms, so a drag on it scrolls the screen. */
export function DeviceMapView({ center, radiusKm, hasPin, scheme, onPress }: MapViewProps): ReactElement {
  const palette = PALETTES[scheme];
  const coordinate = { latitude: center.lat, longitude: center.lng };
  const box = getBoundingBox(center, (radiusKm ?? PIN_VIEW_RADIUS_KM) * VIEW_MARGIN_RATIO);
  return (
    <MapView
      region={{
        ...coordinate,
        latitudeDelta: box.max_lat - box.min_lat,
        longitudeDelta: box.max_lng - box.min_lng,
      }}
      userInterfaceStyle={scheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent }) =>
        onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude })
      }
      style={StyleSheet.absoluteFill}
    >
      {radiusKm !== undefined && (
        <Circle
          center={coordinate}
          radius={radiusKm * 1000}
          strokeWidth={2}
          strokeColor={palette.text}
          fillColor={palette.brand + CIRCLE_FILL_ALPHA}
        />
      )}
      {hasPin && <Marker coordinate={coordinate} pinColor={palette.brand} />}
    </MapView>
  );
}

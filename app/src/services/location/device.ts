import Constants from 'expo-constants';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

import { DeviceMapView } from './DeviceMapView';
import type { LocationServices } from './types';

export function createDeviceLocation(): LocationServices {
  // Google Maps crashes the app when the Android build has no API key.
  const hasMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return {
    async requestPermission() {
      const { granted, canAskAgain } = await requestForegroundPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'denied' : 'blocked';
    },
    async getPosition() {
      // Balanced accuracy uses Wi-Fi and cell towers, so it answers indoors.
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
      return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
    },
    MapView: hasMap ? DeviceMapView : null,
  };
}

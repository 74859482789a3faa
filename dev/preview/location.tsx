import type { LocationServices, Position } from '../../app/src/services/location/types';

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy }),
      reject,
    ),
  );
}

export function createPreviewLocation(): LocationServices {
  return {
    async requestPermission() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      if (state !== 'prompt') return state;
      // A browser asks for the permission only while it reads a position.
      return getPosition().then(
        () => 'granted',
        (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      );
    },
    getPosition,
    MapView: null,
  };
}

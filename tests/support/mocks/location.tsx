/** In 마포구 망원1동. */
const DEFAULT_POSITION = { lat: 37.5543, lng: 126.9051 };

const mockGps = {};

beforeEach(() => {
  Object.assign(mockGps, { permission: 'granted', position: DEFAULT_POSITION });
});

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => ({
    granted: mockGps.permission === 'granted',
    canAskAgain: mockGps.permission !== 'blocked',
  }),
  async getCurrentPositionAsync() {
    const position = await mockGps.position;
    if (!position) throw new Error('Location services are disabled');
    return { coords: { latitude: position.lat, longitude: position.lng, accuracy: 20 } };
  },
}));

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="native-map" {...props} />,
    Circle: (props) => <View testID="native-map-circle" {...props} />,
    Marker: (props) => <View testID="native-map-marker" {...props} />,
  };
});

/** `permission` is `granted`, `denied` or `blocked`. */
export function setLocationPermission(permission) {
  mockGps.permission = permission;
}

/** `position` is `{ lat, lng }`, a promise of one for a slow reading, or null for location switched off. */
export function setGpsPosition(position) {
  mockGps.position = position;
}

const path = require('node:path');

const APP_ID = 'kr.bulbit.app';
const BACKGROUND_COLOR = '#0A0A0A';

/** The dev entries share this configuration from other directories, so paths are made relative to each. */
module.exports = ({ projectRoot }) => {
  const getPath = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  const { ios: permissionTexts } = require('./assets/permissions/ko.json');
  const mapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

  return {
    name: 'Bulbit',
    slug: 'bulbit',
    scheme: 'bulbit',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getPath('assets/images/icon.png'),
    locales: { ko: getPath('assets/permissions/ko.json'), en: getPath('assets/permissions/en.json') },
    ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      // A backup would copy the sign-in token and the drafts to other devices.
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: getPath('assets/images/adaptive-icon.png'),
        monochromeImage: getPath('assets/images/monochrome-icon.png'),
        backgroundColor: BACKGROUND_COLOR,
      },
      // The app draws over no other app, has no scheduled notification to restore after a boot, and gets photos
      // from the system's picker. WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.RECEIVE_BOOT_COMPLETED',
      ],
    },
    extra: { hasAndroidMapsKey: Boolean(mapsKey) },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: getPath('assets/images/splash-icon.png'),
          imageWidth: 200,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      ['expo-localization', { supportedLocales: ['ko', 'en'] }],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: getPath('assets/images/notification-icon.png'), color: '#FFC933', defaultChannel: 'default' },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ],
  };
};

// File paths start at the parent directory, so that a sibling Expo project can reuse this configuration.

const BRAND_COLOR = '#DC2626';

module.exports = {
  name: 'Hoistbook',
  slug: 'hoistbook',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: '../mobile/assets/icon.png',
  ios: {
    bundleIdentifier: 'app.hoistbook',
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: 'Hoistbook saves the photos and videos that you choose to your library.',
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.hoistbook',
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries and Expo's template declare these two. WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9.
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: '../mobile/assets/adaptive-icon.png',
      monochromeImage: '../mobile/assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    // iOS 27 stops an app without a scene manifest at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Expo applies an earlier plugin's changes last.
    '../mobile/plugins/withoutPushEntitlement.js',
    [
      'expo-splash-screen',
      { image: '../mobile/assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Hoistbook uses the camera to add photos and videos of a vehicle to its order.',
        microphonePermission: 'Hoistbook uses the microphone to record the sound of a vehicle in your videos.',
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: 'Hoistbook uses the photos and videos that you choose for an order or as your shop’s logo.' },
    ],
    'expo-localization',
    ['expo-notifications', { icon: '../mobile/assets/notification-icon.png', color: BRAND_COLOR }],
    '../mobile/plugins/withAccentColor.js',
    '../mobile/plugins/withAsyncStorageSize.js',
  ],
};

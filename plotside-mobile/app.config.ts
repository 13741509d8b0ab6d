import 'tsx/cjs';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { colors } from '../plotside-core/src/design/tokens';
import { version } from './package.json';
import { permissionStrings } from './src/constants/strings/permissions';

const APPLICATION_ID = 'app.plotside.recorder';

/** Metro inlines the address into the bundle. Expo sets `NODE_ENV=production` for a release. */
function validateApiUrl({ EXPO_PUBLIC_API_URL: apiUrl = '', NODE_ENV } = process.env): void {
  const protocols = NODE_ENV === 'production' ? ['https:'] : ['https:', 'http:'];
  if (URL.canParse(apiUrl) && protocols.includes(new URL(apiUrl).protocol)) return;
  const prefixes = protocols.map((protocol) => `${protocol}//`).join(' or ');
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the API's address, starting with ${prefixes} (value: "${apiUrl}")`,
  );
}

function findOptionalFile(fileName: string): string | undefined {
  return existsSync(path.join(__dirname, fileName)) ? `./${fileName}` : undefined;
}

export default function createConfig(): ExpoConfig {
  validateApiUrl();
  const androidServicesFile = findOptionalFile('google-services.json');
  const iosServicesFile = findOptionalFile('GoogleService-Info.plist');
  const { camera, microphone, photoLibrary, speechRecognition, location, bluetooth } =
    permissionStrings;
  const captureOptions = { cameraPermission: camera, microphonePermission: microphone };
  return {
    name: 'Plotside',
    slug: 'plotside',
    scheme: 'plotside',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: colors.page,
    primaryColor: colors.brand.fill,
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APPLICATION_ID, googleServicesFile: iosServicesFile },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: androidServicesFile,
      // A restored copy would hold the organisation's entries without its approval.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: colors.brand.fill,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/adaptive-icon.png',
          imageWidth: 240,
          backgroundColor: colors.brand.fill,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      // `createNativeBluetooth` says why iOS needs the mode. The app disconnects in the background.
      ['react-native-ble-plx', { modes: ['central'], bluetoothAlwaysPermission: bluetooth }],
      ['expo-camera', captureOptions],
      ['expo-image-picker', { ...captureOptions, photosPermission: photoLibrary }],
      [
        'expo-speech-recognition',
        { microphonePermission: microphone, speechRecognitionPermission: speechRecognition },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      '@maplibre/maplibre-react-native',
      './plugins/with-map-glyphs',
      './plugins/with-manifest-attributes',
      // These two plugins fail without a Google services file.
      ...((androidServicesFile ?? iosServicesFile)
        ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
        : []),
    ],
  };
}

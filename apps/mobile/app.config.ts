import type { ExpoConfig } from 'expo/config';
import appIdentity from './appIdentity.json';
import privacyManifest from './privacyManifest.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const DEFAULT_APP_ID = 'com.moonlap.app';
const CAMERA_PERMISSION_TEXT = 'Moonlap uses the camera to photograph a meal you want to log.';
const PHOTOS_PERMISSION_TEXT = 'Moonlap uses the photo you pick to recognise a meal.';

/** Relative to android/app. npm hoists the package to the root of the repository. */
const NOTIFEE_MAVEN_REPOSITORY = '../../../../node_modules/@notifee/react-native/android/libs';

/** Permissions that the project template or a library declares and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Returns the trimmed value of the environment variable `name`, or undefined if it is blank. */
function readVariable(name: string): string | undefined {
  const environment = process.env;
  return environment[name]?.trim() || undefined;
}

function readAppVariant(): 'production' | 'development' {
  const variant = readVariable('APP_VARIANT') ?? 'production';
  if (variant === 'production' || variant === 'development') return variant;
  throw new Error(`APP_VARIANT must be "production" or "development", received "${variant}".`);
}

function readApiUrl(): string {
  const apiUrl = readVariable('EXPO_PUBLIC_API_URL');
  if (!apiUrl) {
    throw new Error(
      "A production build needs EXPO_PUBLIC_API_URL, the backend's https address. For a development build, set APP_VARIANT=development. See apps/mobile/.env.example.",
    );
  }
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${apiUrl}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}

function readPasskeyDomain(apiUrl: string | undefined): string | undefined {
  const domain = readVariable('PASSKEY_DOMAIN');
  if (!domain) return apiUrl && new URL(apiUrl).hostname;
  if (/^[a-z\d.-]+$/i.test(domain)) return domain;
  throw new Error(`PASSKEY_DOMAIN must be a domain without scheme or path, received "${domain}".`);
}

/** The plugin adds a source map upload that fails a native build without Sentry credentials. */
function buildSentryPlugins(sentryDsn: string | undefined): Plugins {
  if (!sentryDsn) return [];
  const options = {
    organization: readVariable('SENTRY_ORG'),
    project: readVariable('SENTRY_PROJECT'),
  };
  return [['@sentry/react-native/expo', options]];
}

const PLUGINS: Plugins = [
  [
    'expo-splash-screen',
    {
      image: './assets/brand/splash.png',
      imageWidth: 160,
      backgroundColor: '#4339C1',
      dark: { backgroundColor: '#211B6B' },
    },
  ],
  [
    'expo-audio',
    { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
  ],
  [
    'expo-camera',
    {
      cameraPermission: CAMERA_PERMISSION_TEXT,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: CAMERA_PERMISSION_TEXT,
      photosPermission: PHOTOS_PERMISSION_TEXT,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: false }],
  ['expo-navigation-bar', { enforceContrast: false }],
  ['expo-localization', { supportsRTL: false }],
  ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] } }],
  '@react-native-community/datetimepicker',
  '@react-native-vector-icons/ionicons',
  ['./plugins/withAsyncStorageSize.ts', { sizeInMegabytes: 200 }],
  ['./plugins/withNotificationIcon.ts', { image: './assets/brand/notification-icon.png' }],
];

export default function buildAppConfig(): ExpoConfig {
  const isProduction = readAppVariant() === 'production';
  const appId = readVariable('APP_ID') ?? DEFAULT_APP_ID;
  const apiUrl = isProduction ? readApiUrl() : undefined;
  const sentryDsn = isProduction ? readVariable('EXPO_PUBLIC_SENTRY_DSN') : undefined;
  const passkeyDomain = readPasskeyDomain(apiUrl);

  return {
    ...appIdentity,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: '#5A4FF0',
    icon: './assets/brand/icon.png',
    ios: {
      bundleIdentifier: appId,
      associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
      config: { usesNonExemptEncryption: false },
      privacyManifests: privacyManifest,
    },
    android: {
      package: appId,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-foreground.png',
        backgroundImage: './assets/brand/adaptive-background.png',
        monochromeImage: './assets/brand/adaptive-monochrome.png',
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ...PLUGINS,
      ['expo-dev-client', { addGeneratedScheme: !isProduction }],
      ...buildSentryPlugins(sentryDsn),
    ],
    extra: { apiUrl, sentryDsn },
  };
}

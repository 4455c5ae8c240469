import { DEFAULT_RATE_LIMITS, type AppConfig, type PasskeyConfig } from './appConfig.js';
import type { ServerEnvironment } from './environment.js';

/** Android names an app's origin by the SHA-256 hash of its signing certificate. */
function buildAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

function buildPasskeyConfig(environment: ServerEnvironment): PasskeyConfig | null {
  const {
    PASSKEY_DOMAIN: domain,
    ANDROID_PACKAGE_NAME: packageName,
    ANDROID_CERTIFICATE_FINGERPRINTS: certificateFingerprints,
  } = environment;
  if (!domain) {
    return null;
  }
  const iosOrigin = `https://${domain}`;
  return {
    rpId: domain,
    origins: [iosOrigin, ...certificateFingerprints.map(buildAndroidOrigin)],
    iosAppIds: environment.IOS_APP_IDS,
    androidApp: packageName ? { packageName, certificateFingerprints } : null,
  };
}

export function buildProductionConfig(environment: ServerEnvironment): AppConfig {
  return {
    hashSecret: environment.HASH_SECRET,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    operatorEmail: environment.OPERATOR_EMAIL ?? null,
    freeChallengesUntil: environment.FREE_CHALLENGES_UNTIL,
    activeThemes: environment.ACTIVE_THEMES ?? null,
    passkeys: buildPasskeyConfig(environment),
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}

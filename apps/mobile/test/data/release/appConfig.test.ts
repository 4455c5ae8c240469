import { existsSync } from 'node:fs';
import path from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import buildAppConfig from '../../../app.config';

const APP_DIRECTORY = path.join(import.meta.dirname, '../../..');
const DSN = 'https://key@sentry.example/1';
const DEFAULT_VARIABLES = {
  APP_VARIANT: undefined,
  EXPO_PUBLIC_API_URL: 'https://api.moonlap.example',
  EXPO_PUBLIC_SENTRY_DSN: undefined,
  PASSKEY_DOMAIN: undefined,
};

function buildConfigWith(variables = {}) {
  for (const [name, value] of Object.entries({ ...DEFAULT_VARIABLES, ...variables })) {
    vi.stubEnv(name, value);
  }
  return buildAppConfig();
}

function findPlugin(config, name) {
  return config.plugins.find((plugin) => plugin[0] === name);
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('the API address', () => {
  it.each([undefined, '', ' '])('is required for a production build, given %j', (apiUrl) => {
    expect(() => buildConfigWith({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'A production build needs EXPO_PUBLIC_API_URL',
    );
  });

  it.each(['http://api.moonlap.example', 'api.moonlap.example'])('cannot be %s', (apiUrl) => {
    expect(() => buildConfigWith({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow('must be an https URL');
  });

  it('reaches the app without spaces or a trailing slash', () => {
    const config = buildConfigWith({ EXPO_PUBLIC_API_URL: ' https://moonlap.example/api/ ' });

    expect(config.extra.apiUrl).toBe('https://moonlap.example/api');
  });

  it('is not needed for a development build', () => {
    const config = buildConfigWith({ APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: undefined });

    expect(config.extra.apiUrl).toBeUndefined();
  });
});

describe('the passkey domain', () => {
  it("defaults to the API's host", () => {
    expect(buildConfigWith().ios.associatedDomains).toEqual(['webcredentials:api.moonlap.example']);
  });

  it('can be set', () => {
    const config = buildConfigWith({ PASSKEY_DOMAIN: 'moonlap.example' });

    expect(config.ios.associatedDomains).toEqual(['webcredentials:moonlap.example']);
  });

  it('cannot be a URL', () => {
    expect(() => buildConfigWith({ PASSKEY_DOMAIN: 'https://moonlap.example' })).toThrow(
      'PASSKEY_DOMAIN must be a domain',
    );
  });
});

describe('Sentry', () => {
  it('is left out without a DSN', () => {
    expect(findPlugin(buildConfigWith(), '@sentry/react-native/expo')).toBeUndefined();
  });

  it('is configured with a DSN', () => {
    const config = buildConfigWith({ EXPO_PUBLIC_SENTRY_DSN: DSN });

    expect(config.extra.sentryDsn).toBe(DSN);
    expect(findPlugin(config, '@sentry/react-native/expo')).toBeDefined();
  });
});

it('refuses an unknown variant', () => {
  expect(() => buildConfigWith({ APP_VARIANT: 'dev' })).toThrow('APP_VARIANT must be');
});

it("points Gradle at the directory that holds Notifee's library", () => {
  const [, options] = findPlugin(buildConfigWith(), 'expo-build-properties');
  const repository = path.join(APP_DIRECTORY, 'android/app', options.android.extraMavenRepos[0]);

  expect(existsSync(path.join(repository, 'app/notifee/core'))).toBe(true);
});

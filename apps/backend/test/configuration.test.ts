import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { parseEnvironment, serverEnvironmentSchema } from '../src/config/environment.js';
import { buildConfigFromVariables, REQUIRED_VARIABLES } from './support/productionEnvironment.js';
import { setUpTestServer } from './support/testServer.js';

describe('the environment', () => {
  const exampleVariables = parseEnv(
    readFileSync(new URL('../.env.example', import.meta.url), 'utf8'),
  );

  it.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
    expect(() => buildConfigFromVariables({ [name]: ' ' })).toThrow(`${name}: is required`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/moonlap'],
    ['SMTP_URL', 'smtp.example.com'],
    ['HASH_SECRET', 'too-short'],
    ['PORT', 'eighty'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['FREE_CHALLENGES_UNTIL', '2026-02-30'],
    ['ACTIVE_THEMES', 'winter,summer'],
    ['PASSKEY_DOMAIN', 'https://moonlap.test'],
    ['ANDROID_PACKAGE_NAME', 'com.moonlap.app'],
  ])('names %s when it is %j, without repeating the value', (name, value) => {
    const buildConfig = () => buildConfigFromVariables({ [name]: value });

    expect(buildConfig).toThrow(`${name}: `);
    expect(buildConfig).not.toThrow(value);
  });

  it('has every variable in .env.example', () => {
    expect(Object.keys(exampleVariables).sort()).toEqual(
      Object.keys(serverEnvironmentSchema.shape).sort(),
    );
  });

  it('has the defaults in .env.example', () => {
    const exampleValues = parseEnvironment(serverEnvironmentSchema, {
      ...exampleVariables,
      ...REQUIRED_VARIABLES,
    });

    expect(exampleValues).toEqual(parseEnvironment(serverEnvironmentSchema, REQUIRED_VARIABLES));
  });
});

describe('GET /config', () => {
  const server = setUpTestServer({ config: buildConfigFromVariables() });

  it.each([
    ['2027-09-30', []],
    ['2027-10-01', ['halloween']],
    ['2027-11-07', ['halloween']],
    ['2027-11-08', []],
    ['2027-11-30', []],
    ['2027-12-01', ['winter']],
    ['2028-02-29', ['winter']],
    ['2028-03-01', []],
  ])('on %s lists the themes %j', async (date, activeThemes) => {
    server.clock.setNow(date);

    const response = await server.api.get('/config');

    expect(response.body).toEqual({ freeChallengesUntil: '2026-12-01', activeThemes });
  });

  it.each([
    [{ ACTIVE_THEMES: 'none' }, { activeThemes: [] }],
    [{ ACTIVE_THEMES: 'halloween, winter' }, { activeThemes: ['halloween', 'winter'] }],
    [{ FREE_CHALLENGES_UNTIL: '2027-06-30' }, { freeChallengesUntil: '2027-06-30' }],
  ])("follows the operator's %j", async (variables, expectedFields) => {
    await server.restartApp({ config: buildConfigFromVariables(variables) });

    expect((await server.api.get('/config')).body).toMatchObject(expectedFields);
  });
});

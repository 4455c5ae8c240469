import { parseEnvironment, serverEnvironmentSchema } from '../../src/config/environment.js';
import { buildProductionConfig } from '../../src/config/productionConfig.js';

export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://moonlap@localhost/moonlap',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Moonlap <hello@moonlap.test>',
  HASH_SECRET: 'a-test-secret-of-at-least-32-characters',
};

export function buildConfigFromVariables(variables = {}) {
  return buildProductionConfig(
    parseEnvironment(serverEnvironmentSchema, { ...REQUIRED_VARIABLES, ...variables }),
  );
}

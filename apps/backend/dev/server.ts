import { pino, stdSerializers } from 'pino';
import { z } from 'zod';
import { connectDatabase } from '../src/config/dataSource.js';
import { parseEnvironment, serverEnvironmentSchema } from '../src/config/environment.js';
import { describeConnectionFailure } from '../src/errors/databaseErrors.js';
import { runEntryPoint, StartupError } from '../src/errors/startupError.js';
import { createFoodScanner } from '../src/services/food/foodScanner.js';
import { buildSmtpMailer } from '../src/services/mailer.js';
import { startServer, waitForShutdownSignal } from '../src/startServer.js';
import { buildAdjustableClock } from './adjustableClock.js';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
} from './databases.js';
import { buildDevApp, type DevDependencies } from './devApp.js';
import { devConfig } from './devConfig.js';
import { fakePurchaseVerifier } from './fakePurchaseVerifier.js';
import { startLocalSmtpServer, type ReceivedMail } from './localSmtpServer.js';
import { FREE_TEST_EMAIL, PREMIUM_TEST_EMAIL, seedTestLogins } from './seed/testLogins.js';

const { DATABASE_URL, PORT, FREE_CHALLENGES_UNTIL, ACTIVE_THEMES } = serverEnvironmentSchema.shape;
const devEnvironmentSchema = z.object({
  DATABASE_URL,
  PORT,
  FREE_CHALLENGES_UNTIL,
  ACTIVE_THEMES,
  HOST: z.string().default('127.0.0.1'),
});

type DevEnvironment = z.infer<typeof devEnvironmentSchema>;

/** For test suites: a new database that is dropped at exit, and is empty without `--seed`. */
const isTemporary = process.argv.includes('--temporary');
const shouldSeed = !isTemporary || process.argv.includes('--seed');

/** Creates the database to use, and returns its URL. */
async function createDatabase(configuredUrl: string): Promise<string> {
  try {
    if (isTemporary) {
      return await createTemporaryDatabase();
    }
    await createDatabaseIfMissing(configuredUrl);
    return configuredUrl;
  } catch (error) {
    throw new StartupError(describeConnectionFailure(configuredUrl, error));
  }
}

/** Resolves when a parent that started this process with an IPC channel has exited. */
function waitForParentExit(): Promise<void> {
  return new Promise((resolve) => process.channel && process.once('disconnect', resolve));
}

async function runDevServer(
  environment: DevEnvironment,
  databaseUrl: string,
  shutdownRequest: Promise<void>,
): Promise<void> {
  const dataSource = await connectDatabase(databaseUrl);
  await dataSource.runMigrations();

  const newestMailByAddress = new Map<string, ReceivedMail>();
  const smtpServer = await startLocalSmtpServer((mail) => {
    newestMailByAddress.set(mail.to, mail);
    console.log(`Mail to ${mail.to}: ${mail.subject}`);
  });

  const foodScanner = createFoodScanner();
  const dependencies: DevDependencies = {
    clock: buildAdjustableClock(),
    config: {
      ...devConfig,
      freeChallengesUntil: environment.FREE_CHALLENGES_UNTIL,
      activeThemes: environment.ACTIVE_THEMES ?? null,
    },
    dataSource,
    foodScanner,
    // Unlike the production logger, this one prints errors in full.
    logger: pino({ level: 'warn', serializers: { error: stdSerializers.err } }),
    mailer: buildSmtpMailer(smtpServer.url, 'Moonlap <hello@moonlap.test>'),
    newestMailByAddress,
    purchaseVerifier: fakePurchaseVerifier,
  };
  if (shouldSeed) {
    await seedTestLogins(dependencies);
    console.log(`Test logins: ${FREE_TEST_EMAIL} and ${PREMIUM_TEST_EMAIL}. Codes appear below.`);
  }

  const address = { host: environment.HOST, port: environment.PORT };
  const server = await startServer(buildDevApp(dependencies), dependencies, address);
  console.log(`Moonlap API listening on http://${address.host}:${server.port}`);

  await shutdownRequest;
  await server.stop();
  await Promise.all([foodScanner.close(), smtpServer.close(), dataSource.destroy()]);
}

async function main(): Promise<void> {
  const variables = { ...process.env, DATABASE_URL: getDatabaseUrl() };
  const environment = parseEnvironment(devEnvironmentSchema, variables);
  const shutdownRequest = Promise.race([waitForShutdownSignal(), waitForParentExit()]);
  const databaseUrl = await createDatabase(environment.DATABASE_URL);
  try {
    await runDevServer(environment, databaseUrl, shutdownRequest);
  } finally {
    if (isTemporary) {
      await dropDatabase(databaseUrl);
    }
  }
  // The listener for the parent's exit would keep the process alive.
  process.exit();
}

await runEntryPoint(main);

import { buildExpressApp } from './app.js';
import { connectDatabase } from './config/dataSource.js';
import { loadEnvironment, serverEnvironmentSchema } from './config/environment.js';
import { buildLogger } from './config/logger.js';
import { buildProductionConfig } from './config/productionConfig.js';
import type { Dependencies } from './dependencies.js';
import { runEntryPoint, StartupError } from './errors/startupError.js';
import { systemClock } from './services/clock.js';
import { createFoodScanner } from './services/food/foodScanner.js';
import { buildSmtpMailer } from './services/mailer.js';
import { startServer, waitForShutdownSignal } from './startServer.js';

async function main(): Promise<void> {
  const environment = loadEnvironment(serverEnvironmentSchema);
  const dataSource = await connectDatabase(
    environment.DATABASE_URL,
    environment.DATABASE_POOL_SIZE,
  );
  const hasPendingMigrations = await dataSource.showMigrations();
  if (hasPendingMigrations) {
    throw new StartupError('The database has pending migrations. Run `npm run migrate`.');
  }

  const logger = buildLogger(environment.LOG_LEVEL);
  const foodScanner = createFoodScanner();
  const dependencies: Dependencies = {
    clock: systemClock,
    config: buildProductionConfig(environment),
    dataSource,
    foodScanner,
    logger,
    mailer: buildSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    purchaseVerifier: null,
  };
  const address = { host: environment.HOST, port: environment.PORT };
  const server = await startServer(buildExpressApp(dependencies), dependencies, address);
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: address.host, port: server.port }, 'Listening');

  await shutdownSignal;
  logger.info('Shutting down');
  await server.stop();
  await foodScanner.close();
  await dataSource.destroy();
}

await runEntryPoint(main);

import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import type { AppConfig } from './config/appConfig.js';
import type { Clock } from './services/clock.js';
import type { FoodScanner } from './services/food/foodScanner.js';
import type { Mailer } from './services/mailer.js';
import type { PurchaseVerifier } from './services/purchaseVerifier.js';

/** Everything that an entry point or a test hands to the application. */
export interface Dependencies {
  clock: Clock;
  config: AppConfig;
  dataSource: DataSource;
  foodScanner: FoodScanner;
  logger: Logger;
  mailer: Mailer;
  /** Null while no app store is connected. */
  purchaseVerifier: PurchaseVerifier | null;
}

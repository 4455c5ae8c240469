import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { buildErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { limitInMemoryByIp } from './middleware/rateLimit.js';
import { buildRequestLogger } from './middleware/requestLogger.js';
import { buildRouters } from './routes/index.js';

export const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function buildExpressApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(buildRequestLogger(logger));
  app.use(helmet());
  app.use(disableCaching);
  app.use(limitInMemoryByIp(config.rateLimits.requestsByIp));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(buildRouters(dependencies));
  app.use(rejectUnknownRoute);
  app.use(buildErrorHandler(logger));
  return app;
}

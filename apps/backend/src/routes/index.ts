import type { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { buildAccountRouter } from './account.routes.js';
import { buildAuthRouter } from './auth.routes.js';
import { buildChallengeRouter } from './challenge.routes.js';
import { buildConfigRouter } from './config.routes.js';
import { buildFeedbackRouter } from './feedback.routes.js';
import { buildFoodRouter } from './food.routes.js';
import { buildHealthRouter } from './health.routes.js';
import { buildPasskeyRouter } from './passkey.routes.js';
import { buildSyncRouter } from './sync.routes.js';
import { buildWellKnownRouter } from './wellKnown.routes.js';

/** Each router declares its full paths. Express tries them in order, so the busiest is first. */
export function buildRouters(dependencies: Dependencies): Router[] {
  return [
    buildSyncRouter(dependencies),
    buildAccountRouter(dependencies),
    buildAuthRouter(dependencies),
    buildChallengeRouter(dependencies),
    buildConfigRouter(dependencies),
    buildFeedbackRouter(dependencies),
    buildFoodRouter(dependencies),
    buildHealthRouter(dependencies),
    buildPasskeyRouter(dependencies),
    buildWellKnownRouter(dependencies),
  ];
}

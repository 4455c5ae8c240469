import { Router } from 'express';
import { scanFood } from '../controllers/food.controller.js';
import type { Dependencies } from '../dependencies.js';
import { buildAuthenticate } from '../middleware/authenticate.js';
import { readFoodUpload } from '../middleware/foodUpload.js';
import { limitByUser } from '../middleware/rateLimit.js';
import { requirePremium } from '../middleware/requirePremium.js';

/** The upload is read last, so a refused request costs no memory. */
export function buildFoodRouter(dependencies: Dependencies): Router {
  return Router().post(
    '/food/scan',
    buildAuthenticate(dependencies),
    requirePremium(dependencies),
    limitByUser(dependencies, 'foodScansByUser'),
    readFoodUpload,
    scanFood(dependencies),
  );
}

import { Router } from 'express';
import { getRemoteConfig } from '../controllers/config.controller.js';
import type { Dependencies } from '../dependencies.js';

export function buildConfigRouter(dependencies: Dependencies): Router {
  return Router().get('/config', getRemoteConfig(dependencies));
}

import { Router } from 'express';
import { getHealth } from '../controllers/health.controller.js';
import type { Dependencies } from '../dependencies.js';

export function buildHealthRouter(dependencies: Dependencies): Router {
  return Router().get('/health', getHealth(dependencies));
}

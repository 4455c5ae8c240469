import type { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { buildHealthRouter } from './health.routes.js';

/** Each router declares its full paths. */
export function buildRouters(dependencies: Dependencies): Router[] {
  return [buildHealthRouter(dependencies)];
}

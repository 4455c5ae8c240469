import { Router } from 'express';
import {
  getAndroidAssetLinks,
  getAppleAppSiteAssociation,
} from '../controllers/wellKnown.controller.js';
import type { Dependencies } from '../dependencies.js';

/** iOS and Android read these files before they let the app use the domain's passkeys. */
export function buildWellKnownRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/.well-known/apple-app-site-association', getAppleAppSiteAssociation(dependencies))
    .get('/.well-known/assetlinks.json', getAndroidAssetLinks(dependencies));
}

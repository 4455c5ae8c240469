import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { getPasskeyConfig } from '../services/passkey.service.js';

export function getAppleAppSiteAssociation({ config }: Dependencies): RequestHandler {
  return (_request, response) => {
    response.json({ webcredentials: { apps: getPasskeyConfig(config).iosAppIds } });
  };
}

export function getAndroidAssetLinks({ config }: Dependencies): RequestHandler {
  return (_request, response) => {
    const { androidApp } = getPasskeyConfig(config);
    const statement = androidApp && {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: androidApp.packageName,
        sha256_cert_fingerprints: androidApp.certificateFingerprints,
      },
    };
    response.json(statement ? [statement] : []);
  };
}

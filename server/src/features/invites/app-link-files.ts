import { getInvitePath } from '@triada/domain/invites/invite-code';
import type { Config } from '../../config';
import type { Router } from '../../http/router';

/** Serves the files with which iOS and Android verify that the app may open invite links, where configured. */
export function registerAppLinkFiles({ server }: Router, config: Config): void {
  const { APPLE_TEAM_ID, APP_STORE_BUNDLE_ID, PLAY_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS } = config;

  if (APPLE_TEAM_ID !== undefined && APP_STORE_BUNDLE_ID !== undefined) {
    const appIDs = [`${APPLE_TEAM_ID}.${APP_STORE_BUNDLE_ID}`];
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs, components: [{ '/': getInvitePath('*') }] }] },
    }));
  }

  if (PLAY_PACKAGE_NAME !== undefined && ANDROID_CERTIFICATE_FINGERPRINTS !== undefined) {
    const target = {
      namespace: 'android_app',
      package_name: PLAY_PACKAGE_NAME,
      sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS.split(','),
    };
    server.get('/.well-known/assetlinks.json', () => [
      { relation: ['delegate_permission/common.handle_all_urls'], target },
    ]);
  }
}

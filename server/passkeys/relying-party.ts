import type { FastifyInstance } from 'fastify';
import type { Deps } from '../deps';
import type { AppSettings } from '../settings';

/** Android names an app by the hash of its signing certificate. */
function androidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** The host that passkeys belong to, and where they may be used from. */
export function relyingParty(settings: AppSettings) {
  return {
    id: new URL(settings.publicUrl).hostname,
    origins: [
      settings.publicUrl,
      // iOS leaves the port out.
      `https://${new URL(settings.publicUrl).hostname}`,
      ...settings.androidCertificates.map(androidOrigin),
      ...settings.passkeyOrigins,
    ],
  };
}

/** The files by which Android and iOS learn that the app speaks for this host. */
export function associationRoutes(
  app: FastifyInstance,
  { settings }: Deps,
): void {
  app.get('/.well-known/assetlinks.json', async () =>
    settings.androidCertificates.map(fingerprint => ({
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.androidPackage,
        sha256_cert_fingerprints: [fingerprint],
      },
    })),
  );

  app.get('/.well-known/apple-app-site-association', async () => ({
    webcredentials: { apps: settings.appleAppIds },
  }));
}

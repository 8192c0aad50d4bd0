import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server.js';

const server = await startTestServer({
  IOS_APP_IDS: 'TEAM123456.app.hereabouts',
  ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:BB, CC:DD',
});

describe('association files', () => {
  it('gives iOS the app id and the four link paths', async () => {
    const response = await server.anonymous.get(
      '/.well-known/apple-app-site-association',
    );
    expect(response.body.applinks.details).toEqual([
      {
        appIDs: ['TEAM123456.app.hereabouts'],
        components: [
          { '/': '/p/*' },
          { '/': '/e/*' },
          { '/': '/l/*' },
          { '/': '/u/*' },
        ],
      },
    ]);
  });

  it('gives Android the package and its certificates', async () => {
    const response = await server.anonymous.get('/.well-known/assetlinks.json');
    expect(response.body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'app.hereabouts',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
  });
});

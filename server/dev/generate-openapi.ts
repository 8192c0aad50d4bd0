import { writeFile } from 'node:fs/promises';

import { createApplication } from '../src/application.js';
import { Clock } from '../src/common/clock.js';
import { buildOpenApiDocument } from '../src/openapi/openapi-document.js';
import { parseDevConfig } from './dev-config.js';
import { GoogleTokenIssuer } from './google-token-issuer.js';

// The application is never initialized, so it opens no connection.
const app = await createApplication({
  config: parseDevConfig({}),
  clock: new Clock(),
  googleKeySource: new GoogleTokenIssuer(),
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(buildOpenApiDocument(app), null, 2)}\n`,
);
process.exit();

import express from 'express';
import type { Connect, Plugin } from 'vite';

import { renderTile } from './baseMapTiles.mts';
import {
  listPhotoNames,
  PHOTO_DIRECTORY,
  renderVideo,
  renderVoiceNote,
} from './fakeCaptures.mts';

const MAX_CAPTURE_SEC = 600;

function parseSeconds(name: string, value: unknown): number {
  const seconds = Number(value);
  if (!(seconds >= 0 && seconds <= MAX_CAPTURE_SEC)) {
    throw new RangeError(`${name} must be from 0 to ${MAX_CAPTURE_SEC}`);
  }
  return seconds;
}

function createRoutes(apiUrl: string) {
  const routes = express();
  routes.get('/config', async (_request, response) => {
    response.json({ apiUrl, photoNames: await listPhotoNames() });
  });
  routes.get('/tiles/:zoom/:x/:y', (request, response) => {
    const { zoom, x, y } = request.params;
    response
      .type('application/vnd.mapbox-vector-tile')
      .send(renderTile(Number(zoom), Number(x), Number(y)));
  });
  routes.use('/photos', express.static(PHOTO_DIRECTORY));
  routes.get('/videos/:photoName', async ({ params, query }, response) => {
    const video = await renderVideo({
      photoName: params.photoName,
      startSec: parseSeconds('startSec', query.startSec),
      durationSec: parseSeconds('durationSec', query.durationSec),
    });
    response.type('video/mp4').send(video);
  });
  routes.get('/voice-note', async ({ query }, response) => {
    const durationSec = parseSeconds('durationSec', query.durationSec);
    response.type('audio/mp4').send(await renderVoiceNote(durationSec));
  });
  return routes;
}

/** Serves the API's address, base map tiles and fake captures under `/preview`. */
export function servePreviewRoutes(apiUrl: string): Plugin {
  function mountRoutes({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use('/preview', createRoutes(apiUrl));
  }
  return {
    name: 'preview-routes',
    configureServer: mountRoutes,
    configurePreviewServer: mountRoutes,
  };
}

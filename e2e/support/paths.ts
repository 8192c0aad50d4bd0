import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const PHOTO_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'server/dev/photos',
);

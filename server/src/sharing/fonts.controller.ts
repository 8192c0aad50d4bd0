import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';

import { Controller, Get, Header, StreamableFile } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { Access } from '../auth/access.decorator.js';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2',
);

/** Serves the typeface of the fallback pages, so that a visit reaches no third party. */
@Controller('fonts')
@Access('public')
@ApiExcludeController()
export class FontsController {
  @Get('plus-jakarta-sans.woff2')
  @Header('Cache-Control', 'public, max-age=2592000')
  getFont(): StreamableFile {
    return new StreamableFile(createReadStream(FONT_PATH), {
      type: 'font/woff2',
    });
  }
}

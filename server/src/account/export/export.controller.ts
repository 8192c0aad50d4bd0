import { Controller, Get, HttpStatus, Post, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';

import { Access } from '../../auth/access.decorator.js';
import { CurrentSession, type Session } from '../../auth/session.js';
import { ignoreClientDisconnect } from '../../common/client-disconnect.js';
import { Responds } from '../../openapi/responds.decorator.js';
import {
  type ExportLink,
  exportLinkSchema,
  type ExportQuery,
  exportQuerySchema,
} from './export.schemas.js';
import { ExportService } from './export.service.js';
import { writeZip } from './write-zip.js';

@Controller()
export class ExportController {
  constructor(private readonly exports: ExportService) {}

  @Post('me/export-links')
  @Responds(exportLinkSchema, HttpStatus.CREATED)
  createExportLink(@CurrentSession() session: Session): ExportLink {
    return this.exports.createLink(session.id);
  }

  @Get('export')
  @Access('public')
  @ApiProduces('application/zip')
  @ApiOkResponse({ description: 'JSON files and media.' })
  async downloadExport(
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    const userId = await this.exports.authorizeDownload(query);
    response.attachment('hereabouts-export.zip');
    response.setHeader('Cache-Control', 'no-store');
    await writeZip(this.exports.generateEntries(userId), response).catch(
      ignoreClientDisconnect,
    );
  }
}

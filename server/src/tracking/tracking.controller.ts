import { Controller, Get, Header, Ip, Param, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { toMarkup } from '@tezgah/domain';
import type { Response } from 'express';
import { Access } from '../auth/access.decorator.js';
import { TrackingService } from './tracking.service.js';

@Controller('track')
export class TrackingController {
  constructor(private readonly tracking: TrackingService) {}

  @Get(':token')
  @Access('public')
  @Header('Cache-Control', 'no-store')
  @Header('X-Robots-Tag', 'noindex, nofollow')
  @Header('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
  @ApiOkResponse({ content: { 'text/html': { schema: { type: 'string' } } } })
  async getTrackingPage(
    @Param('token') token: string,
    @Ip() ipAddress: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const { status, page } = await this.tracking.renderPage(token, ipAddress);
    response.status(status);
    return toMarkup(page);
  }
}

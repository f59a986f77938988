import { Body, Controller, Get, Header, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Access, CurrentMembership } from '../auth/access.decorator.js';
import type { Membership } from '../auth/user.repository.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushEnvelopeSchema,
  pushResponseSchema,
  type PullQueryDto,
  type PushEnvelopeDto,
  type PushResponseDto,
} from './sync.dto.js';

@Controller('sync')
export class SyncController {
  constructor(
    private readonly pullService: PullService,
    private readonly pushService: PushService,
  ) {}

  @Post('push')
  @Access('editRecords')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: pushResponseSchema })
  pushMutations(
    @CurrentMembership() membership: Membership,
    @Body({ schema: pushEnvelopeSchema }) body: PushEnvelopeDto,
  ): Promise<PushResponseDto> {
    return this.pushService.pushMutations(membership, body);
  }

  @Get('pull')
  @Access('viewRecords')
  @Header('Cache-Control', 'no-store')
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ standardSchema: pullResponseSchema })
  pullChanges(
    @CurrentMembership() membership: Membership,
    @Query({ schema: pullQuerySchema }) query: PullQueryDto,
  ): Promise<string> {
    return this.pullService.pullChanges(membership, query);
  }
}

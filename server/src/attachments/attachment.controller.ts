import {
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Param,
  Put,
  Req,
  type StreamableFile,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';
import { Access, CurrentMembership } from '../auth/access.decorator.js';
import type { Membership } from '../auth/user.repository.js';
import { idSchema } from '../http/fields.dto.js';
import { AttachmentService } from './attachment.service.js';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

@Controller('attachments/:id/file')
export class AttachmentController {
  constructor(private readonly attachments: AttachmentService) {}

  @Put()
  @Access('editRecords')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiOperation({
    requestBody: { required: true, content: { 'application/octet-stream': BINARY_CONTENT } },
  })
  @ApiNoContentResponse()
  uploadAttachmentFile(
    @CurrentMembership() { businessId }: Membership,
    @Param('id', { schema: idSchema }) id: string,
    @Req() request: Request,
  ): Promise<void> {
    return this.attachments.storeFile({ businessId, id }, request);
  }

  @Get()
  @Access('viewRecords')
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ content: { 'image/*': BINARY_CONTENT } })
  downloadAttachmentFile(
    @CurrentMembership() { businessId }: Membership,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<StreamableFile> {
    return this.attachments.readFile({ businessId, id });
  }
}

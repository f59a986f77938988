import { Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Access, CurrentMembership } from '../auth/access.decorator.js';
import type { Membership } from '../auth/user.repository.js';
import { parsedCommandSchema, type ParsedCommandDto, type VoiceRequestDto } from './voice.dto.js';
import { VoiceService } from './voice.service.js';
import { AcceptTextOrAudio, VoiceRequest } from './voiceRequest.decorator.js';

@Controller('voice')
export class VoiceController {
  constructor(private readonly voice: VoiceService) {}

  @Post('parse')
  @Access('viewRecords')
  @HttpCode(HttpStatus.OK)
  @AcceptTextOrAudio()
  @ApiOkResponse({ standardSchema: parsedCommandSchema })
  parseVoiceCommand(
    @CurrentMembership() membership: Membership,
    @VoiceRequest() request: VoiceRequestDto,
  ): Promise<ParsedCommandDto> {
    return this.voice.parseRequest(membership, request);
  }
}

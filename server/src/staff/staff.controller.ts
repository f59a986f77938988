import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
} from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Access, CurrentMembership } from '../auth/access.decorator.js';
import type { Membership } from '../auth/user.repository.js';
import { idSchema } from '../http/fields.dto.js';
import { InvitationService } from './invitation.service.js';
import {
  invitationRequestSchema,
  memberChangeSchema,
  staffSchema,
  type InvitationRequestDto,
  type MemberChangeDto,
  type StaffDto,
} from './staff.dto.js';
import { StaffService } from './staff.service.js';

/** The owner's side of the staff. */
@Controller('staff')
export class StaffController {
  constructor(
    private readonly invitations: InvitationService,
    private readonly staff: StaffService,
  ) {}

  @Get()
  @Access('manageStaff')
  @ApiOkResponse({ standardSchema: staffSchema })
  getStaff(@CurrentMembership() { businessId }: Membership): Promise<StaffDto> {
    return this.staff.getStaff(businessId);
  }

  @Patch('members/:id')
  @Access('manageStaff')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  changeMember(
    @CurrentMembership() { businessId }: Membership,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: memberChangeSchema }) body: MemberChangeDto,
  ): Promise<void> {
    return this.staff.changeMember(businessId, id, body);
  }

  @Post('invitations')
  @Access('manageStaff')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  sendInvitation(
    @CurrentMembership() { businessId }: Membership,
    @Body({ schema: invitationRequestSchema }) body: InvitationRequestDto,
  ): Promise<void> {
    return this.invitations.sendInvitation(businessId, body);
  }

  @Delete('invitations/:id')
  @Access('manageStaff')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  revokeInvitation(
    @CurrentMembership() { businessId }: Membership,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.invitations.revokeInvitation(businessId, id);
  }
}

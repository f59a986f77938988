import { Controller, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Access, CurrentUser } from '../auth/access.decorator.js';
import { accountSchema, type AccountDto } from '../auth/auth.dto.js';
import type { User } from '../auth/user.repository.js';
import { idSchema } from '../http/fields.dto.js';
import { InvitationService } from './invitation.service.js';
import { receivedInvitationsSchema, type ReceivedInvitationsDto } from './staff.dto.js';

/** The invitee's side of the staff. */
@Controller('invitations')
export class InvitationController {
  constructor(private readonly invitations: InvitationService) {}

  @Get()
  @Access('user')
  @ApiOkResponse({ standardSchema: receivedInvitationsSchema })
  listInvitations(@CurrentUser() user: User): Promise<ReceivedInvitationsDto> {
    return this.invitations.listInvitations(user);
  }

  @Post(':id/accept')
  @Access('user')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: accountSchema })
  acceptInvitation(
    @CurrentUser() user: User,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<AccountDto> {
    return this.invitations.acceptInvitation(user, id);
  }
}

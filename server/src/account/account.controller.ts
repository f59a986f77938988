import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiNoContentResponse } from '@nestjs/swagger';
import { z } from 'zod';
import { Access, CurrentUser } from '../auth/access.decorator.js';
import { codeSchema } from '../auth/auth.dto.js';
import type { User } from '../auth/user.repository.js';
import { AccountService } from './account.service.js';

const deletionSchema = z.object({ code: codeSchema }).meta({ id: 'AccountDeletion' });

@Controller('account')
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Post('deletion')
  @Access('user')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  deleteAccount(
    @CurrentUser() user: User,
    @Body({ schema: deletionSchema }) body: z.infer<typeof deletionSchema>,
  ): Promise<void> {
    return this.accounts.deleteAccount(user, body.code);
  }
}

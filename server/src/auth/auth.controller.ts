import { Body, Controller, Get, HttpCode, HttpStatus, Ip, Post, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Access, CurrentUser } from './access.decorator.js';
import {
  accountSchema,
  codeRequestSchema,
  codeSignInSchema,
  passwordChangeSchema,
  passwordSignInSchema,
  refreshRequestSchema,
  sessionSchema,
  type AccountDto,
  type CodeRequestDto,
  type CodeSignInDto,
  type PasswordChangeDto,
  type PasswordSignInDto,
  type RefreshRequestDto,
  type SessionDto,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';
import { SessionService, toAccount } from './session.service.js';
import type { User } from './user.repository.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionService,
  ) {}

  @Post('code/request')
  @Access('public')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  requestCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequestDto,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.auth.requestCode(body, ipAddress);
  }

  @Post('code/verify')
  @Access('public')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  signInWithCode(
    @Body({ schema: codeSignInSchema }) body: CodeSignInDto,
    @Ip() ipAddress: string,
  ): Promise<SessionDto> {
    return this.auth.signInWithCode(body, ipAddress);
  }

  @Post('password')
  @Access('public')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  signInWithPassword(
    @Body({ schema: passwordSignInSchema }) body: PasswordSignInDto,
    @Ip() ipAddress: string,
  ): Promise<SessionDto> {
    return this.auth.signInWithPassword(body, ipAddress);
  }

  @Put('password')
  @Access('user')
  @ApiOkResponse({ standardSchema: sessionSchema })
  setPassword(
    @CurrentUser() user: User,
    @Body({ schema: passwordChangeSchema }) body: PasswordChangeDto,
  ): Promise<SessionDto> {
    return this.auth.setPassword(user, body);
  }

  @Post('refresh')
  @Access('public')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: sessionSchema })
  refreshSession(
    @Body({ schema: refreshRequestSchema }) body: RefreshRequestDto,
  ): Promise<SessionDto> {
    return this.sessions.refreshSession(body.refreshToken);
  }

  @Post('sign-out')
  @Access('public')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  endSession(@Body({ schema: refreshRequestSchema }) body: RefreshRequestDto): Promise<void> {
    return this.sessions.endSession(body.refreshToken);
  }

  @Get('account')
  @Access('user')
  @ApiOkResponse({ standardSchema: accountSchema })
  getAccount(@CurrentUser() user: User): AccountDto {
    return toAccount(user);
  }
}

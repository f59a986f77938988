import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { CONFIG, type Config } from '../config/config.js';
import { MailModule } from '../mail/mail.module.js';
import { RateLimitModule } from '../rateLimit/rateLimit.module.js';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { RefreshTokenRepository } from './refreshToken.repository.js';
import { SessionService } from './session.service.js';
import { SignInCodeRepository } from './signInCode.repository.js';
import { SignInCodeService } from './signInCode.service.js';
import { UserRepository } from './user.repository.js';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [CONFIG],
      useFactory: (config: Config) => ({
        secret: createSecretKey(config.JWT_SECRET, 'utf8'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
    MailModule,
    RateLimitModule,
  ],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    AuthService,
    RefreshTokenRepository,
    SessionService,
    SignInCodeRepository,
    SignInCodeService,
    UserRepository,
  ],
  exports: [SignInCodeService, UserRepository],
})
export class AuthModule {}

import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { RateLimitModule } from '../rateLimit/rateLimit.module.js';
import { InvitationController } from './invitation.controller.js';
import { InvitationService } from './invitation.service.js';
import { StaffController } from './staff.controller.js';
import { StaffService } from './staff.service.js';

@Module({
  imports: [MailModule, RateLimitModule],
  controllers: [InvitationController, StaffController],
  providers: [InvitationService, StaffService],
})
export class StaffModule {}

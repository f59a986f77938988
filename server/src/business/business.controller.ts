import { Body, Controller, Post } from '@nestjs/common';
import { ApiCreatedResponse } from '@nestjs/swagger';
import { Access, CurrentUser } from '../auth/access.decorator.js';
import { accountSchema, type AccountDto } from '../auth/auth.dto.js';
import type { User } from '../auth/user.repository.js';
import { businessSetupSchema, type BusinessSetupDto } from './business.dto.js';
import { BusinessService } from './business.service.js';

@Controller('business')
export class BusinessController {
  constructor(private readonly businesses: BusinessService) {}

  @Post()
  @Access('user')
  @ApiCreatedResponse({ standardSchema: accountSchema })
  createBusiness(
    @CurrentUser() user: User,
    @Body({ schema: businessSetupSchema }) body: BusinessSetupDto,
  ): Promise<AccountDto> {
    return this.businesses.createBusiness(user, body);
  }
}

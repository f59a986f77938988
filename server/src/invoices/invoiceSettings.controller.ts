import { Body, Controller, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Access, CurrentMembership } from '../auth/access.decorator.js';
import type { Membership } from '../auth/user.repository.js';
import {
  integratorKeySchema,
  invoiceSettingsSchema,
  type IntegratorKeyDto,
  type InvoiceSettingsDto,
} from './invoice.dto.js';
import { InvoiceSettingsService } from './invoiceSettings.service.js';

@Controller('invoice-settings')
export class InvoiceSettingsController {
  constructor(private readonly settings: InvoiceSettingsService) {}

  @Get()
  @Access('viewRecords')
  @ApiOkResponse({ standardSchema: invoiceSettingsSchema })
  getInvoiceSettings(@CurrentMembership() { businessId }: Membership): Promise<InvoiceSettingsDto> {
    return this.settings.getSettings(businessId);
  }

  @Put('integrator-key')
  @Access('manageBusiness')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  setIntegratorKey(
    @CurrentMembership() { businessId }: Membership,
    @Body({ schema: integratorKeySchema }) { key }: IntegratorKeyDto,
  ): Promise<void> {
    return this.settings.setIntegratorKey(businessId, key);
  }
}

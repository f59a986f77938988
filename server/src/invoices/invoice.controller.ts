import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  StreamableFile,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Invoice } from '@tezgah/domain';
import { Access, CurrentMembership } from '../auth/access.decorator.js';
import type { Membership } from '../auth/user.repository.js';
import type { CancellationResult } from './integrator/invoiceIntegrator.js';
import {
  cancellationResultSchema,
  invoiceIdSchema,
  invoiceSchema,
  type InvoiceIdDto,
} from './invoice.dto.js';
import { InvoiceRepository } from './invoice.repository.js';
import { InvoiceService } from './invoice.service.js';

@Controller('invoices')
export class InvoiceController {
  constructor(
    private readonly invoiceService: InvoiceService,
    private readonly invoices: InvoiceRepository,
  ) {}

  @Post()
  @Access('editRecords')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: invoiceSchema })
  issueInvoice(
    @CurrentMembership() { businessId }: Membership,
    @Body({ schema: invoiceIdSchema }) { id }: InvoiceIdDto,
  ): Promise<Invoice> {
    return this.invoiceService.issueInvoice({ businessId, invoiceId: id });
  }

  @Get(':id')
  @Access('viewRecords')
  @ApiOkResponse({ standardSchema: invoiceSchema })
  getInvoice(
    @CurrentMembership() { businessId }: Membership,
    @Param({ schema: invoiceIdSchema }) { id }: InvoiceIdDto,
  ): Promise<Invoice> {
    return this.invoices.requireInvoice({ businessId, invoiceId: id });
  }

  @Get(':id/xml')
  @Access('viewRecords')
  @ApiOkResponse({ content: { 'text/xml': { schema: { type: 'string' } } } })
  async getInvoiceXml(
    @CurrentMembership() { businessId }: Membership,
    @Param({ schema: invoiceIdSchema }) { id }: InvoiceIdDto,
  ): Promise<StreamableFile> {
    const xml = await this.invoiceService.getInvoiceXml({ businessId, invoiceId: id });
    return new StreamableFile(Buffer.from(xml), { type: 'text/xml; charset=utf-8' });
  }

  @Post(':id/retry')
  @Access('editRecords')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: invoiceSchema })
  retryInvoice(
    @CurrentMembership() { businessId }: Membership,
    @Param({ schema: invoiceIdSchema }) { id }: InvoiceIdDto,
  ): Promise<Invoice> {
    return this.invoiceService.retryInvoice({ businessId, invoiceId: id });
  }

  @Post(':id/cancel')
  @Access('cancelInvoice')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: cancellationResultSchema })
  cancelInvoice(
    @CurrentMembership() { businessId }: Membership,
    @Param({ schema: invoiceIdSchema }) { id }: InvoiceIdDto,
  ): Promise<CancellationResult> {
    return this.invoiceService.cancelInvoice({ businessId, invoiceId: id });
  }
}

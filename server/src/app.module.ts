import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { LoggerModule } from 'nestjs-pino';
import { AccountModule } from './account/account.module.js';
import { AttachmentModule } from './attachments/attachment.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BusinessModule } from './business/business.module.js';
import { CONFIG, type Config } from './config/config.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { ErrorFilter } from './http/error.filter.js';
import { createLoggerOptions } from './http/loggerOptions.js';
import { createValidationPipe } from './http/validation.js';
import { InvoiceModule } from './invoices/invoice.module.js';
import { StaffModule } from './staff/staff.module.js';
import { SubscriptionModule } from './subscription/subscription.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TrackingModule } from './tracking/tracking.module.js';
import { VoiceModule } from './voice/voice.module.js';

@Module({
  imports: [
    DatabaseModule,
    AccountModule,
    AttachmentModule,
    AuthModule,
    BusinessModule,
    HealthModule,
    InvoiceModule,
    StaffModule,
    SubscriptionModule,
    SyncModule,
    TrackingModule,
    VoiceModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useFactory: createValidationPipe },
  ],
})
export class AppModule {
  static register(config: Config): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [LoggerModule.forRoot(createLoggerOptions(config))],
      providers: [{ provide: CONFIG, useValue: config }],
      exports: [CONFIG],
    };
  }
}

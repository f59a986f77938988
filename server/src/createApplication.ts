import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { MAX_PUSH_BYTES } from '@tezgah/domain';
import compression from 'compression';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { CONFIG, type Config } from './config/config.js';

/** Builds the HTTP application. `rootModule` is `AppModule`, or a module that imports it. */
export async function createApplication(
  rootModule: DynamicModule,
): Promise<NestExpressApplication> {
  const application = await NestFactory.create<NestExpressApplication>(rootModule, {
    bodyParser: false,
    bufferLogs: true,
  });
  application.useLogger(application.get(Logger));
  application.set('trust proxy', application.get<Config>(CONFIG).TRUSTED_PROXY_COUNT);
  application.set('etag', false);
  application.use(helmet(), compression());
  application.useBodyParser('json', { limit: MAX_PUSH_BYTES });
  return application;
}

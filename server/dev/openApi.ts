import { NestFactory } from '@nestjs/core';
import {
  DocumentBuilder,
  SwaggerModule,
  type OpenAPIObject,
  type StandardSchemaConversionResult,
} from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from '../src/app.module.js';
import { pushEnvelopeSchema, pushRequestSchema } from '../src/sync/sync.dto.js';
import { loadDevConfig } from './devConfig.js';

/** The push route validates only its envelope, but clients need the type of each mutation. */
function describePushBody(schema: unknown): StandardSchemaConversionResult | undefined {
  if (schema !== pushEnvelopeSchema) return undefined;
  const { definitions, ...body } = z.toJSONSchema(pushRequestSchema, {
    io: 'input',
    target: 'openapi-3.0',
  });
  return { schema: body, components: definitions as Record<string, object> };
}

/** Describes the production routes. The application is never initialised, so it needs no database. */
export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  const application = await NestFactory.create(AppModule.register(loadDevConfig({})), {
    logger: ['error'],
  });
  const metadata = new DocumentBuilder()
    .setTitle('Tezgah API')
    .setDescription('Amounts are integer kuruş, and quantities are integer thousandths.')
    .setVersion('1.1.0')
    .addBearerAuth()
    .build();
  return SwaggerModule.createDocument(application, metadata, {
    operationIdFactory: (_controllerName, methodName) => methodName,
    standardSchemaConverter: describePushBody,
  });
}

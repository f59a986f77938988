import { applyDecorators, createParamDecorator, UseInterceptors } from '@nestjs/common';
import { ApiOperation, type SchemaObject } from '@nestjs/swagger';
import type { Request } from 'express';
import { z } from 'zod';
import { createValidationError } from '../http/validation.js';
import { RecordingInterceptor } from './recording.interceptor.js';
import { audioRequestSchema, textRequestSchema, type VoiceRequestDto } from './voice.dto.js';

function describeBody(schema: z.ZodType): { schema: SchemaObject } {
  return { schema: z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' }) as SchemaObject };
}

/** Accepts and documents one body schema for each content type, which `@Body` cannot express. */
export function AcceptTextOrAudio(): MethodDecorator {
  const content = {
    'application/json': describeBody(textRequestSchema),
    'multipart/form-data': describeBody(audioRequestSchema),
  };
  return applyDecorators(
    UseInterceptors(RecordingInterceptor),
    ApiOperation({ requestBody: { required: true, content } }),
  );
}

/** The validated body of a route that has `@AcceptTextOrAudio`. */
export const VoiceRequest = createParamDecorator((_data, context): VoiceRequestDto => {
  const { body, file } = context.switchToHttp().getRequest<Request>();
  const result = file
    ? audioRequestSchema.safeParse({ ...body, audio: new File([file.buffer], file.originalname) })
    : textRequestSchema.safeParse(body);
  if (!result.success) throw createValidationError(result.error.issues);
  return result.data;
});

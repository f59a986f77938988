import {
  Injectable,
  PayloadTooLargeException,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { DomainError, MAX_RECORDING_BYTES } from '@tezgah/domain';
import type { Observable } from 'rxjs';

const AudioFileInterceptor = FileInterceptor('audio', {
  limits: { fileSize: MAX_RECORDING_BYTES, files: 1, fields: 8, fieldSize: 16 * 1024 },
});

/** Reads the `audio` upload into memory, never onto the disk, and names the limit that it exceeds. */
@Injectable()
export class RecordingInterceptor implements NestInterceptor {
  private readonly fileInterceptor = new AudioFileInterceptor();

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    try {
      return await this.fileInterceptor.intercept(context, next);
    } catch (error) {
      if (!(error instanceof PayloadTooLargeException)) throw error;
      throw new DomainError('recording_too_long', `audio exceeds ${MAX_RECORDING_BYTES} bytes`);
    }
  }
}

import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Observable } from 'rxjs';
import { ChangeInterceptor } from './change/change.interceptor';
import { UploadInterceptor } from './storage/upload.interceptor';

/**
 * Receives an upload to disk, and only then opens its transaction. The two are registered as one,
 * because Nest builds an RxJS pipeline for each global interceptor on every request, reads included.
 */
@Injectable()
export class WriteInterceptor implements NestInterceptor {
  constructor(
    private readonly uploads: UploadInterceptor,
    private readonly changes: ChangeInterceptor,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    return this.uploads.intercept(context, { handle: () => this.changes.intercept(context, next) });
  }
}

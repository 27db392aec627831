import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Response } from 'express';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { AccessGuard } from '../access/access.guard';
import { getRequest } from '../http/request';
import { UploadLimit } from '../http/route.decorators';
import { receiveUpload } from './receive-upload';
import { TemporaryFiles } from './temporary-files';

/** Receives the file of every route that is marked with `AcceptsUpload`. */
@Injectable()
export class UploadInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly accessGuard: AccessGuard,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const maxBytes = this.reflector.get(UploadLimit, context.getHandler());
    if (!maxBytes) return next.handle();

    const request = getRequest(context);
    const response = context.switchToHttp().getResponse<Response>();
    return from(
      this.temporaryFiles.usePath(async (path) => {
        request.upload = await receiveUpload(request, response, { path, maxBytes });
        // An upload can take minutes, during which access may have been revoked.
        await this.accessGuard.canActivate(context);
        return lastValueFrom(next.handle());
      }),
    );
  }
}

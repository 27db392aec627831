import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { toErrorBody } from '../common/error-body';
import { RateLimitError } from '../common/errors';
import { getRequest, isWriteRequest } from './request';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const body = toErrorBody(error, isWriteRequest(getRequest(host)) ? 'write' : 'read');
    if (response.headersSent) {
      // Closing the connection keeps a partial download from looking complete.
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) response.setHeader('Retry-After', error.retryAfterSeconds);
    response.removeHeader('Content-Disposition');
    response.status(body.statusCode).type('json').json(body);
  }
}

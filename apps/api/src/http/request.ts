import type { ArgumentsHost } from '@nestjs/common';
import type { Request } from 'express';
import type { Caller } from '../access/caller';
import type { Change } from '../change/change';
import type { Upload } from '../storage/upload';

/** A request with what the guard and the interceptors attach to it. */
export interface ApiRequest extends Request {
  caller?: Caller;
  /** The id of the public link that authorizes the request, once a guard has verified it. */
  linkId?: string;
  upload?: Upload;
  change?: Change;
}

export function getRequest(host: ArgumentsHost): ApiRequest {
  return host.switchToHttp().getRequest<ApiRequest>();
}

export function isWriteRequest({ method }: Request): boolean {
  return method !== 'GET' && method !== 'HEAD';
}

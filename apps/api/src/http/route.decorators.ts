import { applyDecorators, createParamDecorator, HttpCode, Param } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBody, ApiConsumes, ApiNoContentResponse, ApiResponse } from '@nestjs/swagger';
import { idSchema, LIMITS } from '@toeboard/contracts';
import type { ZodDto } from 'nestjs-zod';
import type { ZodType } from 'zod';
import { NotVisibleError } from '../common/errors';
import { getRequest } from './request';

export const ResponseSchema = Reflector.createDecorator<ZodType>();
export const UploadLimit = Reflector.createDecorator<number>();

/** Declares the response contract. It feeds OpenAPI, and the tests check every response against it. */
export function Returns(dto: ZodDto<ZodType, false>): MethodDecorator {
  return applyDecorators(ResponseSchema(dto.schema), ApiResponse({ status: '2XX', type: dto }));
}

export function ReturnsNoContent(): MethodDecorator {
  return applyDecorators(HttpCode(204), ApiNoContentResponse());
}

/** Declares a multipart route with one `file` part of at most `maxBytes`. */
export function AcceptsUpload(maxBytes: number = LIMITS.fileBytes): MethodDecorator {
  const properties = {
    file: { type: 'string', format: 'binary' },
    fileName: { type: 'string' },
    fileKey: { type: 'string', format: 'uuid' },
  };
  return applyDecorators(
    UploadLimit(maxBytes),
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { type: 'object', required: ['file'], properties } }),
  );
}

/** A UUID path parameter. A malformed value is treated as an unknown id. */
export function IdParam(name: string = 'id'): ParameterDecorator {
  return Param(name, {
    transform(value: string): string {
      const result = idSchema.safeParse(value);
      if (!result.success) throw new NotVisibleError();
      return result.data;
    },
  });
}

export const CurrentCaller = createParamDecorator((_, context) => getRequest(context).caller);
export const CurrentGrant = createParamDecorator((_, context) => getRequest(context).caller?.grant);
export const CurrentLinkId = createParamDecorator((_, context) => getRequest(context).linkId);
export const CurrentChange = createParamDecorator((_, context) => getRequest(context).change);
export const CurrentUpload = createParamDecorator((_, context) => getRequest(context).upload);

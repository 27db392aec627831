import type { Request } from 'express';
import type { Params } from 'nestjs-pino';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { Settings } from '../settings/settings';

function describeRequest(request: IncomingMessage, _: ServerResponse, fields: object): object {
  const { method, route } = request as Request;
  return { ...fields, method, route: route?.path };
}

/** Logs route patterns only, because URLs, headers, bodies and error details can hold secrets. */
export function createLoggerOptions(settings: Settings): Params {
  return {
    forRoutes: ['{*path}'],
    pinoHttp: {
      level: settings.LOG_LEVEL,
      wrapSerializers: false,
      serializers: {
        req: ({ id }: IncomingMessage) => ({ id }),
        res: ({ statusCode }: ServerResponse) => ({ statusCode }),
        err: ({ message, code, stack }: NodeJS.ErrnoException) => ({ message, code, stack }),
      },
      customSuccessObject: describeRequest,
      customErrorObject: (request, response, _, fields) =>
        describeRequest(request, response, fields),
    },
  };
}

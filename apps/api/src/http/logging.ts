import type { NextFunction, Request, Response } from 'express';
import { PinoLogger, type Params } from 'nestjs-pino';
import type { Settings } from '../settings/settings';

export function createLoggerOptions(settings: Settings): Params {
  return {
    // The module's middleware uses AsyncLocalStorage, which slows every promise before Node 24.
    forRoutes: [],
    pinoHttp: {
      level: settings.LOG_LEVEL,
      wrapSerializers: false,
      // An error's other properties can hold secrets.
      serializers: {
        err: ({ message, code, stack }: NodeJS.ErrnoException) => ({ message, code, stack }),
      },
    },
  };
}

/** Logs the route pattern only, because URLs, headers and bodies can hold secrets. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const startTime = performance.now();
  response.on('close', () => {
    const fields = {
      method: request.method,
      route: request.route?.path,
      statusCode: response.statusCode,
      responseTime: Math.round(performance.now() - startTime),
    };
    PinoLogger.root.info(
      fields,
      response.writableFinished ? 'request completed' : 'request aborted',
    );
  });
  next();
}

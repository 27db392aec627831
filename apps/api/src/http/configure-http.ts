import type { NestExpressApplication } from '@nestjs/platform-express';
import { API_PREFIX, LIMITS } from '@toeboard/contracts';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import type { Settings } from '../settings/settings';
import { logRequest } from './logging';
import { serveOpenApi } from './openapi';
import { createWebAppRouter } from './web-app';

const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/** Longer than the 60 s after which common proxies close an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

function setApiHeaders(_: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('Content-Security-Policy', "default-src 'none'; sandbox");
  next();
}

export function configureHttp(app: NestExpressApplication, settings: Settings): void {
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.disable('etag');
  app.use(helmet({ contentSecurityPolicy: false }));
  // Requests carry a bearer token and never a cookie, so another origin has no ambient authority.
  app.enableCors({ maxAge: 7200, exposedHeaders: ['Content-Disposition', 'Retry-After'] });
  app.use(API_PREFIX, setApiHeaders);
  app.use(createWebAppRouter());
  app.use(logRequest);
  app.useBodyParser('json', { limit: LIMITS.jsonBytes });
  app.setGlobalPrefix(API_PREFIX, { exclude: ['health/live', 'health/ready'] });
  serveOpenApi(app);

  // A transfer fails only when it stalls, so the idle timeout replaces the total request timeout.
  const server = app.getHttpServer();
  server.requestTimeout = 0;
  server.timeout = SOCKET_IDLE_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
}

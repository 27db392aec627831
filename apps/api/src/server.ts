import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module';
import { SystemClock, type Clock } from './common/clock';
import { applyMigrations } from './database/migrations';
import { configureHttp } from './http/configure-http';
import { StableShapeExpressAdapter } from './http/express-adapter';
import { PostgresSocketAdapter } from './realtime/postgres-socket.adapter';
import type { Settings } from './settings/settings';

export { parseSettings } from './settings/settings';
export type { Clock };

/** Applies pending migrations and builds the application. The caller calls `listen` on it. */
export async function createServer(
  settings: Settings,
  clock: Clock = new SystemClock(),
): Promise<NestExpressApplication> {
  await applyMigrations(settings.DATABASE_URL);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(settings, clock),
    new StableShapeExpressAdapter(),
    { bufferLogs: true, bodyParser: false, abortOnError: false },
  );
  app.useLogger(app.get(Logger));
  app.useWebSocketAdapter(new PostgresSocketAdapter(app, settings.DATABASE_URL));
  configureHttp(app, settings);
  return app;
}

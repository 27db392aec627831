import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';
import { LoggerModule } from 'nestjs-pino';
import { ZodValidationPipe } from 'nestjs-zod';
import { AccessGuard } from './access/access.guard';
import { AccessModule } from './access/access.module';
import { ChangeInterceptor } from './change/change.interceptor';
import { ChangeModule } from './change/change.module';
import { Clock } from './common/clock';
import { DatabaseModule } from './database/database.module';
import { FEATURE_MODULES } from './feature-modules';
import { GracefulShutdown } from './graceful-shutdown';
import { HealthModule } from './health/health.module';
import { ErrorFilter } from './http/error.filter';
import { createLoggerOptions } from './http/logging';
import { JobsModule } from './jobs/jobs.module';
import { MailModule } from './mail/mail.module';
import { RateLimitModule } from './rate-limit/rate-limit.module';
import { RealtimeModule } from './realtime/realtime.module';
import { SETTINGS, type Settings } from './settings/settings';
import { StorageModule } from './storage/storage.module';
import { UploadInterceptor } from './storage/upload.interceptor';
import { WriteInterceptor } from './write.interceptor';

@Module({
  imports: [
    DatabaseModule,
    AccessModule,
    RateLimitModule,
    ChangeModule,
    JobsModule,
    MailModule,
    RealtimeModule,
    StorageModule,
    HealthModule,
    ...FEATURE_MODULES,
  ],
  providers: [
    { provide: APP_GUARD, useExisting: AccessGuard },
    { provide: APP_INTERCEPTOR, useClass: WriteInterceptor },
    { provide: APP_PIPE, useClass: ZodValidationPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
    UploadInterceptor,
    ChangeInterceptor,
    GracefulShutdown,
  ],
})
export class AppModule {
  static register(settings: Settings, clock: Clock): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [LoggerModule.forRoot(createLoggerOptions(settings))],
      providers: [
        { provide: SETTINGS, useValue: settings },
        { provide: Clock, useValue: clock },
      ],
      exports: [SETTINGS, Clock],
    };
  }
}

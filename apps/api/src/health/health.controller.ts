import { Controller, Get } from '@nestjs/common';
import {
  HealthCheck,
  HealthCheckService,
  HealthIndicatorService,
  type HealthCheckResult,
  type HealthIndicatorResult,
} from '@nestjs/terminus';
import { sql } from 'drizzle-orm';
import { Access } from '../access/access.decorators';
import { Database } from '../database/database';

@Controller('health')
@Access('public')
export class HealthController {
  constructor(
    private readonly health: HealthCheckService,
    private readonly indicators: HealthIndicatorService,
    private readonly database: Database,
  ) {}

  @Get('live')
  @HealthCheck()
  checkLiveness(): Promise<HealthCheckResult> {
    return this.health.check([]);
  }

  @Get('ready')
  @HealthCheck()
  checkReadiness(): Promise<HealthCheckResult> {
    return this.health.check([() => this.checkDatabase()]);
  }

  private checkDatabase(): Promise<HealthIndicatorResult> {
    const indicator = this.indicators.check('database');
    return this.database.orm.execute(sql`select 1`).then(
      () => indicator.up(),
      () => indicator.down(),
    );
  }
}

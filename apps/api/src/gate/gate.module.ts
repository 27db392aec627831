import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import compression from 'compression';
import { GateCheckService } from './gate-check.service';
import { GateController } from './gate.controller';
import { RosterService } from './roster.service';

@Module({ controllers: [GateController], providers: [RosterService, GateCheckService] })
export class GateModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    // A large portal's roster is over a megabyte, and phones fetch it on site connections.
    consumer.apply(compression()).forRoutes('portals/:id/gate-roster');
  }
}

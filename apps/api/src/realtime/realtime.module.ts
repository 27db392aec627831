import { Global, Module } from '@nestjs/common';
import { Publisher } from './publisher';
import { RealtimeGateway } from './realtime.gateway';
import { SocketAuthService } from './socket-auth.service';

@Global()
@Module({
  providers: [Publisher, RealtimeGateway, SocketAuthService],
  exports: [Publisher, SocketAuthService],
})
export class RealtimeModule {}

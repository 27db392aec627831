import { Global, Module } from '@nestjs/common';
import { AccessGuard } from './access.guard';
import { GrantService } from './grant.service';

@Global()
@Module({ providers: [AccessGuard, GrantService], exports: [AccessGuard, GrantService] })
export class AccessModule {}
